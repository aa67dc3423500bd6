import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, test } from 'vitest';
import { useServer } from '../../../../test/support/server';
import { inventory } from '.';

const market = useServer();

const named = (pick: (classed: (typeof inventory)[number]) => string[]) =>
  inventory.flatMap((classed) =>
    pick(classed).map((column) => `${getTableName(classed.table)}.${toSnakeCase(column)}`),
  );

async function ask(query: ReturnType<typeof sql>) {
  const { rows } = await market().services.db.execute<{ name: string }>(query);
  return rows.map(({ name }) => name).sort();
}

test('every column in the database is classed, once: add new ones to erasure/inventory', async () => {
  const columns = await ask(sql`select table_name || '.' || column_name as name
    from information_schema.columns where table_schema = 'public'`);
  const classed = named(({ plain, personal = [], kept = [] }) => [...plain, ...personal, ...kept]);
  expect(classed.sort()).toEqual(columns);
});

test('every personal column is erased by a holding', () => {
  const unerased = named(({ personal = [], holdings = [] }) =>
    personal.filter(
      (name) => !holdings.some(({ erase }) => erase === 'rows' || erase.includes(name)),
    ),
  );
  // The request's own link goes as it is completed, which the marker test sees.
  expect(unerased).toEqual(['deletion_requests.user_id']);
});

test('every link to a user is personal, and leads an index so that erasure scans no table', async () => {
  const links = sql`select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass`;
  const all = await ask(links);
  expect(all).toContain('orders.customer_id');
  expect(named(({ personal = [] }) => personal)).toEqual(expect.arrayContaining(all));
  expect(
    await ask(
      sql`${links} and exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum)`,
    ),
  ).toEqual(all);
});

test('every column of free text has a mentionsIndex, so that erasure reads no table for a number', async () => {
  const indexed = await ask(sql`select tablename || '.' ||
    substring(indexdef from 'numbers_in\\(+(\\w+)') as name
    from pg_indexes where indexname like '%mentions_index'`);
  const declared = named(({ freeText = [] }) => freeText.map(({ column }) => column));
  // The settings are one row.
  expect(declared.filter((name) => !name.startsWith('settings.')).sort()).toEqual(indexed);
});
