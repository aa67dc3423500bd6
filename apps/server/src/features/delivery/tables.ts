import { codeOutcomes } from '@water/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

/** The trail of entries, and the memory that makes a repeated entry harmless. It holds no digits. */
export const codeEntries = pgTable(
  'code_entries',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    entryId: uuid().notNull(),
    sequence: sequence(),
    driverId: uuid().references(() => users.id),
    outcome: text({ enum: codeOutcomes }).notNull(),
    codeVersion: integer().notNull(),
    attemptsLeft: integer().notNull(),
    distanceMetres: integer(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.entryId] }),
    index().on(table.driverId),
    index('code_entries_locks_index')
      .on(table.driverId, table.at)
      .where(sql`${table.outcome} = 'locked'`),
  ],
);
