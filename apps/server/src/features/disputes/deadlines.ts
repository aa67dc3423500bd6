import { SECOND } from '@water/core';
import { eq } from 'drizzle-orm';
import { eachDueRowUnlocked } from '../../platform/due-rows';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { lockAnyOrder } from '../orders/access';
import type { OrderRow } from '../orders/tables';
import { problems } from '../problems/tables';
import { changeProblem, close, type Dispute, sendToAdmin } from './steps';

/** Does what has fallen due, dated at the deadline however late this runs. */
async function afterDeadline(tx: Tx, dispute: Dispute): Promise<Dispute> {
  const { status, dueAt } = dispute.problem;
  if (!dueAt || dueAt > tx.now) return dispute;
  const then = { ...tx, now: dueAt };
  if (status === 'open') return sendToAdmin(then, dispute, 'supplier_silent');
  if (status === 'answered') return close(then, dispute, 'unopposed');
  return changeProblem(then, dispute, { dueAt: null });
}

/** A locked order's problem, after any deadline that has passed. */
export async function disputeOf(tx: Tx, order: OrderRow): Promise<Dispute> {
  const [problem] = await tx.db.select().from(problems).where(eq(problems.orderId, order.id));
  if (!problem) throw new Refusal('invalid_state', 'No problem was reported with this order');
  return afterDeadline(tx, { order, problem });
}

/** Unlocked, since every action takes the order's lock first. */
export const problemDeadlines = eachDueRowUnlocked({
  name: 'apply problem deadlines',
  every: 10 * SECOND,
  table: problems,
  id: problems.orderId,
  dueAt: problems.dueAt,
  work: ({ transact }, { orderId }) =>
    transact(async (tx) => disputeOf(tx, await lockAnyOrder(tx, orderId))),
});
