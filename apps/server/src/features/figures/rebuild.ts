import { INDIA_TIME_ZONE } from '@water/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { dailyFigures, tallies } from './tables';

const dayOf = (column: string): string => `(${column} at time zone '${INDIA_TIME_ZONE}')::date`;

const EVERY_FIGURE = `
  select ${dayOf('closed_at')}, sums.* from orders, lateral (values ('orders', 1), ('salesPaise', total_paise),
    ('feesPaise', platform_fee_paise), ('discountsPaise', discount_paise)) as sums where status = 'delivered'
  union all
  select ${dayOf('closed_at')}, 'undelivered:' || coalesce(close_cause, status), 1 from orders
  where closed_at is not null and status <> 'delivered'
  union all
  select ${dayOf('reported_at')}, 'problem:' || kind, 1 from problems
  union all
  select day, 'paidPaise', amount_paise from platform_payments
  union all
  select min(day), case row_number() over (partition by customer_id order by min(day))
    when 1 then 'newCustomers' else 'returningCustomers' end, 1
  from orders, lateral (select ${dayOf('closed_at')} as day) as closed
  where status = 'delivered' and customer_id is not null
  group by customer_id, date_trunc('week', day::timestamp)`;

/** For data loaded straight into the tables, with no server running: counts every figure anew. */
export async function rebuildFigures(db: Db): Promise<void> {
  await db.delete(tallies);
  await db.delete(dailyFigures);
  await db.execute(sql`insert into ${dailyFigures}
    select day, figure, sum(amount) from (${sql.raw(EVERY_FIGURE)}) as counted (day, figure, amount)
    group by day, figure`);
}
