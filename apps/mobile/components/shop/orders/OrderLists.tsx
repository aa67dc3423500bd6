import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { EmptyState, Loaded, PagedList, Text, useCardList } from '@/components/ui';
import { useWorkload } from '@/hooks/shop/useWorkload';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';
import { NoActiveOrders } from './NoActiveOrders';
import { ShopOrderCard } from './ShopOrderCard';

const GROUPS = ['toDo', 'underWay', 'disputed', 'settling'] as const;

interface Props {
  header: ReactElement;
  /** Shows the other list. */
  onSwitch: () => void;
}

export function ActiveOrders({ header, onSwitch }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useWorkload();
  const list = useCardList(query.refetch);
  const sections = GROUPS.map((key) => ({ key, data: query.currentData?.[key] ?? [] }));
  return (
    <SectionList
      {...list}
      sections={sections.filter(({ data }) => data.length > 0)}
      renderItem={({ item }) => <ShopOrderCard order={item} withActions />}
      renderSectionHeader={({ section: { key, data } }) => (
        <Text variant="heading">{t(`shop.groups.${key}`, { number: data.length })}</Text>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query}>{() => <NoActiveOrders onSeePast={onSwitch} />}</Loaded>
      }
      windowSize={9}
    />
  );
}

export function PastOrders({ header, onSwitch }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useListOrdersInfiniteQuery({ view: 'closed' })}
      header={header}
      renderItem={(order) => <ShopOrderCard order={order} />}
      empty={
        <EmptyState
          icon="archive"
          title={t('shop.noPast')}
          message={t('shop.noPastHint')}
          action={{ label: t('shop.seeActive'), onPress: onSwitch }}
        />
      }
    />
  );
}
