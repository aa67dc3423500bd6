import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '@/components/inbox/NotificationCard';
import { EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/store/api/live';

export default function Inbox(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useListNotificationsInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  const [markRead] = useMarkNotificationsReadMutation();
  const hasUnread = Boolean(query.currentData?.pages[0]?.unread);
  // On leaving, so that what is new stays marked for as long as it is being read.
  useEffect(() => (hasUnread ? () => void markRead({}) : undefined), [hasUnread, markRead]);

  return (
    <Screen header={<StackHeader title={t('live.inbox.title')} />} scroll={false}>
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('live.inbox.emptyTitle')}
            message={t('live.inbox.emptyMessage')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
