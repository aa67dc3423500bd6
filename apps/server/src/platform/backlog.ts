import type { Backlog } from '@water/core';
import { sql } from 'drizzle-orm';
import type { Services } from './services';

/** How far behind each job is. It is read from the rows themselves, so every process says the same. */
export async function readBacklogs({ db, clock, jobs }: Services): Promise<Backlog[]> {
  const now = sql`${clock.now().toISOString()}::timestamptz`;
  const ofEachJob = jobs.map(({ name, backlog }) => sql`(${name}::text, ${backlog(now)})`);
  const { rows } = await db.execute<Backlog>(sql`
    select job, coalesce(floor(extract(epoch from ${now} - due_since)), 0)::int as "lagSeconds",
      failing as "failingRows"
    from (values ${sql.join(ofEachJob, sql`, `)}) as backlogs (job, due_since, failing)`);
  return rows;
}
