import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Tx } from '../../platform/services';
import { endEverySignIn } from '../auth/sessions';
import { addToJournal } from '../journal/record';
import { journalEntries, type JournalEntry, journalPulses } from '../journal/tables';
import { startNumberSeries } from '../orders/number-series';
import { dropInvitations } from '../team/invitations';
import type { JournalFolder, Pulse } from './folder';
import { redo } from './redo';

interface Recovery {
  entriesRedone: number;
  invoiceSeries?: number;
}

export async function findLostPulses(db: Db, pulses: Pulse[]): Promise<Pulse[]> {
  const runIds = pulses.map(({ runId }) => runId);
  const rows = await db.select().from(journalPulses).where(inArray(journalPulses.runId, runIds));
  const counts = new Map(rows.map(({ runId, count }) => [runId, count]));
  return pulses.filter(({ runId, count }) => (counts.get(runId) ?? 0) < count);
}

const seriesOf = ({ fact }: JournalEntry): number[] =>
  fact.kind === 'restore' ? [fact.invoiceSeries] : [];

/** Nobody knows which sign-ins and invitations were ended, or numbers given, since the backup. */
async function startAfresh(tx: Tx, entries: JournalEntry[], pulses: Pulse[]): Promise<number> {
  const invoiceSeries = Math.max(0, ...entries.flatMap(seriesOf)) + 1;
  const lastOrderNumber = Math.max(0, ...pulses.map((pulse) => pulse.lastOrderNumber));
  await startNumberSeries(tx, invoiceSeries, lastOrderNumber);
  await endEverySignIn(tx);
  await dropInvitations(tx);
  await addToJournal(tx, null, { kind: 'restore', invoiceSeries });
  return invoiceSeries;
}

/**
 * Puts right a database that lacks some of what the folder holds. Read the folder first: a file is
 * written only after its commit, so an ordinary start finds nothing missing.
 */
export async function recover(
  tx: Tx,
  folder: JournalFolder,
  pulses: Pulse[],
  entryIds: string[],
): Promise<Recovery | undefined> {
  // A start may wait for another's recovery, and read many files, for longer than a request may.
  await tx.db.execute(
    sql`select set_config('lock_timeout', '0', true), set_config('idle_in_transaction_session_timeout', '0', true)`,
  );
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended('restore', 0))`);
  const kept = await tx.db.select().from(journalEntries);
  const keptIds = new Set(kept.map(({ id }) => id));
  const lost = await folder.readEntries(entryIds.filter((id) => !keptIds.has(id)));

  // Another process may have been first. What was lost before then needs no second fresh start.
  const restores = kept.filter(({ fact }) => fact.kind === 'restore');
  const isNews = ({ at }: { at: Date }): boolean => restores.every((restore) => restore.at < at);
  const isUnnoticed =
    [...lost, ...(await findLostPulses(tx.db, pulses))].some(isNews) ||
    lost.flatMap(seriesOf).length > 0;
  if (!isUnnoticed && lost.length === 0) return undefined;

  for (const entry of lost) await tx.db.insert(journalEntries).values(entry);
  const entries = [...kept, ...lost];
  const subjects = new Set(lost.map(({ subject }) => subject));
  await redo(
    tx,
    entries.filter(({ subject }) => subjects.has(subject)),
  );
  const invoiceSeries = isUnnoticed ? await startAfresh(tx, entries, pulses) : undefined;
  return { entriesRedone: lost.length, invoiceSeries };
}
