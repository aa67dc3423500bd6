import { adminApi } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { planOf, statementsOn } from '../../../test/support/plans';
import { describeOnPostgres, useServer } from '../../../test/support/server';

describeOnPostgres('with thousands waiting', () => {
  const market = useServer();

  beforeAll(async () => {
    await market().services.db.execute(sql`
      insert into suppliers (name, lat, lon, service_radius_km, city_code, status, created_at, checks)
      select 'Shop ' || n, 28.6, 77.2, 3, 'DEL', 'approved', now(),
        jsonb_build_object('licence', (2020 + n % 4) || '-01-01T00:00:00.000Z')
      from generate_series(1, 3000) as n;
      insert into users (phone, created_at, suspended_at, suspension_reason)
      select '+918' || 100000000 + n, now(), now(), 'Pranks' from generate_series(1, 3000) as n;
      insert into join_requests (user_id, business_name, address_line, asked_at)
      select id, 'Shop', 'Saket', now() from users;
      insert into rating_patterns (supplier_id, noticed_at) select id, now() from suppliers;
      analyze`);
  });

  test.each([
    ['listLicenceChecks', 'suppliers'],
    ['listSuspendedCustomers', 'users'],
    ['listJoinRequests', 'join_requests'],
    ['listPatterns', 'rating_patterns'],
  ] as const)('%s reads each page in order from an index', async (name, table) => {
    const admin = await market().admin();
    const seen = new Set<string>();
    const statements = await statementsOn(table, async () => {
      const first = await admin.call(adminApi[name]);
      const second = await admin.call(adminApi[name], { cursor: first.nextCursor! });
      for (const { id } of [...first.items, ...second.items]) seen.add(id);
    });
    expect(seen.size).toBe(40);
    const pages = statements.filter(({ text }) => text.includes('order by'));
    expect(pages).toHaveLength(2);
    for (const page of pages) {
      const steps = (await planOf(market().databaseUrl, page)).map((step) => step['Node Type']);
      expect(steps.filter((step) => /Seq Scan|Sort/.test(step))).toEqual([]);
    }
  });
});
