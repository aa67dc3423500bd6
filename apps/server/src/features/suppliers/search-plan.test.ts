import { api, supplierSorts } from '@water/core';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { beforeAll, expect, test, vi } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { describeOnPostgres, useServer } from '../../../test/support/server';
import { rebuildSuppliers } from './rebuild';

const indexes = { distance: 'nearest', rating: 'best', price: 'area' };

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
    const spy = vi.spyOn(Client.prototype, 'query');
    const queriesFor = async (q: string) => {
      spy.mockClear();
      const { items } = await person.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, sort, q });
      expect(items).toHaveLength(20);
      const calls = spy.mock.calls as unknown as [{ text?: string }, unknown[]][];
      return calls.filter(([{ text }]) => text?.includes('from "suppliers"'));
    };
    expect(await queriesFor('')).toHaveLength(1);
    expect(await queriesFor('sharna')).toHaveLength(2);
    const [[{ text }, values], ...others] = await queriesFor('sharma');
    expect(others).toEqual([]);
    spy.mockRestore();

    const client = new Client(market().databaseUrl);
    await client.connect();
    const plan = JSON.stringify((await client.query(`explain ${text}`, values)).rows);
    await client.end();
    expect(plan).toContain(`suppliers_${indexes[sort]}_index`);
    expect(plan).toContain('suppliers_terms_index');
    expect(plan).not.toMatch(/Seq Scan on suppliers(?! glance)/);
  });
});
