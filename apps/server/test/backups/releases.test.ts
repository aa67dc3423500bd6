import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { api, hasOpenClaim, refundStatuses } from '@water/core';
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
const withoutRetired = (row: Row) =>
  Object.fromEntries(Object.entries(row).filter(([column]) => !RETIRED.includes(column)));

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
          expect.arrayContaining(rows.map((row) => expect.objectContaining(withoutRetired(row)))),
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
});
