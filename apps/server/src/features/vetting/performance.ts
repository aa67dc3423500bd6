import { after, DAY, trackRecordRules } from '@water/core';
import type { PerformanceSort } from '@water/core/admin';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { problems } from '../problems/tables';
import { suppliers } from '../suppliers/tables';
import { trackRecords } from '../track-record/tables';

function overStars(term: (count: SQL, stars: SQL) => SQL): SQL {
  const terms = ['1', '2', '3', '4', '5'].map((stars) =>
    term(sql`${suppliers.starCounts}[${sql.raw(stars)}]`, sql.raw(stars)),
  );
  return sql.join(terms, sql` + `);
}

/** What suppliers sort by, for a query that joins their track records. Null where there is no figure. */
export function performanceAt(now: Date): Record<PerformanceSort, SQL<number | null>> {
  const recent = and(
    eq(problems.supplierId, suppliers.id),
    gt(problems.reportedAt, after(now, -trackRecordRules.days * DAY)),
  );
  return {
    orders: sql`coalesce(${trackRecords.delivered}, 0)`,
    rating: sql`(${overStars((count, stars) => sql`${count} * ${stars}`)})::float8 / nullif(${overStars((count) => count)}, 0)`,
    completion: sql`${trackRecords.delivered}::float8 / nullif(${trackRecords.orders}, 0)`,
    problems: sql`(select count(*)::int from ${problems} where ${recent})`,
  };
}

/** Puts those with no figure last, whichever way the list runs. */
export function rankOf(figure: SQL, ascending: boolean): SQL<number> {
  return sql`coalesce(${figure}, ${sql.raw(ascending ? '1e9' : '-1')})::float8`;
}
