import { after, DAY, field, MINUTE } from '@water/core';
import { type adminApi, type Finding, patternRules } from '@water/core/admin';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { eachDueRow } from '../../platform/due-rows';
import type { Answer, Call } from '../../platform/http/route';
import type { Scope, Tx } from '../../platform/services';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { ratingOf } from '../suppliers/trust';
import { ratingPatterns, ratings } from './tables';

type Tally = Omit<Finding, 'signs'>;
type Patterns = typeof adminApi.listPatterns;

/** A busy supplier is counted once in this long, however many ratings come. */
const GATHERING = 10 * MINUTE;
const METRES_A_DEGREE = 111_200;

/** Call when a rating changes, or an order with a coupon is delivered. */
export async function queuePatternCheck({ db, now }: Scope, supplierIds: string[]): Promise<void> {
  await db
    .insert(ratingPatterns)
    .values(supplierIds.map((supplierId) => ({ supplierId, dueAt: after(now, GATHERING) })))
    .onConflictDoUpdate({
      target: ratingPatterns.supplierId,
      set: { dueAt: sql`least(${ratingPatterns.dueAt}, excluded.due_at)` },
    });
}

const metresFromShop = sql`${METRES_A_DEGREE} * sqrt(
  ((${orders.addressSnapshot} ->> 'lat')::float8 - ${suppliers.lat}) ^ 2
  + (((${orders.addressSnapshot} ->> 'lon')::float8 - ${suppliers.lon}) * cosd(${suppliers.lat})) ^ 2)`;
const hasTokenPrice = sql`jsonb_path_exists(${orders.items},
  ${`$[*] ? (@.unitPricePaise < ${patternRules.tokenPricePaise})`}::jsonpath)`;

/** Erased customers cannot be told apart, and count as one. */
async function tally({ db, now }: Scope, supplierId: string): Promise<Tally[]> {
  const { rows } = await db.execute<Tally>(sql`
    select basis, sum(orders)::int as orders, count(*)::int as customers,
      (sum(orders) filter (where place <= 2))::int as "fromTwoCustomers",
      sum(at_shop)::int as "atShop", sum(at_token_price)::int as "atTokenPrice"
    from (
      select basis, count(*) as orders,
        row_number() over (partition by basis order by count(*) desc) as place,
        count(*) filter (where ${metresFromShop} <= ${patternRules.atShopMetres}) as at_shop,
        count(*) filter (where ${hasTokenPrice}) as at_token_price
      from ${orders} join ${suppliers} on ${suppliers.id} = ${orders.supplierId}
        left join ${ratings} on ${ratings.orderId} = ${orders.id} and ${ratings.moderation} <> 'void',
        lateral (values ('ratings', ${ratings.id} is not null), ('coupons', ${orders.couponCode} is not null))
          as bases (basis, applies)
      where ${orders.supplierId} = ${supplierId} and applies and ${orders.invoiceNumber} is not null
        and ${orders.closedAt} > ${after(now, -patternRules.days * DAY).toISOString()}
      group by basis, ${orders.customerId}) as by_customer
    group by basis order by basis desc`);
  return rows;
}

function signsIn(counts: Tally): Finding['signs'] {
  const { signs } = patternRules;
  return (Object.keys(signs) as Finding['signs']).filter(
    (sign) => counts[sign] >= Math.max(signs[sign].orders, signs[sign].share * counts.orders),
  );
}

async function checkPattern(tx: Tx, row: typeof ratingPatterns.$inferSelect): Promise<void> {
  const findings = (await tally(tx, row.supplierId))
    .map((counts) => ({ ...counts, signs: signsIn(counts) }))
    .filter(({ signs }) => signs.length > 0);
  // One that stands out is counted daily, so that it leaves the list as its orders age.
  const times =
    findings.length > 0
      ? { noticedAt: row.noticedAt ?? tx.now, dueAt: after(tx.now, DAY) }
      : { noticedAt: null, dueAt: null };
  await tx.db
    .update(ratingPatterns)
    .set({ findings, ...times })
    .where(eq(ratingPatterns.supplierId, row.supplierId));
}

export const patternJob = eachDueRow({
  name: 'look for rating patterns',
  every: MINUTE,
  table: ratingPatterns,
  id: ratingPatterns.supplierId,
  dueAt: ratingPatterns.dueAt,
  work: checkPattern,
});

const cursorKey = z.tuple([field.instantInput, field.id]);

export async function listPatterns({ db, query }: Call<Patterns>): Promise<Answer<Patterns>> {
  const last = readCursor(query.cursor, cursorKey);
  const { supplierId: id, findings, noticedAt } = ratingPatterns;
  const rows = await db
    .select({ id, findings, noticedAt, name: suppliers.name, starCounts: suppliers.starCounts })
    .from(ratingPatterns)
    .innerJoin(suppliers, eq(suppliers.id, id))
    .where(
      and(
        isNotNull(noticedAt),
        last && sql`(${noticedAt}, ${id}) < (${last[0]}::timestamptz, ${last[1]}::uuid)`,
      ),
    )
    .orderBy(desc(noticedAt), desc(id))
    .limit(query.limit + 1);
  const items = rows.map((row) => ({
    ...row,
    ...ratingOf(row.starCounts),
    noticedAt: row.noticedAt as Date,
  }));
  return toPage(items, query.limit, (row) => [row.noticedAt, row.id]);
}
