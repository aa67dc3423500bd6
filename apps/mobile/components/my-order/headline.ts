import type { Order, OrderStatus } from '@water/core';
import { t } from 'i18next';
import type { IconName } from '@/components/ui';
import { awaitsUpi } from '@/utils/payments';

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

export function stageOf(order: Order): OrderStatus | 'locked' | 'unpaid' {
  if (order.status === 'out_for_delivery' && order.codeLocked) return 'locked';
  return order.status === 'placed' && awaitsUpi(order) ? 'unpaid' : order.status;
}

/** Where an order stands, as its customer is told. */
export function headlineOf(order: Order): { icon: IconName; title: string } {
  return { icon: ICONS[order.status], title: t(`checkout.order.headline.${stageOf(order)}`) };
}
