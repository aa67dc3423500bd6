import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from './database/columns';

/** A due row that a job leaves alone for now, because it failed or some process is working on it. */
export const jobRetries = pgTable(
  'job_retries',
  {
    job: text().notNull(),
    rowId: text().notNull(),
    failures: integer().notNull(),
    retryAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.job, table.rowId] }), index().on(table.retryAt)],
);
