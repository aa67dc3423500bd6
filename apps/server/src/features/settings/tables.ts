import { DELHI } from '@water/core';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { modes } from '../../platform/config';

/** Exactly one row, written when the database is first opened. */
export const settings = pgTable(
  'settings',
  {
    id: boolean().primaryKey().default(true),
    mode: text({ enum: modes }).notNull(),
    /** Names the secret that a real server last started with. */
    secretId: text(),
    platformFeePaise: integer().notNull().default(5_00),
    servedCities: text().array().notNull().default([DELHI]),
    operatorName: text().notNull().default(''),
    grievanceContact: text().notNull().default(''),
    terms: text().notNull().default(''),
    termsInHindi: text().notNull().default(''),
  },
  (table) => [check('settings_one_row', sql`${table.id}`)],
);
