import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCountUnreadQuery } from '@/store/api/live';

/** For a header's `actions`. */
export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const { data } = useCountUnreadQuery({ limit: 1 });
  return (
    <IconButton
      icon="notifications-outline"
      variant="glass"
      label={t('live.inbox.title')}
      count={data?.unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
