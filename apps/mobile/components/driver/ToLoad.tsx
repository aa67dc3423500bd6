import { mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { cardSurface, space } from '@/constants/theme';
import { toast } from '@/services/feedback/toast';
import { post } from '@/services/outbox/outbox';
import { describeItems } from '@/utils/orders';
import { loadOf } from '@/utils/round';

/** The goods of all orders that are still to start. A lone order's own card says as much. */
export function ToLoad({ tasks }: { tasks: Order[] }): ReactElement | null {
  const { t } = useTranslation();
  const orders = tasks.filter((order) => mayAct('driver', 'start', order));
  if (orders.length === 0 || tasks.length === 1) return null;
  const startAll = (): Promise<unknown> =>
    Promise.all(orders.map((order) => post(order, { kind: 'start' }))).catch(() =>
      toast.error(t('live.task.notStored')),
    );
  return (
    <Row testID="to-load" style={styles.card}>
      <Column gap="none" grow>
        <Text variant="small" color="muted">
          {t('round.toLoad', { count: orders.length })}
        </Text>
        {loadOf(orders).map((item) => (
          <Text key={item.productId} variant="strong">
            {describeItems([item])}
          </Text>
        ))}
      </Column>
      <Column style={styles.start}>
        <Button label={t('round.startAll')} onPress={startAll} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, paddingHorizontal: space.lg, paddingVertical: space.sm },
  start: { maxWidth: '45%' },
});
