import { api, dayAfter, MINUTE } from '@water/core';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { goTo, running, todayIn, withWindows } from '../../../test/support/schedules';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('100 schedules in a window give one alert, and one that fails holds up none', async () => {
  const shop = await market().shop({ ...withWindows, products: [{ inStock: 500 }] });
  const firstDay = dayAfter(await todayIn(market()), 2);
  const ids: string[] = [];
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      const customer = await market().customer();
      for (let count = 0; count < 5; count++) {
        const { id } = await running(market(), customer, shop, { firstDay });
        await shop.owner.call(api.setUsualDriver, { id, driverId: shop.driver.id });
        ids.push(id);
      }
    }),
  );
  const execute = (text: string) => market().services.db.execute(sql.raw(text));
  await execute(
    `alter table schedule_days add constraint sabotage check (schedule_id <> '${ids[3]}')`,
  );
  const quiet = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  await goTo(market(), firstDay, '06:00:01').finally(() => quiet.mockRestore());
  expect((await market().dump()).orders).toHaveLength(99);
  expect(market().logs.filter((line) => line.includes(`"rowId":"${ids[3]}"`))).not.toEqual([]);

  await execute('alter table schedule_days drop constraint sabotage');
  await market().advance(5 * MINUTE);
  const { orders, notifications } = await market().dump();
  expect(orders!.map((order) => order.schedule_id).sort()).toEqual(ids.sort());
  const alertsOf = ({ id }: { id: string }) =>
    notifications!
      .filter((row) => row.user_id === id && /^(order|window)_/.test(String(row.kind)))
      .map((row) => row.kind);
  expect(alertsOf(shop.owner)).toEqual(['window_orders_made']);
  expect(alertsOf(shop.driver)).toEqual(['order_assigned']);
}, 120_000);
