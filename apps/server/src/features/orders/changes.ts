import type { NotificationKind, OrderEventKind, Party } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { notify } from '../notifications/notify';
import { audiencesOf } from './access';
import { orderEvents, type OrderRow, orders } from './tables';

export type Told = 'customer' | 'supplier' | 'driver';

const value = sql.placeholder;
const insertEvent = prepared((db) =>
  db
    .insert(orderEvents)
    .values({ orderId: value('id'), kind: value('kind'), party: value('party'), at: value('at') }),
);

export async function addToTimeline(
  tx: Tx,
  { id }: OrderRow,
  kind: OrderEventKind,
  party: Party,
): Promise<void> {
  await insertEvent(tx.db).execute({ id, kind, party, at: tx.now });
}

/** Has every party refetch the order. */
export function announceChange(tx: Tx, order: OrderRow): void {
  broadcast(tx, audiencesOf(order), { event: 'order:changed', data: { orderId: order.id } });
}

export function announceStatus(tx: Tx, order: OrderRow): void {
  const data = { orderId: order.id, status: order.status };
  broadcast(tx, audiencesOf(order), { event: 'order:status', data });
}

/** Writes to an order that the transaction has locked, and tells its parties' sockets. */
export async function changeOrder(
  tx: Tx,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  only(
    await tx.db
      .update(orders)
      .set(changes)
      .where(and(eq(orders.id, order.id), eq(orders.status, order.status)))
      .returning({ id: orders.id }),
  );
  const changed = { ...order, ...changes };
  (changed.status === order.status ? announceChange : announceStatus)(tx, changed);
  return changed;
}

/** Notifies those of `parties` that the order has. */
export async function tell(
  tx: Tx,
  order: OrderRow,
  kind: NotificationKind,
  parties: readonly Told[],
): Promise<void> {
  for (const party of parties) {
    const userId = party === 'customer' ? order.customerId : order.driverId;
    if (party === 'supplier') await notify(tx, { staffOf: order.supplierId }, kind, order);
    else if (userId) await notify(tx, { userId }, kind, order);
  }
}
