import { randomUUID } from 'node:crypto';
import { api, dayAfter } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { atOnce, newCoupon, tally } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { tradeAtRandom } from '../../../test/support/trade';

describe.each(engines)('the books on %s', (engine) => {
  const market = useServer({ engine });

  test('after random trade, the owner, the admin, the CSV and a recount agree', async () => {
    const shops = await tradeAtRandom(market(), 45);
    const admin = await market().admin();
    const today = (await shops[0].owner.call(api.getBalance)).day;
    const period = { from: dayAfter(today, -15), to: today };
    const byOwed = { ...period, sort: 'outstanding', limit: 2 } as const;
    const first = await admin.call(adminApi.listStatements, byOwed);
    const second = await admin.call(adminApi.listStatements, {
      ...byOwed,
      cursor: first.nextCursor!,
    });
    const statements = [...first.items, ...second.items];
    const owed = statements.map((row) => row.outstandingPaise);
    expect(owed).toEqual(owed.toSorted((a, b) => b - a));
    expect(new Set(owed).size).toBe(shops.length);
    const csv = Papa.parse(await admin.call(adminApi.downloadStatements, period), { header: true });

    for (const { id, owner } of shops) {
      const since = (
        start,
      ) => sql`(select json_build_object('orders', count(*), 'salesPaise', coalesce(sum(total_paise), 0))
        from sold where day >= ${start})`;
      const { rows } = await market().services.db.execute(sql`
        with sold as (select *, (closed_at at time zone 'Asia/Kolkata')::date as day from orders
            where supplier_id = ${id} and status = 'delivered'),
          paid as (select * from platform_payments where supplier_id = ${id})
        select ((select coalesce(sum(platform_fee_paise - discount_paise), 0) from sold)
            - (select coalesce(sum(amount_paise), 0) from paid))::int as "owedPaise",
          (select coalesce(sum(amount_paise), 0)::int from paid where day >= ${period.from}) as "paidPaise",
          ${since(today)} as today, ${since(period.from)} as period,
          ${since(sql`date_trunc('week', ${today}::date)`)} as week,
          ${since(sql`date_trunc('month', ${today}::date)`)} as month`);
      const { paidPaise, period: sold, ...balance } = rows[0];
      expect(await owner.call(api.getBalance)).toMatchObject(balance);
      const statement = await owner.call(api.getShopStatement, period);
      expect(statement).toMatchObject({ ...sold, paidPaise, outstandingPaise: balance.owedPaise });
      expect(statements).toContainEqual(statement);
      expect(csv.data.find((row) => row['Supplier id'] === id)).toMatchObject({
        'Sales (₹)': String(sold.salesPaise / 100),
        'Paid (₹)': String(paidPaise / 100),
        'Outstanding now (₹)': String(balance.owedPaise / 100),
      });
    }
    for (const [name, total] of Object.entries(
      await admin.call(adminApi.getStatementTotals, period),
    ))
      expect(
        statements.reduce((sum, row) => sum + row[name], 0),
        name,
      ).toBe(total);
  });

  test('a payment and its reversal each count once, however often they are sent', async () => {
    const [admin, { id, owner }] = [await market().admin(), await market().shop()];
    const payment = { id, amountPaise: 70_00, reference: 'UTR 77', entryId: randomUUID() };
    const [{ id: paymentId }] = await atOnce(3, () =>
      admin.call(adminApi.recordPlatformPayment, payment),
    );
    expect((await owner.call(api.getBalance)).owedPaise).toBe(-70_00);
    const edited = await admin.refusal(adminApi.recordPlatformPayment, {
      ...payment,
      amountPaise: 7_00,
    });
    expect(edited).toMatchObject({
      code: 'retry_key_reused',
      message: expect.stringContaining('₹70'),
    });

    const undo = { id, paymentId, reference: 'Bounced' };
    const [reversal] = await atOnce(3, () => admin.call(adminApi.reversePlatformPayment, undo));
    const again = await admin.refusal(adminApi.reversePlatformPayment, {
      ...undo,
      paymentId: reversal.id,
    });
    expect(again.code).toBe('invalid_state');
    expect((await owner.call(api.getBalance)).owedPaise).toBe(0);
    expect((await owner.call(api.listShopPayments)).items).toMatchObject([
      { amountPaise: -70_00, reverses: paymentId, reversed: false },
      { amountPaise: 70_00, reverses: null, reversed: true },
    ]);
    expect((await owner.call(api.listNotifications)).items.map(({ kind }) => kind)).toEqual([
      'platform_payment_reversed',
      'platform_payment_received',
      'supplier_approved',
    ]);
    await expect(
      market().services.db.execute(sql`delete from platform_payments`),
    ).rejects.toThrow();
  });

  test('a coupon’s limit in all holds under concurrent orders, and it shows its cost', async () => {
    const [admin, shop] = [await market().admin(), await market().shop()];
    const code = await newCoupon(market(), { totalLimit: 4, isPublic: true });
    const withCoupon = { couponCode: code };
    await market().order(await market().customer(), shop, 'delivered', withCoupon);
    const customers = await atOnce(10, () => market().customer());
    const requests = await atOnce(10, (at) =>
      market().orderRequest(customers[at], shop, withCoupon),
    );
    const attempts = await atOnce(10, (at) =>
      customers[at].person.attempt(api.placeOrder, requests[at]),
    );
    expect(tally(attempts)).toEqual({ ok: 3, coupon_limit_reached: 7 });
    expect(await admin.call(adminApi.getCoupon, { code })).toMatchObject({
      uses: 4,
      costPaise: 10_00,
    });

    const late = attempts.findIndex(({ ok }) => !ok);
    const { person } = customers[late];
    expect((await person.refusal(api.quoteOrder, requests[late])).cause).toBe('coupon_used_up');
    expect((await person.call(api.listOffers)).items).toEqual([]);
    const [{ id }] = (await shop.owner.call(api.listOrders)).items;
    await shop.owner.call(api.rejectOrder, { id, reason: 'No van' });
    expect((await person.call(api.listOffers)).items).toHaveLength(1);
    expect((await person.call(api.placeOrder, requests[late])).discountPaise).toBe(10_00);
    expect(
      (await admin.call(adminApi.updateCoupon, { code, totalLimit: null })).totalLimit,
    ).toBeNull();
  });
});
