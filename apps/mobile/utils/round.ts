import { formatPaise, type Order, type OrderItem } from '@water/core';
import { t } from 'i18next';

export function isOnTheRoad({ status, awaitsStart }: Order): boolean {
  return status === 'out_for_delivery' && !awaitsStart;
}

/** All the orders' goods, with a line for each product. */
export function loadOf(orders: Order[]): OrderItem[] {
  const lines = new Map<string, OrderItem>();
  for (const item of orders.flatMap(({ items }) => items))
    lines.set(item.productId, { ...item, qty: item.qty + (lines.get(item.productId)?.qty ?? 0) });
  return [...lines.values()];
}

export function describeSavedCash(paise: number): string {
  if (paise === 0) return t('cans.savedNoCash');
  return t(paise < 0 ? 'cans.savedGivenBack' : 'live.task.cashSaved', {
    amount: formatPaise(Math.abs(paise)),
  });
}
