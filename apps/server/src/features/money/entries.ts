import type { moneyEntrySchema } from '@water/core';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { moneyEntries } from './tables';

type Row = typeof moneyEntries.$inferInsert;
type NewEntry = Omit<Row, 'id' | 'sequence' | 'recordedAt' | 'happenedAt'> & { happenedAt?: Date };

/** Who took or sent the money. */
export type Handler = Pick<Row, 'party' | 'personId'>;

/** False if the supplier already has an entry with this `entryId`, and nothing was added. */
export async function addEntry(tx: Tx, entry: NewEntry): Promise<boolean> {
  const added = await tx.db
    .insert(moneyEntries)
    .values({ ...entry, happenedAt: entry.happenedAt ?? tx.now, recordedAt: tx.now })
    .onConflictDoNothing()
    .returning({ id: moneyEntries.id });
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
