import type { Order, OrderStatus } from '@water/core';
import { t } from 'i18next';
import type { IconName } from '@/components/ui';
import { awaitsUpi } from '@/utils/payments';

type Stage = OrderStatus | 'locked' | 'unpaid';

const ICONS: Record<Stage, IconName> = {
  unpaid: 'hourglass',
  locked: 'lock-closed',
  placed: 'hourglass',
  accepted: 'storefront',
  out_for_delivery: 'bicycle',
  delivered: 'checkmark-done',
  rejected: 'close-circle',
  cancelled: 'close-circle',
  expired: 'time',
  failed: 'alert-circle',
};

export function stageOf(order: Order): Stage {
  if (order.status === 'out_for_delivery' && order.codeLocked) return 'locked';
  const toPay = order.status === 'placed' && awaitsUpi(order) && !order.paymentClaimedAt;
  return toPay ? 'unpaid' : order.status;
}

/** Where an order stands, as its customer is told. */
export function headlineOf(order: Order): { icon: IconName; title: string } {
  const stage = stageOf(order);
  return { icon: ICONS[stage], title: t(`checkout.order.headline.${stage}`) };
}
