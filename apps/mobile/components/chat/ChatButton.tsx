import type { Order } from '@water/core';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill } from '@/components/ui';

type Props = { order: Order } & Pick<ComponentProps<typeof Button>, 'variant' | 'grow'>;

export function ChatButton({ order: { id, unreadMessages }, variant, grow }: Props): ReactElement {
  const { t } = useTranslation();
  const unread = unreadMessages > 0;
  return (
    <Button
      grow={grow}
      label={unread ? t('door.chatUnread', { number: unreadMessages }) : t('live.chat.title')}
      icon={unread ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'}
      variant={unread && variant !== 'main' ? 'solid' : variant}
      onPress={() => router.push(`/chat/${id}`)}
    />
  );
}

/** For an order's card in a list. */
export function UnreadPill({
  order: { unreadMessages: count },
}: {
  order: Order;
}): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Pill tone="warning" icon="chatbubble-ellipses" label={t('door.unread', { count })} />;
}
