import { api, supplierSorts } from '@water/core';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { planOf, statementsOn } from '../../../test/support/plans';
import { describeOnPostgres, useServer } from '../../../test/support/server';
import { rebuildSuppliers } from './rebuild';

const indexes = { distance: 'nearest', rating: 'best', price: 'can_price' };

describeOnPostgres('search among 5,000 suppliers', () => {
  const market = useServer();

  beforeAll(async () => {
    const { db, transact } = market().services;
    await db.execute(sql`
      insert into suppliers (name, lat, lon, service_radius_km, city_code, status, created_at)
      select 'Sharma ' || n, 28.45 + n / 71 * 0.005, 76.95 + n % 71 * 0.005, 1 + n % 6, 'DEL', 'approved', now()
      from generate_series(1, 5000) as n`);
    await transact(rebuildSuppliers);
    await db.execute(sql`analyze suppliers`);
  });

  test.each(supplierSorts)('by %s is one query on its index, or two after a typo', async (sort) => {
    const person = await market().person();
    const queriesFor = (q: string) =>
      statementsOn('suppliers', async () => {
        const { items } = await person.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, sort, q });
        expect(items).toHaveLength(20);
      });
    expect(await queriesFor('')).toHaveLength(1);
    expect(await queriesFor('sharna')).toHaveLength(2);
    const [query, ...others] = await queriesFor('sharma');
    expect(others).toEqual([]);

    const plan = await planOf(market().databaseUrl, query);
    expect(plan.map((step) => step['Index Name'])).toEqual(
      expect.arrayContaining([`suppliers_${indexes[sort]}_index`, 'suppliers_terms_index']),
    );
    const readWhole = plan.filter(
      (step) => step['Node Type'] === 'Seq Scan' && step['Relation Name'] === 'suppliers',
    );
    expect(readWhole.map((step) => step.Alias)).toEqual(['glance']);
  });
});
