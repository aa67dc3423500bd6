import {
  after,
  type codeEntryInput,
  type CodeOutcome,
  deliveryCodeRules,
  distanceKm,
  MINUTE,
} from '@water/core';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { prepared } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { changeOrder, tell } from '../orders/changes';
import { moveOrder, wrongState } from '../order-moves/moves';
import type { OrderRow } from '../orders/tables';
import { driverPings } from '../tracking/tables';
import { matchesCode } from '../orders/code';
import { lockCode } from './lock';
import { codeEntries } from './tables';

type Entry = z.output<typeof codeEntryInput>;

interface Verdict {
  outcome: CodeOutcome;
  attemptsLeft: number;
}

/** An older ping says little about where the driver stands now. */
const PING_STAYS_FRESH = 2 * MINUTE;

const value = sql.placeholder;

const selectVerdict = prepared((db) =>
  db
    .select({ outcome: codeEntries.outcome, attemptsLeft: codeEntries.attemptsLeft })
    .from(codeEntries)
    .where(and(eq(codeEntries.orderId, value('id')), eq(codeEntries.entryId, value('entryId')))),
);

const selectFreshPing = prepared((db) =>
  db
    .select({ lat: driverPings.lat, lon: driverPings.lon })
    .from(driverPings)
    .where(
      and(
        eq(driverPings.orderId, value('id')),
        eq(driverPings.driverId, value('driverId')),
        gte(driverPings.at, value('since')),
      ),
    )
    .orderBy(desc(driverPings.at))
    .limit(1),
);

async function metresFromDoor(tx: Tx, order: OrderRow): Promise<number | null> {
  const { id, driverId, addressSnapshot: door } = order;
  const since = after(tx.now, -PING_STAYS_FRESH).toISOString();
  const [ping] = await selectFreshPing(tx.db).execute({ id, driverId, since });
  return ping && door ? Math.round(distanceKm(ping, door) * 1000) : null;
}

/** An entry that spends no try is never compared, so it teaches nothing about the code. */
function judge({ keys }: Tx, order: OrderRow, { code, codeVersion }: Entry): Verdict {
  const attemptsLeft = deliveryCodeRules.tries - order.codeAttempts;
  if ((codeVersion ?? order.codeVersion) !== order.codeVersion)
    return { outcome: 'replaced', attemptsLeft };
  if (order.codeLocked) return { outcome: 'refused_locked', attemptsLeft };
  const isRight = matchesCode(keys, order, code);
  if (isRight === undefined)
    throw new Refusal(
      'invalid_state',
      "This order's code can no longer be checked. Call the supplier",
      {
        cause: 'code_unavailable',
      },
    );
  if (isRight) return { outcome: 'delivered', attemptsLeft };
  return { outcome: attemptsLeft > 1 ? 'wrong' : 'locked', attemptsLeft: attemptsLeft - 1 };
}

async function decide(tx: Tx, order: OrderRow, entry: Entry): Promise<Verdict> {
  if (order.status !== 'out_for_delivery') throw wrongState(order, 'enter the code for');
  const verdict = judge(tx, order, entry);
  await tx.db.insert(codeEntries).values({
    ...verdict,
    orderId: order.id,
    entryId: entry.entryId,
    driverId: order.driverId,
    codeVersion: entry.codeVersion ?? order.codeVersion,
    distanceMetres: await metresFromDoor(tx, order),
    at: tx.now,
  });
  if (verdict.outcome === 'delivered') await moveOrder(tx, order, 'deliver', 'driver');
  if (verdict.outcome === 'locked') await lockCode(tx, order);
  if (verdict.outcome === 'wrong') {
    await changeOrder(tx, order, { codeAttempts: order.codeAttempts + 1 });
    await tell(tx, order, 'code_wrong', ['customer']);
  }
  return verdict;
}

function refusalFor({ outcome, attemptsLeft }: Verdict): Refusal | null {
  const details = { attemptsLeft };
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
  }
}

/**
 * The order's row lock makes looking up, comparing, counting and locking one step across processes.
 * A refusal is returned, not thrown, so that the try that it spent is committed.
 */
export async function enterCode(tx: Tx, order: OrderRow, entry: Entry): Promise<Refusal | null> {
  const [first] = await selectVerdict(tx.db).execute({ id: order.id, entryId: entry.entryId });
  return refusalFor(first ?? (await decide(tx, order, entry)));
}
