import { MINUTE, SECOND } from '@water/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Job } from '../sweep';

const BATCH = 1000;

/**
 * A job that deletes a table's rows once the indexed moment in `column` is `keepFor` old.
 * Held rows are passed over.
 */
export function expireRows(name: string, column: PgColumn, keepFor = 0): Job {
  const { table } = column;
  const kept = sql`make_interval(secs => ${keepFor / SECOND})`;
  const isOld = (now: SQL): SQL => sql`${column} <= ${now} - ${kept}`;
  return {
    name,
    every: MINUTE,
    backlog: (now) => sql`(select min(${column}) + ${kept} from ${table} where ${isOld(now)}), 0`,
    async run({ db, clock }) {
      const old = isOld(sql`${clock.now().toISOString()}::timestamptz`);
      const { rows } = await db.execute(
        sql`delete from ${table} where ctid = any(array(
          select ctid from ${table} where ${old} limit ${BATCH} for update skip locked)) returning 1`,
      );
      return rows.length;
    },
  };
}
