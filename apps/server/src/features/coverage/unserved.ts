import { DAY, dayAfter, indianDay, type Point, SECOND } from '@water/core';
import { type Coverage, pointIn, squareAt, unservedRules } from '@water/core/admin';
import { desc, gt, gte, sql } from 'drizzle-orm';
import { expireRows } from '../../platform/database/expiry';
import type { Scope, Services } from '../../platform/services';
import type { Job } from '../../platform/sweep';
import { unservedSearches } from './tables';

type Count = typeof unservedSearches.$inferSelect;

/** Each server's counts since it last saved them: at most one for each square and day. */
const unsaved = new WeakMap<Services, Map<string, Count>>();

/** Counts in memory, so that a search waits for no write. */
export function noteUnservedSearch(services: Services, point: Point, now: Date): void {
  const square = squareAt(point);
  if (square === null) return;
  const counts = unsaved.get(services) ?? new Map<string, Count>();
  const day = indianDay(now);
  const key = `${day} ${square}`;
  counts.set(key, { day, square, searches: (counts.get(key)?.searches ?? 0) + 1 });
  unsaved.set(services, counts);
}

/** Its work is in memory and not in rows. A failure or a stop loses a few seconds' counts. */
const saveCounts: Job = {
  name: 'save searches that found nobody',
  every: 5 * SECOND,
  backlog: () => sql`null::timestamptz, 0`,
  async run(services) {
    const counts = [...(unsaved.get(services)?.values() ?? [])];
    unsaved.delete(services);
    if (counts.length === 0) return 0;
    // In one order, so that two processes cannot deadlock.
    await services.db.execute(sql`
      insert into ${unservedSearches}
      select * from json_populate_recordset(null::${unservedSearches}, ${JSON.stringify(counts)}::text::json)
      order by day, square
      on conflict (day, square) do update set searches = ${unservedSearches.searches} + excluded.searches`);
    // Not the number saved: the sweep would come straight back, and write once for each search.
    return 0;
  },
};

export const unservedJobs = [
  saveCounts,
  expireRows(
    'forget old searches that found nobody',
    unservedSearches.day,
    unservedRules.days * DAY,
  ),
];

export async function readUnserved({ db, now }: Scope): Promise<Coverage['unserved']> {
  const searches = sql`sum(${unservedSearches.searches})`.mapWith(Number);
  const rows = await db
    .select({ square: unservedSearches.square, searches })
    .from(unservedSearches)
    .where(gt(unservedSearches.day, dayAfter(indianDay(now), -unservedRules.days)))
    .groupBy(unservedSearches.square)
    .having(gte(searches, unservedRules.shownFrom))
    .orderBy(desc(searches), unservedSearches.square);
  return rows.map((row) => ({ ...row, ...pointIn(row.square, 0.5) }));
}
