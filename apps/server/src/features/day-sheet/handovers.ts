import { type api, formatPaise, indianDay } from '@water/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import { only } from '../../platform/database/rows';
import { found, invalidInput, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { addEntry, earlierEntry, idReused } from '../money/entries';
import { moneyEntries } from '../money/tables';
import { type DayLine, readDaySheet } from './sheet';

const handover = { kind: 'cash_handed_over', party: 'driver' } as const;

async function announcedLine(
  tx: Tx,
  supplierId: string,
  driverId: string,
  at: Date,
): Promise<DayLine> {
  announceAccountChange(tx, `supplier:${supplierId}`);
  announceAccountChange(tx, `user:${driverId}`);
  return only(await readDaySheet(tx.db, supplierId, indianDay(at), driverId));
}

export async function recordHandover(
  tx: Tx,
  supplierId: string,
  { driverId, amountPaise, entryId }: z.output<typeof api.recordHandover.body>,
): Promise<DayLine> {
  // Two people at the counter take turns, so that they cannot both record the same cash.
  await tx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, driverId))
    .for('no key update');
  const earlier = await earlierEntry(tx, supplierId, entryId);
  if (earlier) {
    const isSame =
      earlier.kind === handover.kind &&
      earlier.personId === driverId &&
      earlier.amountPaise === amountPaise;
    if (!isSame) throw idReused();
    return announcedLine(tx, supplierId, driverId, tx.now);
  }
  const sheet = await readDaySheet(tx.db, supplierId, indianDay(tx.now));
  const line = sheet.find((each) => each.driverId === driverId);
  if (!line) throw invalidInput('driverId', 'must be one of your drivers');
  if (amountPaise > line.holdingPaise)
    throw new Refusal('invalid_state', `This driver holds only ${formatPaise(line.holdingPaise)}`, {
      field: 'amountPaise',
      cause: 'more_cash_than_held',
    });
  if (!(await addEntry(tx, { ...handover, supplierId, personId: driverId, amountPaise, entryId })))
    throw idReused();
  return announcedLine(tx, supplierId, driverId, tx.now);
}

/** It counts on the day of the mistake. A handover is reversed once, so a repeat adds nothing. */
export async function reverseHandover(
  tx: Tx,
  supplierId: string,
  id: string,
  reason: string,
): Promise<DayLine> {
  const [row] = await tx.db
    .select()
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.id, id),
        eq(moneyEntries.supplierId, supplierId),
        eq(moneyEntries.kind, handover.kind),
        isNull(moneyEntries.reverses),
      ),
    );
  const { amountPaise, happenedAt, personId } = found(row, 'handover');
  const driverId = found(personId, 'handover');
  await addEntry(tx, {
    ...handover,
    supplierId,
    personId,
    amountPaise: -amountPaise,
    happenedAt,
    reverses: id,
    reason,
  });
  return announcedLine(tx, supplierId, driverId, happenedAt);
}
