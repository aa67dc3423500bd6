import { api, DAY, indianDay, MINUTE, startOfIndianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';
import { engines, useServer } from '../../../test/support/server';

describe.each(engines)('statements on %s', (engine) => {
  const market = useServer({ engine });

  test("a statement is the sum of its invoices, cut at India's midnight, and its CSV is safe in Excel", async () => {
    const name = '=1+1\nशीतल "जल", दिल्ली';
    const [admin, shop, customer] = [
      await market().admin(),
      await market().shop({ name }),
      await market().customer({ floor: 3 }),
    ];
    const now = await market().advance(0);
    const day = indianDay(new Date(+now + DAY));
    await market().advance(+startOfIndianDay(day) + DAY - 5 * MINUTE - +now);
    const validity = {
      validFrom: now.toISOString(),
      validTo: new Date(+now + 9 * DAY).toISOString(),
    };
    await admin.call(adminApi.createCoupon, {
      code: 'BIG',
      kind: 'flat',
      value: 30_50,
      maxDiscountPaise: 30_50,
      perUserLimit: 9,
      ...validity,
    });
    const delivered = [
      await market().order(customer, shop, 'delivered'),
      await market().order(customer, shop, 'delivered', { couponCode: 'BIG' }),
    ];
    await shop.owner.call(api.rejectOrder, {
      id: (await market().order(customer, shop)).id,
      reason: 'No van',
    });
    await market().advance(6 * MINUTE);
    await market().order(customer, shop, 'delivered');

    const period = { from: day, to: day };
    const { items } = await admin.call(adminApi.listStatements, period);
    expect(items).toEqual([
      {
        id: shop.id,
        supplierName: name,
        orders: 2,
        salesPaise: 99_50,
        feesPaise: 10_00,
        discountsPaise: 30_50,
        owedPaise: -20_50,
        paidPaise: 0,
        outstandingPaise: -15_50,
      },
    ]);
    const first = await admin.call(adminApi.listStatementInvoices, {
      id: shop.id,
      ...period,
      limit: 1,
    });
    const second = await admin.call(adminApi.listStatementInvoices, {
      id: shop.id,
      ...period,
      cursor: first.nextCursor!,
    });
    expect([...first.items, ...second.items]).toMatchObject(
      delivered.map(({ invoiceNumber, totalPaise }) => ({ invoiceNumber, salesPaise: totalPaise })),
    );

    const bytes = Buffer.from(
      await (await admin.fetch(adminApi.downloadStatements, period)).arrayBuffer(),
    );
    expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
    expect(Papa.parse(bytes.toString()).data[1]).toEqual([
      `'${name}`,
      shop.id,
      day,
      day,
      '2',
      '99.5',
      '10',
      '30.5',
      '-20.5',
      '0',
      '-15.5',
    ]);
    expect(
      Papa.parse(await admin.call(adminApi.downloadStatementInvoices, { id: shop.id, ...period }))
        .data,
    ).toHaveLength(3);
    expect(
      await admin.refusal(adminApi.listStatements, { from: day, to: '2020-01-01' }),
    ).toMatchObject({ field: 'to' });
  });

  test('a download holds each seller once, across pages that have none', async () => {
    const day = '2020-02-02';
    await market().services.db.execute(sql`delete from balances`);
    await market().services.db.execute(sql`
      with joined as (
        insert into suppliers (name, lat, lon, service_radius_km, city_code, created_at)
        select n, 28.6, 77.2, 5, 'DEL', now() from generate_series(1, 900) as n returning id, name::int as n)
      insert into daily_sales select id, ${day}::date, 1, 4500, 500, 0 from joined where n not between 100 and 550`);
    const admin = await market().admin();
    const file = await admin.call(adminApi.downloadStatements, { from: day, to: day });
    const sellers = Array.from({ length: 900 }, (_, at) => at + 1).filter(
      (n) => n < 100 || n > 550,
    );
    expect(Papa.parse(file).data.map(([name]) => name)).toEqual([
      'Supplier',
      ...sellers.map(String),
    ]);
  });

  test('a download that cannot start is refused like any request, not saved as a file', async () => {
    const admin = await market().admin();
    const logged = vi.spyOn(console, 'error').mockReturnValue();
    await market().services.db.execute(sql`drop table daily_sales`);
    const reply = await admin.fetch(adminApi.downloadStatements, {
      from: '2020-01-01',
      to: '2020-01-02',
    });
    expect([reply.status, reply.headers.get('content-disposition')]).toEqual([500, null]);
    expect(await reply.json()).toMatchObject({ code: 'internal' });
    logged.mockRestore();
  });
});
