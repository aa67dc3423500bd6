import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { api, hasOpenClaim, refundStatuses, indianDay } from '@water/core';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { dumpDatabase } from '../../src/modes/standin-routes';
import { openPostgres } from '../../src/platform/database/postgres';
import { createLog } from '../../src/platform/log';
import { signIn } from '../support/client';
import { describeOnPostgres, emptyDatabase, TestServer } from '../support/server';

type Row = Record<string, unknown>;

const folder = new URL('releases/', import.meta.url);

/** Notes that a running server kept for itself, in columns that have since been dropped. */
const RETIRED = ['retry_at', 'unlogged_user_id'];
/** Derived values whose rule has changed. */
const RECOUNTED = ['suppliers.rating_score', 'track_records.due_at'];
const lasting = (table: string, row: Row) =>
  Object.fromEntries(
    Object.entries(row).filter(
      ([column]) => !RETIRED.includes(column) && !RECOUNTED.includes(`${table}.${column}`),
    ),
  );

describeOnPostgres('a database saved by a release', () => {
  test.each(readdirSync(folder))(
    '%s keeps every value through the migrations, and its open order can be delivered',
    async (file) => {
      const saved = readFileSync(new URL(file, folder), 'utf8');
      const {
        orderId: id,
        code,
        customerPhone,
        driverPhone,
      } = JSON.parse(/^-- (.*)/.exec(saved)![1]);
      const databaseUrl = await emptyDatabase();
      const database = openPostgres(databaseUrl, createLog('silent'));
      await database.db.execute(sql.raw(`${saved} reset all;`));
      const before = await dumpDatabase(database.db);
      await database.migrate();
      const after = await dumpDatabase(database.db);
      await database.close();
      for (const [table, rows] of Object.entries(before)) {
        expect(after[table], table).toEqual(
          expect.arrayContaining(rows.map((row) => expect.objectContaining(lasting(table, row)))),
        );
      }

      const count = (rows: Row[], fits: (row: Row) => boolean) => rows.filter(fits).length;
      const entries = (kind: string) => count(after.money_entries, (row) => row.kind === kind);
      const paidBy = (method: string) =>
        count(
          after.orders,
          (row) => row.payment_method === method && row.payment_status === 'paid',
        );
      const expected = {
        cash_taken: paidBy('cash'),
        upi_received: paidBy('upi'),
        refund_sent: count(after.refunds, ({ status }) => /sent|received/.test(String(status))),
      };
      for (const [kind, number] of Object.entries(expected)) {
        expect(number, kind).toBeGreaterThan(0);
        expect(entries(kind), kind).toBe(number);
      }
      expect(after.invoices).toHaveLength(count(after.orders, (row) => row.status === 'delivered'));

      const delivered = after.orders.filter((row) => row.status === 'delivered');
      const sum = (rows: Row[], column: string) =>
        rows.reduce((all, row) => all + Number(row[column]), 0);
      const counted = (name: string) =>
        sum(
          after.daily_figures.filter(({ figure }) => figure === name),
          'amount',
        );
      expect(sum(after.balances, 'owed_paise')).toBe(
        sum(delivered, 'platform_fee_paise') - sum(delivered, 'discount_paise'),
      );
      expect(counted('salesPaise')).toBe(sum(delivered, 'total_paise'));
      expect(counted('newCustomers')).toBe(
        new Set(delivered.flatMap((row) => row.customer_id ?? [])).size,
      );

      for (const { id: supplierId, raters } of after.suppliers) {
        const kept = after.ratings.filter(
          (row) => row.supplier_id === supplierId && row.moderation !== 'void',
        );
        expect(raters).toBe(new Set(kept.map((row) => row.customer_id)).size);
      }

      const market = await TestServer.start({ databaseUrl });
      onTestFinished(() => market.close());
      // By now the saved accounts may have long been unused.
      const enter = (phone: string) =>
        signIn(market.url, phone, {
          name: String(after.users.find((user) => user.phone === phone)?.name),
        });
      const [customer, driver] = [await enter(customerPhone), await enter(driverPhone)];
      expect((await customer.call(api.getOrder, { id })).deliveryCode).toBe(code);
      expect((await driver.call(api.enterCode, { id, code, entryId: randomUUID() })).status).toBe(
        'delivered',
      );
      const { items } = await customer.call(api.listOrders, { limit: 100 });
      expect(new Set(items.flatMap(({ refund }) => refund?.status ?? []))).toEqual(
        new Set(refundStatuses),
      );
      expect(items.filter(hasOpenClaim)).toHaveLength(1);
    },
  );

  test('takes the badge from a stored lab report that fails or is old, and from no other', async () => {
    const saved = readFileSync(new URL('0.1.0.sql', folder), 'utf8');
    const databaseUrl = await emptyDatabase();
    const database = openPostgres(databaseUrl, createLog('silent'));
    await database.db.execute(sql.raw(`${saved} reset all;`));
    const good = { lab: 'Lab', testedOn: indianDay(new Date()), tds: 500, ph: 6 };
    const faults = {
      good: {},
      salty: { tds: 900 },
      sour: { ph: 5.2 },
      old: { testedOn: '2023-08-31' },
    };
    for (const [name, fault] of Object.entries(faults))
      await database.db.execute(sql`
        insert into suppliers (name, lat, lon, service_radius_km, city_code, status, created_at, checks, lab_report)
        values (${name}, 28.6, 77.2, 3, 'DEL', 'approved', now(), '{"lab_report": "2026-01-01T00:00:00.000Z"}',
          ${JSON.stringify({ ...good, ...fault })})`);
    await database.migrate();
    await database.close();

    const market = await TestServer.start({ databaseUrl });
    onTestFinished(() => market.close());
    await market.advance(1);
    const badged = (await market.dump()).suppliers.filter(
      ({ name, checks }) => String(name) in faults && 'lab_report' in (checks as object),
    );
    expect(badged.map(({ name }) => name)).toEqual(['good']);
  });
});
