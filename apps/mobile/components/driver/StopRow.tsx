import type { Order } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Pill, Row, Tappable, Text } from '@/components/ui';
import { cardSurface, size, space } from '@/constants/theme';
import { useWaiting } from '@/hooks/driving/useWaiting';
import { toast } from '@/services/feedback/toast';
import { post } from '@/services/outbox/outbox';
import { describeItems } from '@/utils/orders';
import { isOnTheRoad } from '@/utils/round';
import { orderHref } from '@/utils/routes';
import { UnreadPill } from '@/components/chat/ChatButton';
import { BookedWindow } from '@/components/schedules/BookedWindow';

interface Props {
  order: Order;
  /** Its place in the round, from 1. */
  place: number;
  onChosen: () => void;
}

/** A stop after the next one. */
export const StopRow = memo(function StopRow({ order, place, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const codeSaved = useWaiting('code', order.id);
  const name = order.customerName ?? t('common.roles.customer');
  const goNext = (): void => {
    post(order, { kind: 'next' }).catch(() => toast.error(t('live.task.notStored')));
    onChosen();
  };
  return (
    <Row testID="stop" gap="none" style={styles.card}>
      <Tappable style={styles.body} onPress={() => router.push(orderHref('driver', order.id))}>
        <Text variant="price" align="center" style={styles.place}>
          {place}
        </Text>
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {order.addressSnapshot?.line}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {name} · {describeItems(order.items)}
          </Text>
          {codeSaved && <Pill tone="warning" icon="time" label={t('live.code.saved')} />}
          {order.codeLocked && <Pill tone="danger" icon="lock-closed" label={t('orders.locked')} />}
          {order.setbackAt && <Pill tone="warning" label={t('round.putOff')} />}
          <BookedWindow order={order} />
          <UnreadPill order={order} />
        </Column>
      </Tappable>
      {isOnTheRoad(order) && !codeSaved && (
        <IconButton icon="arrow-up" label={t('round.goNext', { name })} onPress={goNext} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { ...cardSurface, paddingHorizontal: space.sm, paddingVertical: space.xs },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { minWidth: size.iconLg },
});
