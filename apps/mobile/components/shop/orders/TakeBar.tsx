import { formatPhone, limits, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { color, shadow, space } from '@/constants/theme';
import { choose } from '@/services/feedback/dialogs';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { useTakeOrdersMutation } from '@/store/api/shop-orders';
import { useLazyListTeamQuery } from '@/store/api/team';
import { describeFailure } from '@/utils/failures';
import { describeLoad } from '@/utils/shop-orders';

const LATER = 'later';

interface Props {
  orders: Order[];
  /** With a line for each order that could not be taken. */
  onEnd: (refusals: string[]) => void;
}

/** Accepts the ticked orders and gives them a driver, asking which only if there are several. */
export function TakeBar({ orders, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const [listTeam, team] = useLazyListTeamQuery();
  const [take, { isLoading }] = useTakeOrdersMutation();
  const batch = orders.slice(0, limits.pageSize);

  const send = async (): Promise<void> => {
    const { data: drivers, error } = await listTeam({ role: 'driver' });
    if (error || !drivers) return void toast.error(describeFailure(error));
    const names = drivers.map(
      ({ id, name, phone, openOrders }) =>
        [id, `${name || formatPhone(phone)} · ${describeLoad(openOrders)}`] as const,
    );
    const choices: Record<string, string> = {
      ...Object.fromEntries(names),
      [LATER]: t('round.take.later'),
    };
    const chosen =
      drivers.length > 1
        ? await choose({ title: t('round.take.who'), choices })
        : (drivers[0]?.id ?? LATER);
    if (!chosen) return;
    const { data } = await take({
      orderIds: batch.map(({ id }) => id),
      driverId: chosen === LATER ? null : chosen,
    });
    if (!data) return;
    haptics[data.refused.length > 0 ? 'error' : 'success']();
    onEnd(
      data.refused.map(({ orderId, ...refusal }) => {
        const number = batch.find(({ id }) => id === orderId)?.number;
        return `${t('orders.number', { number })}: ${describeFailure(refusal)}`;
      }),
    );
  };
  return (
    <Row align="fill" style={styles.bar}>
      <Button variant="soft" label={t('round.take.cancel')} onPress={() => onEnd([])} />
      <Button
        grow
        label={t('round.take.send', { number: batch.length })}
        disabled={batch.length === 0}
        busy={isLoading || team.isFetching}
        onPress={send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.card,
    boxShadow: shadow.bar,
  },
});
