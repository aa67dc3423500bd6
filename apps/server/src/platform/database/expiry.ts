import { after, MINUTE } from '@water/core';
import { lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Job } from '../sweep';

const BATCH = 1000;

/** A job that deletes a table's rows once the indexed moment in `column` is `keepFor` old. */
export function expireRows(name: string, column: PgColumn, keepFor = 0): Job {
  const { table } = column;
  return {
    name,
    every: MINUTE,
    async run({ db, clock }) {
      const old = lte(column, after(clock.now(), -keepFor));
      const { rows } = await db.execute(
        sql`delete from ${table} where ctid = any(array(
          select ctid from ${table} where ${old} limit ${BATCH} for update skip locked)) returning 1`,
      );
      return rows.length;
    },
  };
}
