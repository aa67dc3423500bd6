import { formatPaise, mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard, Text } from '@/components/ui';
import { useCashState } from '@/hooks/driving/useCashState';

export function AmountToCollect({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const amount = formatPaise(order.totalPaise);
  const cash = useCashState(order);
  if (cash === 'saved') {
    const title = t('live.task.cashSaved', { amount });
    return <SummaryCard icon="time" title={title} subtitle={t('live.task.cashSavedHint')} />;
  }
  if (order.paymentStatus === 'paid') {
    const subtitle = `${amount} · ${t(`orders.payment.${order.paymentMethod}.paid`)}`;
    return (
      <SummaryCard
        icon="checkmark-done"
        title={t('live.task.nothingToCollect')}
        subtitle={subtitle}
      />
    );
  }
  if (!mayAct('driver', 'start', order) && cash !== 'due') return null;
  return (
    <SummaryCard
      icon="cash"
      title={t('live.task.collect')}
      aside={
        <Text variant="display" color="onBrand" testID="amount-to-collect">
          {amount}
        </Text>
      }
    />
  );
}
