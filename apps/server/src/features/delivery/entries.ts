import { type CodeOutcome, deliveryCodeRules } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { applyDeadline } from '../order-moves/deadlines';
import { moveOrder, wrongState } from '../order-moves/moves';
import { type OrderReply, viewAsDriver } from '../order-views/view';
import { admit, lockAnyOrder, partyOf } from '../orders/access';
import { announceChange, changeOrder, tell } from '../orders/changes';
import { matchesCode } from '../orders/code';
import { stintOf } from '../orders/former-drivers';
import type { OrderRow } from '../orders/tables';
import { flagFarDelivery } from './at-the-door';
import { lockCode } from './lock';
import { codeEntries } from './tables';
import { type Entry, metresFromDoor, versionTypedFor } from './typing';

interface Verdict {
  outcome: CodeOutcome;
  attemptsLeft: number;
  codeVersion: number;
}

/** For one driver and order. Their entries spend no try, so nothing else bounds the trail. */
const MOST_FORMER_ENTRIES = 5;

const value = sql.placeholder;

const selectVerdict = prepared((db) =>
  db
    .select({
      outcome: codeEntries.outcome,
      attemptsLeft: codeEntries.attemptsLeft,
      codeVersion: codeEntries.codeVersion,
      driverId: codeEntries.driverId,
    })
    .from(codeEntries)
    .where(and(eq(codeEntries.orderId, value('id')), eq(codeEntries.entryId, value('entryId')))),
);

/** An entry that spends no try is never compared, so it teaches nothing about the code. */
function judge({ keys }: Tx, order: OrderRow, code: string, codeVersion: number): Verdict {
  const attemptsLeft = deliveryCodeRules.tries - order.codeAttempts;
  const unspent = { attemptsLeft, codeVersion };
  if (codeVersion !== order.codeVersion) return { ...unspent, outcome: 'replaced' };
  if (order.codeLocked) return { ...unspent, outcome: 'refused_locked' };
  const isRight = matchesCode(keys, order, code);
  if (isRight === undefined)
    throw new Refusal(
      'invalid_state',
      "This order's code can no longer be checked. Call the supplier",
      { cause: 'code_unavailable' },
    );
  if (isRight) return { ...unspent, outcome: 'delivered' };
  const outcome = attemptsLeft > 1 ? 'wrong' : 'locked';
  return { outcome, attemptsLeft: attemptsLeft - 1, codeVersion };
}

/** Returns the entry's distance from the door. */
async function addToTrail(
  tx: Tx,
  order: OrderRow,
  driverId: string,
  entry: Entry,
  verdict: Verdict,
): Promise<number | null> {
  const distanceMetres = await metresFromDoor(tx, order, driverId, entry);
  const which = { orderId: order.id, entryId: entry.entryId, driverId };
  await tx.db.insert(codeEntries).values({ ...verdict, ...which, distanceMetres, at: tx.now });
  return distanceMetres;
}

async function decide(tx: Tx, order: OrderRow, driverId: string, entry: Entry): Promise<Verdict> {
  if (order.status !== 'out_for_delivery') throw wrongState(order, 'enter the code for');
  const verdict = judge(tx, order, entry.code, await versionTypedFor(tx, order, entry));
  const metres = await addToTrail(tx, order, driverId, entry, verdict);
  if (verdict.outcome === 'delivered') {
    const delivered = await moveOrder(tx, order, 'deliver', 'driver');
    if ((metres ?? 0) > deliveryCodeRules.nearMetres) await flagFarDelivery(tx, delivered);
  }
  if (verdict.outcome === 'locked') await lockCode(tx, order);
  if (verdict.outcome === 'wrong') {
    await changeOrder(tx, order, { codeAttempts: order.codeAttempts + 1 });
    await tell(tx, order, 'code_wrong', ['customer']);
  }
  return verdict;
}

/** The water may be at the door already, and a second driver on the way with more. */
async function noteLateEntry(
  tx: Tx,
  order: OrderRow,
  driverId: string,
  entry: Entry,
): Promise<void> {
  const earlier = await tx.db.$count(
    codeEntries,
    and(
      eq(codeEntries.orderId, order.id),
      eq(codeEntries.driverId, driverId),
      eq(codeEntries.outcome, 'former_driver'),
    ),
  );
  if (earlier >= MOST_FORMER_ENTRIES) return;
  await addToTrail(tx, order, driverId, entry, {
    outcome: 'former_driver',
    attemptsLeft: deliveryCodeRules.tries - order.codeAttempts,
    codeVersion: await versionTypedFor(tx, order, entry),
  });
  announceChange(tx, order);
  if (earlier === 0) await tell(tx, order, 'code_from_former_driver', ['supplier']);
}

const notTheirs = (): Refusal =>
  new Refusal('not_found', 'This order is no longer with you', { cause: 'former_driver' });

function refusalFor({ outcome, attemptsLeft, codeVersion }: Verdict): Refusal | null {
  const details = { attemptsLeft, codeVersion };
  switch (outcome) {
    case 'delivered':
      return null;
    case 'wrong':
      return new Refusal('code_wrong', `Wrong code. Tries left: ${attemptsLeft}`, details);
    case 'locked':
    case 'refused_locked':
      return new Refusal('code_locked', 'Too many wrong codes: the order is locked', details);
    case 'replaced':
      return new Refusal('code_replaced', 'The customer has a new code. Ask for it', details);
    case 'former_driver':
      return notTheirs();
  }
}

/**
 * The order's row lock makes looking up, comparing, counting and locking one step across processes.
 * A refusal is returned, not thrown, so that the try that it spent is committed.
 */
export async function enterCode(
  tx: Tx,
  user: Principal,
  id: string,
  entry: Entry,
): Promise<OrderReply | Refusal> {
  const order = await applyDeadline(tx, await lockAnyOrder(tx, id));
  const isFormer = !partyOf(order, user) && (await stintOf(tx, order, user.id)) !== undefined;
  if (!isFormer) admit(order, user, ['driver']);
  const [first] = await selectVerdict(tx.db).execute({ id, entryId: entry.entryId });
  if (isFormer && first?.driverId !== user.id) {
    if (!first) await noteLateEntry(tx, order, user.id, entry);
    return notTheirs();
  }
  const verdict = first ?? (await decide(tx, order, user.id, entry));
  return refusalFor(verdict) ?? viewAsDriver(tx, user, id);
}
