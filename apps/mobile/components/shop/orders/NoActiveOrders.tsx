import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useListProductsInfiniteQuery } from '@/store/api/catalogue';
import { useGetShopQuery } from '@/store/api/shop';
import { useListTeamQuery } from '@/store/api/team';
import { NoDrivers } from '../team/NoDrivers';

/** A quiet counter may be the supplier's own doing, so it names what stands in an order's way. */
export function NoActiveOrders({ onSeePast }: { onSeePast: () => void }): ReactElement {
  const { t } = useTranslation();
  const shop = useGetShopQuery().data;
  const catalogue = useListProductsInfiniteQuery();
  const drivers = useListTeamQuery({ role: 'driver' }).data;
  const products = catalogue.data?.pages.flatMap(({ items }) => items);
  const onSale = products?.some(({ active, inStock }) => active && inStock > 0);

  if (onSale === false && !catalogue.hasNextPage) {
    return (
      <EmptyState
        icon="cube"
        title={t('shop.nothingOnSale')}
        message={t('shop.nothingOnSaleHint')}
        action={{
          label: t('shop.openCatalogue'),
          onPress: () => router.navigate('/shop/catalogue'),
        }}
      />
    );
  }
  if (drivers?.length === 0) return <NoDrivers />;
  const hidden = shop && (!shop.approved || shop.licenceLapsed);
  return (
    <EmptyState
      icon={hidden ? 'eye-off' : 'checkmark-done'}
      title={t(hidden ? 'shop.hidden' : 'shop.noActive')}
      message={t(hidden ? 'shop.hiddenHint' : 'shop.noActiveHint')}
      action={{ label: t('shop.seePast'), onPress: onSeePast }}
    />
  );
}
