import { isAbandoned, type Order, type OrderStatus } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName, Timeline, TimelineStrip } from '@/components/ui';
import { formatWhen } from '@/utils/dates';
import { describeClosing } from '@/utils/orders';

interface Step {
  status: OrderStatus;
  icon: IconName;
  /** Null until the step is reached. */
  at: string | null;
  /** The order ended here, undelivered. */
  stopped?: boolean;
}

function stepsOf(order: Order): Step[] {
  const steps: Step[] = [
    { status: 'placed', icon: 'receipt', at: order.placedAt },
    { status: 'accepted', icon: 'storefront', at: order.acceptedAt },
    { status: 'out_for_delivery', icon: 'bicycle', at: order.startedAt },
    { status: 'delivered', icon: 'home', at: order.deliveredAt },
  ];
  if (!isAbandoned(order)) return steps;
  const end: Step = { status: order.status, icon: 'close', at: order.closedAt, stopped: true };
  return [...steps.filter((step) => step.at), end];
}

interface Props {
  order: Order;
  direction?: 'row' | 'column';
}

export function OrderSteps({ order, direction = 'column' }: Props): ReactElement {
  const { t } = useTranslation();
  const steps = stepsOf(order).map(({ status, icon, at, stopped }) => ({
    icon,
    stopped,
    reached: at !== null,
    title: t(`orders.status.${status}`),
    when: at ? formatWhen(at) : t('orders.stillToCome'),
    note: stopped ? describeClosing(order) : null,
  }));
  if (direction === 'column') return <Timeline steps={steps} testID="order-steps" />;
  const label = t('orders.progress', {
    step: steps.filter(({ reached }) => reached).length,
    steps: steps.length,
    status: t(`orders.status.${order.status}`),
  });
  return <TimelineStrip steps={steps} label={label} />;
}
