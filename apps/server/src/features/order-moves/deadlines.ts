import { SECOND } from '@water/core';
import { lte, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import type { Job } from '../../platform/sweep';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { type DeadlineKind, nextDeadline } from '../orders/deadline';
import { moveOrder } from './moves';
import { type OrderRow, orders } from '../orders/tables';

/** A request waits for the batch in hand, so a larger one shows in its p99. */
const BATCH = 2;

async function flagAsStalled(tx: Tx, order: OrderRow): Promise<OrderRow> {
  await addToTimeline(tx, order, 'stalled', 'system');
  await tell(tx, order, 'order_stalled', ['supplier']);
  return changeOrder(tx, order, { stalled: true });
}

const onMissing: Record<DeadlineKind, (tx: Tx, order: OrderRow) => Promise<OrderRow>> = {
  payment: (tx, order) => moveOrder(tx, order, 'cancel', 'system', { closeCause: 'unpaid' }),
  acceptance: (tx, order) =>
    moveOrder(tx, order, 'expire', 'system', { closeCause: 'not_accepted' }),
  delivery: flagAsStalled,
};

/** Does to a locked order whatever has fallen due, dated at the deadline however late this runs. */
export async function applyDeadline(tx: Tx, order: OrderRow): Promise<OrderRow> {
  const deadline = nextDeadline(order);
  if (!deadline || !order.dueAt || order.dueAt > tx.now) return order;
  return onMissing[deadline.kind]({ ...tx, now: order.dueAt }, order);
}

const lockDue = prepared((db) =>
  db
    .select()
    .from(orders)
    .where(lte(orders.dueAt, sql.placeholder('now')))
    .orderBy(orders.dueAt)
    .limit(BATCH)
    .for('no key update', { skipLocked: true }),
);

export const applyDeadlines: Job = {
  name: 'apply order deadlines',
  every: SECOND,
  run: ({ transact }) =>
    transact(async (tx) => {
      const due = await lockDue(tx.db).execute({ now: tx.now.toISOString() });
      // Side by side, so that the batch shares its round trips. All must end before any rollback.
      const steps = due.map((order) => applyDeadline(tx, order));
      await Promise.allSettled(steps);
      await Promise.all(steps);
      return due.length;
    }),
};
