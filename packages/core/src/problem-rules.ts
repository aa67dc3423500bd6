import type { Order } from './api/orders';
import { DAY, HOUR } from './time';

export const problemKinds = [
  'seal',
  'taste',
  'wrong_or_short',
  'extra_money',
  'behaviour',
  'not_delivered',
  'other',
] as const;
export type ProblemKind = (typeof problemKinds)[number];

/** `open` waits for the supplier, `answered` for the customer. */
export const problemStatuses = ['open', 'answered', 'with_admin', 'closed'] as const;
export type ProblemStatus = (typeof problemStatuses)[number];

/** Why it went to an admin. A `pattern` is several customers doubting one supplier's water. */
export const escalations = ['customer', 'supplier_silent', 'pattern'] as const;
export type Escalation = (typeof escalations)[number];

/** `unopposed`: the customer let the supplier's answer stand. Only `upheld` counts in public. */
export const problemOutcomes = ['accepted', 'unopposed', 'upheld', 'dismissed'] as const;
export type ProblemOutcome = (typeof problemOutcomes)[number];

/** How long each party has, in milliseconds: from delivery, the report and the answer. */
export const problemWindows = { report: 3 * DAY, answer: 24 * HOUR, reply: 3 * DAY } as const;

/** Problems of these kinds from this many customers within this time go to an admin at once. */
export const problemPattern = {
  kinds: ['seal', 'taste'] as ProblemKind[],
  customers: 3,
  within: 7 * DAY,
};

/** The moment from which a delivered order takes no report, or null if it takes none at all. */
export function reportDeadline(order: Pick<Order, 'deliveredAt' | 'problem'>): number | null {
  if (!order.deliveredAt || order.problem) return null;
  return Date.parse(order.deliveredAt) + problemWindows.report;
}

export function mayReportProblem(
  order: Pick<Order, 'deliveredAt' | 'problem'>,
  now: number,
): boolean {
  return now < (reportDeadline(order) ?? 0);
}

/** A problem that a pattern took to an admin early still has its supplier's 24 hours. */
export function awaitsAnswer(problem: { status: ProblemStatus; dueAt: unknown }): boolean {
  return problem.status !== 'answered' && problem.dueAt !== null;
}
