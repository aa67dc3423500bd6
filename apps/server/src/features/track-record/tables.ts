import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/database/columns';

/** Has no foreign key, so that closing an order never waits for its supplier's row. */
export const trackRecords = pgTable(
  'track_records',
  {
    supplierId: uuid().primaryKey(),
    orders: integer().notNull().default(0),
    /** How many different customers those came from. */
    customers: integer().notNull().default(0),
    delivered: integer().notNull().default(0),
    /** Those of `delivered` with a problem that an admin upheld. */
    upheld: integer().notNull().default(0),
    typicalMinutes: integer(),
    /** When to count again: an order has closed, or the oldest one leaves the window. */
    dueAt: moment(),
  },
  (table) => [index().on(table.dueAt)],
);
