import type { Notification, NotificationKind } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Pill, Row, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useUser } from '@/hooks/account/useUser';
import { formatWhen } from '@/utils/dates';
import { describeNotification, notificationHref } from '@/utils/notifications';

/** The first pattern that a kind matches gives its look. */
const LOOKS: [RegExp, IconName, Tone][] = [
  [/^chat/, 'chatbubble-ellipses', 'info'],
  [/^code_reissued/, 'lock-open', 'info'],
  [/^code/, 'lock-closed', 'danger'],
  [/^payment|^refund/, 'cash', 'info'],
  [/^review/, 'star', 'info'],
  [/delivered|approved|accepted/, 'checkmark-circle', 'success'],
  [/rejected|cancelled|expired|failed|suspended|lapsed/, 'close-circle', 'danger'],
  [/^licence|stalled|needs_driver/, 'warning', 'warning'],
];

function lookOf(kind: NotificationKind): { name: IconName; tone: Tone } {
  const [, name = 'water', tone = 'info'] = LOOKS.find(([kinds]) => kinds.test(kind)) ?? [];
  return { name, tone };
}

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { t } = useTranslation();
  const href = notificationHref(notification, useUser().role);
  const unread = notification.readAt === null;
  return (
    <Card onPress={href ? () => router.push(href) : undefined} testID="notification">
      <Row gap="md">
        <IconTile {...lookOf(notification.kind)} />
        <Column gap="none" grow>
          <Text variant={unread ? 'strong' : 'body'}>{describeNotification(notification)}</Text>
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
