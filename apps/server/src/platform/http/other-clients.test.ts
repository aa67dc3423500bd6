import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import { expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'an action with nothing to send may be labelled %s',
  async (type) => {
    const shop = await market().shop();
    const { id } = await market().order(await market().customer(), shop);
    const post = ({ url, tokens }: Person, body: string) =>
      fetch(`${url}/orders/${id}/accept`, {
        method: 'POST',
        headers: { authorization: `Bearer ${tokens.accessToken}`, 'content-type': type },
        body,
      });
    expect((await post(shop.owner, 'a=1')).status).toBe(type === 'application/json' ? 400 : 415);
    expect(await (await post(shop.owner, '')).json()).toMatchObject({ status: 'accepted' });
  },
);

test('null stands for an optional field that is left out', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person } = customer;
  const { id, deliveryCode: code = '' } = await market().order(customer, shop, 'out_for_delivery');
  const failing = await market().order(customer, shop, 'out_for_delivery');
  const socket = await openSocket(shop.driver);
  const ping = { orderId: id, lat: 28.63, lon: 77.21, at: new Date().toISOString(), sentAt: null };

  expect(await socket.send('driver:ping', ping)).toBeUndefined();
  expect(
    await socket.send('chat:send', { orderId: id, text: 'Here', clientId: null }),
  ).toBeUndefined();
  const entry = { id, code, entryId: randomUUID(), codeVersion: null };
  expect((await shop.driver.call(api.enterCode, entry)).status).toBe('delivered');
  expect((await person.call(api.reorder, { id, addressId: null })).items).toHaveLength(1);
  expect(
    await shop.owner.refusal(api.failOrder, {
      id: failing.id,
      reason: 'Flat tyre',
      goodsReturned: null,
    }),
  ).toMatchObject({ field: 'goodsReturned', message: expect.stringContaining('is needed') });
});

test('a day may be written the Indian way, or as a moment within it', async () => {
  const { owner } = await market().draftShop();
  for (const fssaiExpiresOn of [
    '31/03/2031',
    '३१-३-२०३१',
    '2031-03-31T00:00:00Z',
    '2031-03-31T00:00:00+05:30',
  ]) {
    expect((await owner.call(api.updateShop, { fssaiExpiresOn })).fssaiExpiresOn).toBe(
      '2031-03-31',
    );
  }
  for (const fssaiExpiresOn of [
    '31/02/2031',
    '2031-02-30T00:00:00Z',
    '9999-12-31T23:59:59Z',
    'soon',
  ]) {
    expect((await owner.refusal(api.updateShop, { fssaiExpiresOn })).field).toBe('fssaiExpiresOn');
  }
});
