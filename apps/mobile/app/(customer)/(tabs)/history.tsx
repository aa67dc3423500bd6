import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxBell } from '@/components/inbox/InboxBell';
import { HistoryCard } from '@/components/my-order/HistoryCard';
import { HistoryHeader } from '@/components/my-order/HistoryHeader';
import { EmptyState, PagedList, Screen, TabHeader } from '@/components/ui';
import { useRecentOrders } from '@/hooks/my-orders/useKeptOrders';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';

export default function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const query = useListOrdersInfiniteQuery({});
  const saved = useRecentOrders();
  const empty = (
    <EmptyState
      icon="receipt"
      title={t('checkout.history.emptyTitle')}
      message={t('checkout.history.emptyMessage')}
      action={{ label: t('checkout.findSupplier'), onPress: () => router.navigate('/home') }}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.tabs.history')} actions={<InboxBell />} />}
    >
      <PagedList
        query={query}
        fallback={saved}
        header={<HistoryHeader />}
        empty={empty}
        renderItem={(order) => <HistoryCard order={order} />}
      />
    </Screen>
  );
}
