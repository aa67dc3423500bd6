import { awaitsCash, formatPaise, mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard, Text } from '@/components/ui';
import { useCashPaise, useCashState } from '@/hooks/driving/useCashState';
import { describeDeposit } from '@/components/orders';
import { describeSavedCash } from '@/utils/round';

export function AmountToCollect({
  order,
  empties,
}: {
  order: Order;
  empties?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const paise = useCashPaise(order, empties);
  const cash = useCashState(order);
  if (cash === 'saved') {
    const title = describeSavedCash(paise);
    return <SummaryCard icon="time" title={title} subtitle={t('live.task.cashSavedHint')} />;
  }
  if (!awaitsCash(order) && paise === 0) {
    const subtitle = `${formatPaise(order.totalPaise)} · ${t(order.paymentStatus === 'paid' ? `orders.payment.${order.paymentMethod}.paid` : 'cans.upi.claimed')}`;
    return (
      <SummaryCard
        icon="checkmark-done"
        title={t('live.task.nothingToCollect')}
        subtitle={subtitle}
      />
    );
  }
  if (!mayAct('driver', 'start', order) && cash !== 'due') return null;
  const orderPart = awaitsCash(order)
    ? `${t('cans.orderPart', { amount: formatPaise(order.totalPaise) })} · `
    : '';
  const deposit = paise - (awaitsCash(order) ? order.totalPaise : 0);
  return (
    <SummaryCard
      icon="cash"
      title={t(paise < 0 ? 'cans.giveBack' : 'live.task.collect')}
      subtitle={deposit ? orderPart + describeDeposit(deposit) : undefined}
      aside={
        <Text variant="display" color="onBrand" testID="amount-to-collect">
          {formatPaise(Math.abs(paise))}
        </Text>
      }
    />
  );
}
