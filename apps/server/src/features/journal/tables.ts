import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../platform/database/columns';
import type { Fact } from './facts';

/** Written with the change that it records. Every `serve` copies it to a folder outside the database. */
export const journalEntries = pgTable(
  'journal_entries',
  {
    id: primaryId(),
    /** The digest of a user's id. */
    subject: text(),
    fact: jsonb().$type<Fact>().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.at)],
);
export type JournalEntry = typeof journalEntries.$inferSelect;

/** A count for each run of `serve`, which only that run raises. A restore turns it back. */
export const journalPulses = pgTable('journal_pulses', {
  runId: uuid().primaryKey(),
  count: bigint({ mode: 'number' }).notNull(),
});

/** One row, which tells this database and its backups from any other. */
export const journalIdentity = pgTable('journal_identity', { id: uuid().primaryKey() });
