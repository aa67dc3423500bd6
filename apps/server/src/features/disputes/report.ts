import {
  after,
  awaitsAnswer,
  type problemInput,
  type ProblemKind,
  problemPattern,
  problemWindows,
} from '@water/core';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Photo } from '../../platform/photos/check';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { tally } from '../figures/tally';
import { wrongState } from '../order-moves/moves';
import { lockAnyOrder } from '../orders/access';
import { announceChange, tell } from '../orders/changes';
import type { OrderRow } from '../orders/tables';
import { problemPhotos, problems } from '../problems/tables';
import { disputeOf } from './deadlines';
import { changeProblem, type Dispute, movedOn, sendToAdmin } from './steps';

/** Unsafe water first, then a door that was left without water or ill-treated, then the bill. */
const priorities: Record<ProblemKind | 'pattern', number> = {
  pattern: 0,
  seal: 1,
  taste: 1,
  not_delivered: 2,
  behaviour: 2,
  extra_money: 3,
  wrong_or_short: 3,
  other: 4,
};

async function joinPattern(tx: Tx, dispute: Dispute): Promise<void> {
  const { problem } = dispute;
  const priority = priorities.pattern;
  if (problem.status === 'closed' || problem.priority === priority) return;
  if (problem.status === 'with_admin') await changeProblem(tx, dispute, { priority });
  else {
    const dueAt = awaitsAnswer(problem) ? problem.dueAt : null;
    await sendToAdmin(tx, dispute, 'pattern', { priority, dueAt });
  }
}

/** Those that have closed count towards the pattern, and stay closed. */
async function watchForPattern(tx: Tx, supplierId: string): Promise<void> {
  // Without it, reports made at the same moment would each miss the others.
  await tx.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`problems of ${supplierId}`}, 0))`,
  );
  const { orderId, customerId, closedAt } = problems;
  const recent = await tx.db
    .select({ orderId, customerId, closedAt })
    .from(problems)
    .where(
      and(
        eq(problems.supplierId, supplierId),
        inArray(problems.kind, problemPattern.kinds),
        gt(problems.reportedAt, after(tx.now, -problemPattern.within)),
      ),
    )
    .orderBy(problems.sequence);
  const customers = new Set(recent.flatMap((row) => row.customerId ?? []));
  if (customers.size < problemPattern.customers) return;
  for (const row of recent.filter((each) => !each.closedAt))
    await joinPattern(tx, await disputeOf(tx, await lockAnyOrder(tx, row.orderId)));
}

export async function report(
  tx: Tx,
  order: OrderRow,
  { kind, text }: z.output<typeof problemInput>,
): Promise<void> {
  const [earlier] = await tx.db.select().from(problems).where(eq(problems.orderId, order.id));
  if (earlier?.kind === kind && earlier.text === text) return;
  if (earlier)
    throw new Refusal('invalid_state', 'This order already has a problem', {
      cause: 'problem_reported',
    });
  const { id: orderId, supplierId, customerId, driverId, closedAt } = order;
  if (order.status !== 'delivered' || !closedAt) throw wrongState(order, 'report a problem with');
  if (tx.now >= after(closedAt, problemWindows.report))
    throw new Refusal('invalid_state', 'A problem can be reported for 3 days after delivery', {
      cause: 'problem_too_late',
    });
  await tx.db.insert(problems).values({
    orderId,
    supplierId,
    customerId,
    driverId,
    status: 'open',
    kind,
    priority: priorities[kind],
    text,
    reportedAt: tx.now,
    dueAt: after(tx.now, problemWindows.answer),
  });
  await tally(tx, { [`problem:${kind}`]: 1 });
  announceChange(tx, order);
  await tell(tx, order, 'problem_reported', ['supplier']);
  if (problemPattern.kinds.includes(kind)) await watchForPattern(tx, supplierId);
}

/** Once added it cannot be swapped, since the supplier's answer may rest on it. */
export async function addPhoto(tx: Tx, { order, problem }: Dispute, photo: Photo): Promise<void> {
  const [stored] = await tx.db
    .select({ isSame: sql<boolean>`${eq(problemPhotos.content, photo.content)}` })
    .from(problemPhotos)
    .where(eq(problemPhotos.orderId, order.id));
  if (stored?.isSame) return;
  if (stored)
    throw new Refusal('invalid_state', 'This problem already has a photo', {
      cause: 'problem_has_photo',
    });
  if (problem.status === 'closed') throw movedOn(problem);
  await tx.db.insert(problemPhotos).values({ ...photo, orderId: order.id, uploadedAt: tx.now });
  announceChange(tx, order);
}
