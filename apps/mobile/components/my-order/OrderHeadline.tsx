import type { Order, OrderStatus } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusPill, PaymentPill } from '@/components/orders';
import { Row, SummaryCard, type IconName } from '@/components/ui';
import { describeClosing } from '@/utils/orders';
import { awaitsUpi } from '@/utils/payments';
import { TimeLeft } from './TimeLeft';

const ICONS: Record<OrderStatus, IconName> = {
  placed: 'hourglass',
  accepted: 'storefront',
  out_for_delivery: 'bicycle',
  delivered: 'checkmark-done',
  rejected: 'close-circle',
  cancelled: 'close-circle',
  expired: 'time',
  failed: 'alert-circle',
};

function stageOf(order: Order): OrderStatus | 'locked' | 'unpaid' {
  if (order.status === 'out_for_delivery' && order.codeLocked) return 'locked';
  return order.status === 'placed' && awaitsUpi(order) ? 'unpaid' : order.status;
}

export function OrderHeadline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { status, driverName, deadlineAt } = order;
  const driver = driverName ? t('checkout.order.driver', { name: driverName }) : undefined;
  return (
    <SummaryCard
      icon={ICONS[status]}
      title={t(`checkout.order.headline.${stageOf(order)}`)}
      subtitle={describeClosing(order) ?? driver}
    >
      <Row wrap>
        <OrderStatusPill order={order} />
        <PaymentPill order={order} />
      </Row>
      {deadlineAt ? <TimeLeft order={order} deadlineAt={deadlineAt} /> : null}
    </SummaryCard>
  );
}
