import { notificationRules, type Notification, type NotificationRule } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Pill, Row, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useUser } from '@/hooks/account/useUser';
import { formatWhen } from '@/utils/dates';
import { describeNotification, notificationHref } from '@/utils/notifications';

const LOOKS: Record<NotificationRule['look'], { name: IconName; tone: Tone }> = {
  order: { name: 'water', tone: 'info' },
  good: { name: 'checkmark-circle', tone: 'success' },
  bad: { name: 'close-circle', tone: 'danger' },
  warning: { name: 'warning', tone: 'warning' },
  locked: { name: 'lock-closed', tone: 'danger' },
  unlocked: { name: 'lock-open', tone: 'info' },
  money: { name: 'cash', tone: 'info' },
  chat: { name: 'chatbubble-ellipses', tone: 'info' },
  review: { name: 'star', tone: 'info' },
};

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { t } = useTranslation();
  const href = notificationHref(notification, useUser().role);
  const unread = notification.readAt === null && !notification.fromEarlierRole;
  const { title, detail } = describeNotification(notification);
  return (
    <Card onPress={href ? () => router.push(href) : undefined} testID="notification">
      <Row gap="md">
        <IconTile {...LOOKS[notificationRules[notification.kind].look]} />
        <Column gap="none" grow>
          <Text variant={unread ? 'strong' : 'body'}>{title}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
          <Row justify="between">
            <Text variant="small" color="muted">
              {formatWhen(notification.createdAt)}
            </Text>
            {unread && <Pill tone="info" label={t('live.inbox.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
