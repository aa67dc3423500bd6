import { api } from '@water/core';
import { expect, test } from 'vitest';
import { useServer } from '../../../../test/support/server';
import { openSocket } from '../../../../test/support/socket';
import { columnOf } from '../holdings';
import { inventory } from '../inventory';
import { fields, sections, values } from './wording';

const market = useServer();

test('every section, column and code of the download has its words: add them to my-data/wording.ts', () => {
  const unworded = inventory.flatMap(({ table, holdings = [] }) =>
    holdings.flatMap(({ download }) => {
      if (!download || sections[download.section] === null) return [];
      if (!sections[download.section]) return [download.section];
      return download.columns.flatMap((name) => {
        if (!(name in fields)) return [name];
        const codes = columnOf(table, name).enumValues ?? [];
        return codes.filter((code) => !values[name]?.[code]).map((code) => `${name}: ${code}`);
      });
    }),
  );
  expect(unworded).toEqual([]);
});

test('the page is in my language, keeps my text as text, and like the JSON holds nobody else’s words', async () => {
  const [shop, customer] = [
    await market().shop(),
    await market().customer({ line: '<b>7 Hailey Lane' }),
  ];
  const { person } = customer;
  const { id, number } = await market().order(customer, shop, 'accepted');
  const socket = await openSocket(person);
  await socket.send('chat:send', { orderId: id, text: 'Ring twice' });
  await socket.close();
  await (await market().admin()).call(api.failOrder, { id, reason: 'Said by an admin' });

  const readPage = async () =>
    ((await person.call(api.downloadMyDataPage)) as string).replace(/>\s+</g, '><');
  const english = await readPage();
  expect(english).toContain('<dd>&lt;b&gt;7 Hailey Lane</dd>');
  expect(english).toContain(
    `<dt>Order</dt><dd>${number}</dd><dt>What you wrote</dt><dd>Ring twice</dd>`,
  );
  expect(english).toContain('<dt>Total</dt><dd>₹45</dd>');
  expect(english).not.toMatch(/[\da-f]{8}-[\da-f]{4}|Paise|undefined|null/);
  expect(english + (await person.call(api.downloadMyData))).not.toContain('Said by an admin');

  await person.call(api.updateMe, { language: 'hi' });
  expect(await readPage()).toContain('<dt>स्थिति</dt><dd>नहीं पहुँचा</dd>');
});
