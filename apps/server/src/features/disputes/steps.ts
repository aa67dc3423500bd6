import {
  after,
  type answerInput,
  awaitsAnswer,
  type Escalation,
  formatPaise,
  type NotificationKind,
  type Party,
  type ProblemOutcome,
  problemWindows,
} from '@water/core';
import { and, eq, inArray, sum } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { invalidInput, Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { addRefund } from '../money/refunds';
import { moneyEntries } from '../money/tables';
import { announceChange, tell } from '../orders/changes';
import type { Holder, OrderRow } from '../orders/tables';
import { type ProblemRow, problems } from '../problems/tables';
import { queueRecount } from '../track-record/track-record';

/** A problem, and its order, which the transaction has locked. */
export interface Dispute {
  order: OrderRow;
  problem: ProblemRow;
}

const sides: Holder[] = ['customer', 'supplier'];
const sidesBut = (party: Party): Holder[] => sides.filter((side) => side !== party);

export async function changeProblem(
  tx: Tx,
  { order }: Dispute,
  changes: Partial<ProblemRow>,
): Promise<Dispute> {
  const rows = await tx.db
    .update(problems)
    .set(changes)
    .where(eq(problems.orderId, order.id))
    .returning();
  announceChange(tx, order);
  return { order, problem: only(rows) };
}

/** A second payment of the same bill has a refund of its own, so it does not raise this. */
export async function paidFor(db: Db, order: Pick<OrderRow, 'id' | 'totalPaise'>): Promise<number> {
  const received = await db
    .select({ paise: sum(moneyEntries.amountPaise).mapWith(Number) })
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.orderId, order.id),
        inArray(moneyEntries.kind, ['cash_taken', 'upi_received']),
      ),
    );
  return Math.max(0, Math.min(only(received).paise ?? 0, order.totalPaise));
}

/** Raises the problem's whole refund to `wholePaise`, if it is less, and returns what it then is. */
async function raiseRefund(
  tx: Tx,
  { order, problem }: Dispute,
  wholePaise: number,
  by: Party,
): Promise<number> {
  if (wholePaise <= problem.refundPaise) return problem.refundPaise;
  const limit = await paidFor(tx.db, order);
  if (wholePaise > limit)
    throw invalidInput('refundPaise', `must be at most what was paid, ${formatPaise(limit)}`, {
      limit,
    });
  const amountPaise = wholePaise - problem.refundPaise;
  await addRefund(tx, order, { status: 'due', cause: 'problem', amountPaise }, by);
  return wholePaise;
}

export function movedOn({ status }: ProblemRow): Refusal {
  return new Refusal('invalid_state', `Not possible while the problem's status is ${status}`, {
    cause: 'problem_moved_on',
  });
}

export async function sendToAdmin(
  tx: Tx,
  dispute: Dispute,
  escalation: Escalation,
  changes: Partial<ProblemRow> = {},
): Promise<Dispute> {
  const told = sidesBut(escalation === 'customer' ? 'customer' : 'system');
  await tell(tx, dispute.order, 'problem_with_admin', told);
  const sent = { status: 'with_admin', escalation, escalatedAt: tx.now, dueAt: null } as const;
  return changeProblem(tx, dispute, { ...sent, ...changes });
}

const endings: Record<ProblemOutcome, [NotificationKind, Party]> = {
  accepted: ['problem_accepted', 'customer'],
  unopposed: ['problem_unopposed', 'system'],
  upheld: ['problem_upheld', 'admin'],
  dismissed: ['problem_dismissed', 'admin'],
};

export async function close(
  tx: Tx,
  dispute: Dispute,
  outcome: ProblemOutcome,
  changes: Partial<ProblemRow> = {},
): Promise<Dispute> {
  const [kind, by] = endings[outcome];
  await tell(tx, dispute.order, kind, sidesBut(by));
  const closed = { status: 'closed', outcome, closedAt: tx.now, dueAt: null } as const;
  return changeProblem(tx, dispute, { ...closed, ...changes });
}

/** Nothing more is written about a customer who has been erased. */
const unlessErased = ({ order }: Dispute, words: string): string | null =>
  order.customerId && words;

export async function answer(
  tx: Tx,
  dispute: Dispute,
  { text, refundPaise }: z.output<typeof answerInput>,
  answeredBy: string,
): Promise<void> {
  const { order, problem } = dispute;
  const words = unlessErased(dispute, text);
  if (problem.answeredAt && problem.answer === words && problem.answerRefundPaise === refundPaise)
    return;
  if (!awaitsAnswer(problem)) throw movedOn(problem);
  await changeProblem(tx, dispute, {
    answer: words,
    answerRefundPaise: refundPaise,
    refundPaise: await raiseRefund(tx, dispute, refundPaise, 'supplier'),
    answeredBy,
    answeredAt: tx.now,
    ...(problem.status === 'open'
      ? { status: 'answered', dueAt: after(tx.now, problemWindows.reply) }
      : { dueAt: null }),
  });
  await tell(tx, order, 'problem_answered', ['customer']);
}

export async function accept(tx: Tx, dispute: Dispute): Promise<void> {
  const { problem } = dispute;
  if (problem.outcome === 'accepted') return;
  if (problem.status !== 'answered') throw movedOn(problem);
  await close(tx, dispute, 'accepted');
}

export async function escalate(
  tx: Tx,
  dispute: Dispute,
  objection: string | null = null,
): Promise<void> {
  const { problem } = dispute;
  if (problem.escalation === 'customer') return;
  if (problem.status !== 'answered') throw movedOn(problem);
  await sendToAdmin(tx, dispute, 'customer', { objection });
}

export async function decide(
  tx: Tx,
  dispute: Dispute,
  { upheld, refundPaise, reason }: { upheld: boolean; refundPaise: number; reason: string },
): Promise<void> {
  const { order, problem } = dispute;
  const outcome = upheld ? 'upheld' : 'dismissed';
  const words = unlessErased(dispute, reason);
  const whole = Math.max(refundPaise, problem.answerRefundPaise);
  if (problem.outcome === outcome && problem.reason === words && problem.refundPaise === whole)
    return markRepeat(tx);
  if (problem.status !== 'with_admin') throw movedOn(problem);
  if (!upheld && whole > problem.refundPaise)
    throw invalidInput('refundPaise', 'must be 0 when the problem is dismissed');
  await close(tx, dispute, outcome, {
    reason: words,
    refundPaise: await raiseRefund(tx, dispute, whole, 'admin'),
  });
  if (upheld) await queueRecount(tx, [order.supplierId]);
}
