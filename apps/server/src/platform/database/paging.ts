import type { Page } from '@water/core';
import { asc, desc, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalidInput } from '../refusal';

/** The key that a cursor holds, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput('cursor', 'must be a nextCursor from this list');
  }
}

const sequenceKey = z.int().nonnegative();

/** For a newest-first list over a `sequence` column: the value that rows must be below. */
export function sequenceBelow(cursor: string | undefined): number {
  return readCursor(cursor, sequenceKey) ?? Number.MAX_SAFE_INTEGER;
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  if (last === undefined) return { items: rows, nextCursor: null };
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** The condition and the order for a list over a `sequence` column that can run either way. */
export function inSequence(
  column: PgColumn,
  { cursor, order }: { cursor?: string; order: 'newest' | 'oldest' },
): { rest: SQL; sorted: SQL } {
  return order === 'newest'
    ? { rest: lt(column, sequenceBelow(cursor)), sorted: desc(column) }
    : { rest: gt(column, readCursor(cursor, sequenceKey) ?? 0), sorted: asc(column) };
}
