import { isOpenStatus } from '@water/core';
import { and, count, eq, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { isOpenRefund, refunds } from '../payments/tables';
import { addToTimeline, changeOrder, tell } from './changes';
import { applyDeadline } from './deadlines';
import { moveOrder } from './moves';
import { isOpenOrder, type OrderRow, orders } from './tables';

/** Locks the matching orders that are still open once their deadlines have been applied. */
async function lockOpenOrders(tx: Tx, ...conditions: SQL[]): Promise<OrderRow[]> {
  const rows = await tx.db
    .select()
    .from(orders)
    .where(and(isOpenOrder, ...conditions))
    .orderBy(orders.number)
    .for('no key update');
  const current: OrderRow[] = [];
  for (const row of rows) current.push(await applyDeadline(tx, row));
  return current.filter(({ status }) => isOpenStatus(status));
}

/**
 * For a suspension. Call it with the supplier's row locked FOR UPDATE: placement shares a lock on that
 * row, so an order that races the suspension is either found here or refused.
 */
export async function rejectPlacedOrders(tx: Tx, supplierId: string): Promise<void> {
  const placed = [eq(orders.supplierId, supplierId), eq(orders.status, 'placed')];
  for (const order of await lockOpenOrders(tx, ...placed))
    await moveOrder(tx, order, 'reject', 'system', { closeCause: 'supplier_suspended' });
}

/** For an erasure: placed orders are cancelled and the rest fail. */
export async function closeOpenOrders(
  tx: Tx,
  of: { customerId: string } | { supplierId: string },
): Promise<void> {
  const theirs =
    'customerId' in of
      ? eq(orders.customerId, of.customerId)
      : eq(orders.supplierId, of.supplierId);
  for (const order of await lockOpenOrders(tx, theirs)) {
    const move = order.status === 'placed' ? 'cancel' : 'fail';
    await moveOrder(tx, order, move, 'system', { closeCause: 'account_erased' });
  }
}

/** Hands a driver's open orders back to the supplier. Call it after locking the driver's row. */
export async function releaseDriver(tx: Tx, driverId: string): Promise<void> {
  for (const order of await lockOpenOrders(tx, eq(orders.driverId, driverId))) {
    await changeOrder(tx, order, { driverId: null });
    await addToTimeline(tx, order, 'driver_removed', 'system');
    await tell(tx, order, 'order_needs_driver', ['supplier']);
  }
}

/** How many open orders the user has as customer or driver, and how many refunds they await. */
export async function openBusinessOf(
  db: Db,
  userId: string,
): Promise<{ openOrders: number; openRefunds: number }> {
  const openOrders = await db.$count(
    orders,
    and(isOpenOrder, or(eq(orders.customerId, userId), eq(orders.driverId, userId))),
  );
  const { openRefunds } = only(
    await db
      .select({ openRefunds: count() })
      .from(refunds)
      .innerJoin(orders, eq(orders.id, refunds.orderId))
      .where(and(eq(orders.customerId, userId), isOpenRefund)),
  );
  return { openOrders, openRefunds };
}
