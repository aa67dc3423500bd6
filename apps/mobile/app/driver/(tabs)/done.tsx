import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskCard } from '@/components/driver/TaskCard';
import { InboxBell } from '@/components/inbox/InboxBell';
import { EmptyState, PagedList, Screen, TabHeader } from '@/components/ui';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';
import { homeHref } from '@/utils/routes';

export default function Done(): ReactElement {
  const { t } = useTranslation();
  const query = useListOrdersInfiniteQuery({ view: 'closed' });
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.tabs.done')} actions={<InboxBell />} />}
    >
      <PagedList
        query={query}
        renderItem={(order) => <TaskCard order={order} />}
        empty={
          <EmptyState
            icon="archive"
            title={t('live.task.noneDoneTitle')}
            message={t('live.task.noneDoneMessage')}
            action={{
              label: t('live.task.backToTasks'),
              onPress: () => router.navigate(homeHref('driver')),
            }}
          />
        }
      />
    </Screen>
  );
}
