import { isOpenStatus } from '@water/core';
import { and, count, eq, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { isOpenRefund, refunds } from '../money/tables';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { noWordFromDoor } from '../orders/door-columns';
import { noteFormerDriver } from '../orders/former-drivers';
import { applyDeadline } from './deadlines';
import { moveOrder } from './moves';
import { hasStatus, type Holder, openOrdersOf, type OrderRow, orders } from '../orders/tables';

/** Locks some open orders, and returns those that are still open once their deadlines are applied. */
async function lockOpenOrders(tx: Tx, ...conditions: SQL[]): Promise<OrderRow[]> {
  const rows = await tx.db
    .select()
    .from(orders)
    .where(and(...conditions))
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
  const placed = [openOrdersOf('supplier', supplierId), hasStatus('placed')];
  for (const order of await lockOpenOrders(tx, ...placed))
    await moveOrder(tx, order, 'reject', 'system', { closeCause: 'supplier_suspended' });
}

/** For an erasure: placed orders are cancelled and the rest fail. */
export async function closeOpenOrders(tx: Tx, holder: Holder, id: string): Promise<void> {
  for (const order of await lockOpenOrders(tx, openOrdersOf(holder, id))) {
    const move = order.status === 'placed' ? 'cancel' : 'fail';
    await moveOrder(tx, order, move, 'system', { closeCause: 'account_erased' });
  }
}

/** Hands a driver's open orders back to the supplier. Call it after locking the driver's row. */
export async function releaseDriver(tx: Tx, driverId: string): Promise<void> {
  for (const order of await lockOpenOrders(tx, openOrdersOf('driver', driverId))) {
    await noteFormerDriver(tx, order);
    await changeOrder(tx, order, { driverId: null, ...noWordFromDoor });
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
    or(openOrdersOf('customer', userId), openOrdersOf('driver', userId)),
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
