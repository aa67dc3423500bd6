import { type SQL, sql } from 'drizzle-orm';
import { bigint, customType, type PgColumn, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- a column builder's type is Drizzle's to infer */

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Always set from the injected clock, never by the database. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** Insertion order, for lists and their cursors: moments can tie. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** `column in ('a', 'b')` with the values written out, as index predicates and constraints need. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${[...values]}`.inlineParams();
}
