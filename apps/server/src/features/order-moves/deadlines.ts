import { SECOND } from '@water/core';
import { eachDueRow } from '../../platform/due-rows';
import type { Tx } from '../../platform/services';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { type DeadlineKind, nextDeadline } from '../orders/deadline';
import { moveOrder } from './moves';
import { type OrderRow, orders } from '../orders/tables';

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

export const applyDeadlines = eachDueRow({
  name: 'apply order deadlines',
  every: SECOND,
  table: orders,
  id: orders.id,
  dueAt: orders.dueAt,
  work: applyDeadline,
});
