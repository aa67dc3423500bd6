import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { eraseAtOnce } from '../../../test/support/deletion';
import { planOf, statementsOn } from '../../../test/support/plans';
import { describeOnPostgres, useServer } from '../../../test/support/server';

describeOnPostgres('with statistics from an hour when no order was open', () => {
  const market = useServer();

  test('nobody’s request reads the open orders of the whole city', async () => {
    const [customer, shop] = [await market().customer(), await market().shop()];
    const admin = await market().admin();
    await market().services.db.execute(sql`
      insert into suppliers (name, lat, lon, service_radius_km, city_code, created_at)
        select n, 28.6, 77.2, 5, 'DEL', now() from generate_series(1, 200) as n;
      insert into users (phone, role, supplier_id, created_at)
        select '+91' || 6000000000 + sequence, 'driver', id, now() from suppliers;
      insert into orders (status, customer_id, supplier_id, driver_id, items, supplier_name, charged_floors,
          floor_rate_paise, base_paise, floor_charge_paise, platform_fee_paise, discount_paise, total_paise,
          payment_method, placed_at, closed_at)
        select 'delivered', id, supplier_id, id, '[]', '', 0, 0, 0, 0, 0, 0, 0, 'cash', now(), now()
        from generate_series(1, 100), users where supplier_id is not null;
      analyze`);

    const statements = await statementsOn('orders', async () => {
      await market().order(customer, shop, 'delivered');
      for (const person of [customer.person, shop.owner, shop.driver]) {
        await person.call(api.listOrders, { view: 'open' });
        await person.call(api.previewDeletion);
      }
      await shop.owner.call(api.listTeam);
      await shop.driver.call(api.leaveTeam);
      await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Licence withdrawn' });
      for (const person of [customer.person, shop.owner]) await eraseAtOnce(market(), person);
    });

    const used = new Set();
    for (const statement of statements) {
      for (const step of await planOf(market().databaseUrl, statement)) {
        const index = step['Index Name'] ?? '';
        if (!/^orders_(open|undelivered)/.test(index)) continue;
        used.add(index);
        expect(step['Index Cond'] ?? 'nothing', `${index} in ${statement.text}`).toMatch(/_id = /);
      }
    }
    expect(used.size).toBe(3);
  });
});
