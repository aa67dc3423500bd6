import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { readCursor } from './paging';

const rankKey = z.tuple([z.number(), z.int()]);

/**
 * The condition and the order for a list sorted by a figure that is never null, with ties by `sequence`.
 * Its cursor's key is `[figure, sequence]`.
 */
export function byFigure(
  figure: SQL,
  sequence: PgColumn,
  { cursor, ascending }: { cursor?: string; ascending?: boolean },
): { rest: SQL | undefined; sorted: SQL[] } {
  const last = readCursor(cursor, rankKey);
  const beyond = ascending ? sql`>` : sql`<`;
  return {
    rest: last && sql`(${figure}, ${sequence}) ${beyond} (${last[0]}::float8, ${last[1]}::bigint)`,
    sorted: [figure, sequence].map((key) => (ascending ? asc(key) : desc(key))),
  };
}
