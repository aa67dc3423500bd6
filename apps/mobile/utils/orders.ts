import type { Door, Order, OrderItem } from '@water/core';
import { t } from 'i18next';
import { describeReason } from './reasons';

const ML_PER_LITRE = 1000;

export function formatVolume(sizeMl: number): string {
  return sizeMl < ML_PER_LITRE
    ? t('orders.millilitres', { amount: sizeMl })
    : t('orders.litres', { amount: sizeMl / ML_PER_LITRE });
}

/** "Bisleri 20 L can". A line never breaks inside the size. */
export function productName(item: Pick<OrderItem, 'brand' | 'kind' | 'sizeMl'>): string {
  const size = formatVolume(item.sizeMl).replace(' ', '\u00A0');
  return t(`orders.product.${item.kind}`, { brand: item.brand, size });
}

export function describeItems(items: OrderItem[]): string {
  return items.map((item) => `${item.qty} × ${productName(item)}`).join(', ');
}

export function describeFloor({ floor, hasLift }: Door): string {
  if (floor === 0) return t('orders.groundFloor');
  return t(hasLift ? 'orders.floorWithLift' : 'orders.floorNoLift', { floor });
}

/** Why an order closed undelivered: the system's cause, or the reason that someone typed. */
export function describeClosing({ closeCause, cancelReason }: Order): string | undefined {
  return closeCause
    ? t(`orders.closeCause.${closeCause}`)
    : cancelReason
      ? describeReason(cancelReason)
      : undefined;
}

/** The supplier refused the order, or never answered. */
export function wasTurnedDown(status: Order['status']): boolean {
  return status === 'rejected' || status === 'expired';
}
