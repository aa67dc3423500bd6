import { after, MINUTE, SECOND } from '@water/core';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database/database';
import { isOutage } from './database/errors';
import { prepared } from './database/prepared';
import type { Services, Tx } from './services';
import type { Job } from './sweep';
import { jobRetries } from './tables';

const FIRST_PAUSE = 10 * SECOND;
const LONGEST_PAUSE = 5 * MINUTE;
/** If the process that booked a row dies, another takes the row after this long. */
const BOOKING = 2 * MINUTE;

interface DueRows<Table extends PgTable> extends Pick<Job, 'name' | 'every'> {
  table: Table;
  /** Unique and not personal: it goes to the log. */
  id: PgColumn;
  /** When a row falls due, as a timestamp. Index it, or narrow the rows by an index in `where`. */
  dueAt: PgColumn | SQL;
  where?(now: SQL): SQL | undefined;
}

interface Taken<Row> {
  row: Row;
  rowId: string;
  /** Null where no retry is on record. */
  failures: number | null;
}

function retryOf(job: string, rowId: string | SQL): SQL | undefined {
  return and(eq(jobRetries.job, job), eq(jobRetries.rowId, rowId));
}

/** For a query of the job's table: whether the job's last try at the row failed. */
export function isFailing(job: string, id: PgColumn): SQL<boolean> {
  return sql`exists (select from ${jobRetries} where ${retryOf(job, sql`${id}::text`)} and ${jobRetries.failures} > 0)`;
}

/** For rows that fall due as an Indian day begins: the one in `day`, an indexed date. */
export function dueOnDay(day: PgColumn, only?: SQL): Pick<DueRows<PgTable>, 'dueAt' | 'where'> {
  const india = sql`interval '+05:30'`;
  return {
    dueAt: sql`(${day}::timestamp at time zone ${india})`,
    where: (now) => and(sql`${day} <= (${now} at time zone ${india})::date`, only),
  };
}

function isDue({ dueAt, where }: DueRows<PgTable>, now: SQL): SQL | undefined {
  return and(sql`${dueAt} <= ${now}`, where?.(now));
}

/** Locks the longest-due rows that nobody holds and no retry puts off. */
function taker<Table extends PgTable>(
  rows: DueRows<Table>,
  most: number,
): (tx: Tx) => Promise<Taken<Table['$inferSelect']>[]> {
  const { name, id, dueAt } = rows;
  const table: PgTable = rows.table;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const rowId = sql<string>`${id}::text`;
  const take = prepared((db) =>
    db
      .select({ row: table, rowId, failures: jobRetries.failures })
      .from(table)
      .leftJoin(jobRetries, retryOf(name, rowId))
      .where(and(isDue(rows, now), sql`(${jobRetries.retryAt} > ${now}) is not true`))
      .orderBy(dueAt)
      .limit(most)
      .for('no key update', { of: table, skipLocked: true }),
  );
  return (tx) => take(tx.db).execute({ now: tx.now.toISOString() });
}

function backlogOf(rows: DueRows<PgTable>): Job['backlog'] {
  const { name, table, id, dueAt } = rows;
  return (now) => sql`
    (select min(${dueAt}) from ${table} where ${isDue(rows, now)}),
    (select count(*)::int from ${jobRetries}
      where ${jobRetries.job} = ${name} and ${jobRetries.failures} > 0 and exists (
        select from ${table} where ${id} = ${jobRetries.rowId}::${sql.raw(id.getSQLType())} and ${isDue(rows, now)}))`;
}

async function forgetRetry(db: Db, job: string, rowId: string): Promise<void> {
  await db.delete(jobRetries).where(retryOf(job, rowId));
}

async function backOff(
  { db, clock, log }: Services,
  job: string,
  { rowId, failures: earlier }: Taken<unknown>,
  err: unknown,
): Promise<void> {
  const failures = (earlier ?? 0) + 1;
  log.error({ err, job, rowId, failures }, 'timed work failed for a row, and will be tried again');
  const pause = Math.min(FIRST_PAUSE * 2 ** (failures - 1), LONGEST_PAUSE);
  const retry = { failures, retryAt: after(clock.now(), pause) };
  await db
    .insert(jobRetries)
    .values({ job, rowId, ...retry })
    .onConflictDoUpdate({ target: [jobRetries.job, jobRetries.rowId], set: retry });
}

/**
 * A job that gives `work` each due row, locked, in a transaction of its own. `work` must leave the row
 * no longer due. A row that fails is logged by its id and put off, and holds up no other.
 */
export function eachDueRow<Table extends PgTable>(
  rows: DueRows<Table> & { work(tx: Tx, row: Table['$inferSelect']): Promise<unknown> },
): Job {
  const { name, every, work } = rows;
  const take = taker(rows, 1);
  return {
    name,
    every,
    backlog: backlogOf(rows),
    async run(services) {
      let taken: Taken<Table['$inferSelect']> | undefined;
      try {
        await services.transact(async (tx) => {
          [taken] = await take(tx);
          if (!taken) return;
          await work(tx, taken.row);
          if (taken.failures !== null) await forgetRetry(tx.db, name, taken.rowId);
        });
      } catch (error) {
        if (!taken || isOutage(error)) throw error;
        await backOff(services, name, taken, error);
      }
      return taken ? 1 : 0;
    },
  };
}

/** False if another process booked the row after this one's query began. */
async function book(tx: Tx, job: string, rowId: string): Promise<boolean> {
  const retryAt = after(tx.now, BOOKING);
  const booked = await tx.db
    .insert(jobRetries)
    .values({ job, rowId, failures: 0, retryAt })
    .onConflictDoUpdate({
      target: [jobRetries.job, jobRetries.rowId],
      set: { retryAt },
      setWhere: lte(jobRetries.retryAt, tx.now),
    })
    .returning({ rowId: jobRetries.rowId });
  return booked.length > 0;
}

/**
 * Like `eachDueRow`, for work that calls a gateway or must take its locks in an order of its own. The
 * row is booked for this process, not locked, so it may change meanwhile.
 */
export function eachDueRowUnlocked<Table extends PgTable>(
  rows: DueRows<Table> & {
    atOnce?: number;
    work(services: Services, row: Table['$inferSelect']): Promise<unknown>;
  },
): Job {
  const { name, every, work, atOnce = 1 } = rows;
  const take = taker(rows, atOnce);
  return {
    name,
    every,
    backlog: backlogOf(rows),
    async run(services) {
      const booked = await services.transact(async (tx) => {
        const ours = [];
        for (const taken of await take(tx)) if (await book(tx, name, taken.rowId)) ours.push(taken);
        return ours;
      });
      await Promise.all(
        booked.map((taken) =>
          work(services, taken.row).then(
            () => forgetRetry(services.db, name, taken.rowId),
            (error: unknown) => backOff(services, name, taken, error),
          ),
        ),
      );
      return booked.length;
    },
  };
}
