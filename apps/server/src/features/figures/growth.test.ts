import { api, DAY, distanceKm } from '@water/core';
import { adminApi, pointIn, squareAt, performanceSorts } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE, NOIDA } from '../../../test/support/market';
import { atOnce } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { tradeAtRandom } from '../../../test/support/trade';
import { rebuildFigures } from './rebuild';

function recount(monday: string) {
  const start = sql`(${monday}::timestamp at time zone 'Asia/Kolkata')`;
  const inWeek = (at: string) =>
    sql`${sql.raw(at)} >= ${start} and ${sql.raw(at)} < ${start} + interval '168 hours'`;
  const hadOne = sql`customer_id in (select customer_id from orders where status = 'delivered' and closed_at < ${start})`;
  return sql`select ${monday}::text as monday, count(*)::int as orders,
      coalesce(sum(total_paise), 0)::int as "salesPaise", coalesce(sum(platform_fee_paise), 0)::int as "feesPaise",
      count(distinct customer_id) filter (where not ${hadOne})::int as "newCustomers",
      count(distinct customer_id) filter (where ${hadOne})::int as "returningCustomers",
      (select coalesce(json_object_agg(cause, n), '{}') from (select coalesce(close_cause, status) as cause,
        count(*) as n from orders where status <> 'delivered' and ${inWeek('closed_at')} group by 1) c) as undelivered,
      (select coalesce(json_object_agg(kind, n), '{}') from (select kind, count(*) as n
        from problems where ${inWeek('reported_at')} group by 1) k) as problems
    from orders where status = 'delivered' and ${inWeek('closed_at')}`;
}

describe.each(engines)('growth on %s', (engine) => {
  const market = useServer({ engine });

  test('each week’s figures equal a recount, before and after the sweep, and when rebuilt', async () => {
    await tradeAtRandom(market(), 45);
    const [admin, { db }] = [await market().admin(), market().services];
    const { weeks } = await admin.call(adminApi.getGrowth);
    for (const week of weeks)
      expect(week).toEqual((await db.execute(recount(week.monday))).rows[0]);
    for (const name of ['returningCustomers', 'undelivered', 'problems'])
      expect(
        weeks.some((week) => week[name] > 0 || Object.keys(week[name]).length > 0),
        name,
      ).toBe(true);
    await market().advance(0);
    expect(await admin.call(adminApi.getGrowth)).toEqual({ weeks });
    await rebuildFigures(db);
    expect(await admin.call(adminApi.getGrowth)).toEqual({ weeks });
  });

  test.each(performanceSorts)(
    'suppliers page in the order of their %s, either way',
    async (sort) => {
      const [admin, shop, customer] = [
        await market().admin(),
        await market().shop(),
        await market().customer(),
      ];
      await market().draftShop();
      const { id } = await market().order(customer, shop, 'delivered');
      await customer.person.call(api.rateOrder, { id, stars: 1 + performanceSorts.indexOf(sort) });
      await customer.person.call(api.reportProblem, { id, kind: 'other', text: 'Late' });
      await market().advance(0);
      const all = (await admin.call(adminApi.listSuppliers)).items;
      expect(all.find((row) => row.id === shop.id)).toMatchObject({
        delivered: 1,
        completionRate: 1,
        problems: 1,
      });
      const figureOf = (row) =>
        ({
          orders: row.delivered,
          rating: row.ratingAvg || null,
          completion: row.completionRate,
          problems: row.problems,
        })[sort];
      for (const ascending of [false, true]) {
        const seen = [];
        for (let cursor; cursor !== null;) {
          const page = await admin.call(adminApi.listSuppliers, {
            sort,
            ascending,
            cursor,
            limit: 2,
          });
          seen.push(...page.items.map(figureOf));
          cursor = page.nextCursor;
        }
        const known = all.map(figureOf).filter((figure) => figure !== null);
        known.sort((a, b) => (ascending ? a - b : b - a));
        expect(seen).toEqual([...known, ...Array(all.length - known.length).fill(null)]);
      }
    },
  );
});

describe.each(engines)('the map on %s', (engine) => {
  const market = useServer({ engine });
  async function coverage() {
    await market().advance(0);
    return (await market().admin()).call(adminApi.getCoverage);
  }

  test('counts the suppliers that reach each square, and follows a suspension', async () => {
    const areas = [
      { ...CONNAUGHT_PLACE, serviceRadiusKm: 5 },
      { lat: 28.7, lon: 77.15, serviceRadiusKm: 12 },
    ];
    const [shop] = await Promise.all(areas.map((area) => market().shop(area)));
    await market().draftShop();
    const within = (square: number, slackKm: number) =>
      areas.filter(
        (area) => distanceKm(area, pointIn(square, 0.5)) <= area.serviceRadiusKm + slackKm,
      ).length;
    const { reach } = await coverage();
    expect(
      reach.filter(
        (count, square) => count < within(square, -0.03) || count > within(square, 0.03),
      ),
    ).toEqual([]);
    expect(reach[squareAt(CONNAUGHT_PLACE)!]).toBe(2);
    await (
      await market().admin()
    ).call(adminApi.suspendSupplier, { id: shop.id, reason: 'Checks' });
    expect(Math.max(...(await coverage()).reach)).toBe(1);
  });

  test('shows a square from its fifth unfiltered search that found nobody, for 30 days', async () => {
    const customer = await market().person();
    const search = (times: number, query: object, by = customer) =>
      atOnce(times, () => by.call(api.searchSuppliers, { ...NOIDA, ...query }));
    await search(4, {});
    await search(5, {}, await market().admin());
    await search(5, { ...CONNAUGHT_PLACE, q: 'zzqxv' });
    await search(5, CONNAUGHT_PLACE);
    await search(5, { lat: 19.07, lon: 72.87 });
    expect((await coverage()).unserved).toEqual([]);
    await market().advance(DAY);
    await search(1, {});
    const { unserved } = await coverage();
    expect(unserved).toMatchObject([{ searches: 5 }]);
    expect(distanceKm(unserved[0], NOIDA)).toBeLessThan(0.71);
    await market().advance(31 * DAY);
    expect((await market().dump()).unserved_searches).toEqual([]);
  });
});
