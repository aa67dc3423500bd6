import { indianDay, type moneyEntrySchema } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { driverCash, moneyEntries } from './tables';
import { invalidInput } from '../../platform/refusal';

type Row = typeof moneyEntries.$inferInsert;
type NewEntry = Omit<Row, 'id' | 'sequence' | 'recordedAt' | 'happenedAt'> & { happenedAt?: Date };

/** Who took or sent the money. */
export type Handler = Pick<Row, 'party' | 'personId'>;

/** What an entry does to the cash in its driver's hand. */
export function cashEffect({ kind, amountPaise }: Pick<Row, 'kind' | 'amountPaise'>): number {
  if (kind === 'cash_taken' || kind === 'deposit_taken') return amountPaise;
  return kind === 'deposit_returned' || kind === 'cash_handed_over' ? -amountPaise : 0;
}

async function addToDriverCash(tx: Tx, entry: NewEntry): Promise<void> {
  const { supplierId, party, personId: driverId, happenedAt = tx.now } = entry;
  if (party !== 'driver' || !driverId) return;
  const netPaise = cashEffect(entry);
  await tx.db
    .insert(driverCash)
    .values({ supplierId, driverId, day: indianDay(happenedAt), netPaise })
    .onConflictDoUpdate({
      target: [driverCash.supplierId, driverCash.driverId, driverCash.day],
      set: { netPaise: sql`${driverCash.netPaise} + ${netPaise}` },
    });
}

/** The supplier's entry that a request with this id has made before, if any. */
export async function earlierEntry(
  tx: Tx,
  supplierId: string,
  entryId: string,
): Promise<typeof moneyEntries.$inferSelect | undefined> {
  const [entry] = await tx.db
    .select()
    .from(moneyEntries)
    .where(and(eq(moneyEntries.supplierId, supplierId), eq(moneyEntries.entryId, entryId)));
  return entry;
}

export const idReused = (): Error => invalidInput('entryId', 'was already used for other money');

/** False if the supplier already has an entry with this `entryId`, and nothing was added. */
export async function addEntry(tx: Tx, entry: NewEntry): Promise<boolean> {
  const added = await tx.db
    .insert(moneyEntries)
    .values({ ...entry, happenedAt: entry.happenedAt ?? tx.now, recordedAt: tx.now })
    .onConflictDoNothing()
    .returning({ id: moneyEntries.id });
  if (added.length > 0) await addToDriverCash(tx, entry);
  return added.length > 0;
}

export function entriesOf(db: Db, orderId: string): Promise<z.input<typeof moneyEntrySchema>[]> {
  const { id, kind, amountPaise, party, personId, happenedAt: at } = moneyEntries;
  return db
    .select({ id, kind, amountPaise, party, personId, personName: users.name, at })
    .from(moneyEntries)
    .leftJoin(users, eq(users.id, personId))
    .where(eq(moneyEntries.orderId, orderId))
    .orderBy(moneyEntries.sequence);
}
