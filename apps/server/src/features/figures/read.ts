import type { Period } from '@water/core';
import { between, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { dailyFigures, type Figure, type Figures, tallies } from './tables';

/** A period's figures for each week, by its Monday. One query reads both tables, so it is exact. */
export async function readWeeks(db: Db, { from, to }: Period): Promise<Map<string, Figures>> {
  const rows = await db
    .select({
      week: sql<string>`date_trunc('week', day::timestamp)::date::text`,
      figure: sql<Figure>`figure`,
      amount: sql`sum(amount)`.mapWith(Number),
    })
    .from(
      sql`(select day, figure, amount from ${dailyFigures} where ${between(dailyFigures.day, from, to)}
        union all select day, key, value::bigint from ${tallies}, jsonb_each_text(amounts)
        where ${between(tallies.day, from, to)}) as every_figure`,
    )
    .groupBy(sql`1, 2`);
  const weeks = new Map<string, Figures>();
  for (const { week, figure, amount } of rows)
    weeks.set(week, { ...weeks.get(week), [figure]: amount });
  return weeks;
}
