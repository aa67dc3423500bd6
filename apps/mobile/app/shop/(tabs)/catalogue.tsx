import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StockedProduct } from '@/components/shop/catalogue/StockedProduct';
import { EmptyState, IconButton, PagedList, Screen, TabHeader } from '@/components/ui';
import { useListProductsInfiniteQuery } from '@/store/api/catalogue';

export default function Catalogue(): ReactElement {
  const { t } = useTranslation();
  const add = { label: t('catalogue.add'), onPress: () => router.push('/shop/product/new') };
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.catalogue')}
          actions={<IconButton variant="main" icon="add" {...add} />}
        />
      }
    >
      <PagedList
        query={useListProductsInfiniteQuery()}
        renderItem={(product) => <StockedProduct product={product} />}
        empty={
          <EmptyState
            icon="cube"
            title={t('catalogue.empty')}
            message={t('catalogue.emptyHint')}
            action={add}
          />
        }
      />
    </Screen>
  );
}
