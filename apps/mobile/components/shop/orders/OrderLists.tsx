import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { EmptyState, Loaded, PagedList, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWorkload } from '@/hooks/useWorkload';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';
import { ShopOrderCard } from './ShopOrderCard';

const GROUPS = ['toDo', 'underWay'] as const;

interface Props {
  header: ReactElement;
  /** Shows the other list. */
  onSwitch: () => void;
}

export function ActiveOrders({ header, onSwitch }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useWorkload();
  const pull = usePullToRefresh(query.refetch);
  const sections = GROUPS.map((key) => ({ key, data: query.currentData?.[key] ?? [] }));
  return (
    <SectionList
      tabIndex={0}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <ShopOrderCard order={item} withActions />}
      renderSectionHeader={({ section: { key, data } }) => (
        <Text variant="heading">{t(`shop.groups.${key}`, { number: data.length })}</Text>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="checkmark-done"
              title={t('shop.noActive')}
              message={t('shop.noActiveHint')}
              action={{ label: t('shop.seePast'), onPress: onSwitch }}
            />
          )}
        </Loaded>
      }
      windowSize={9}
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.content}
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

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
