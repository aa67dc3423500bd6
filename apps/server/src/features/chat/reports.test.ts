import { api, DAY } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { problemAt } from '../../../test/support/problems';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

test('an admin reads a chat only once it is reported, and each reading is audited', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const admin = await market().admin();
  const { id } = await market().order(customer, shop, 'out_for_delivery');
  const socket = await openSocket(customer.person);
  for (const text of ['First', 'Second']) await socket.send('chat:send', { orderId: id, text });
  await socket.close();
  const saysOpen = async () => (await customer.person.call(api.listMessages, { id })).openToAdmins;
  const queued = async () => (await admin.call(adminApi.findOrders, { concern: 'chat' })).items;

  expect((await admin.refusal(adminApi.readChat, { id })).code).toBe('invalid_state');
  expect(await saysOpen()).toBe(false);
  await shop.driver.call(api.reportChat, { id, reason: 'Abuse' });
  expect(await saysOpen()).toBe(true);
  expect(await queued()).toMatchObject([{ id }]);

  await admin.call(adminApi.readChat, { id });
  const { items } = await admin.call(adminApi.readChat, { id });
  expect(items.map(({ text }) => text)).toEqual(['First', 'Second']);
  const audit = await admin.call(adminApi.listAudit, { target: id });
  const reading = { action: 'GET /admin/orders/:id/messages' };
  expect(audit.items).toMatchObject([reading, reading]);

  await admin.call(adminApi.closeChatReports, { id, reason: 'Warned them' });
  expect(await queued()).toEqual([]);
  await shop.driver.call(api.reportChat, { id, reason: 'Abuse' });
  expect((await admin.call(adminApi.getAttention)).orders.chat).toBe(1);
});

test('a problem opens the chat if the customer sent it, and not if silence did', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const admin = await market().admin();
  const sent = await problemAt(market(), customer, shop, 'with_admin');
  const ignored = await problemAt(market(), customer, shop, 'open');
  await market().advance(DAY);
  expect((await admin.call(adminApi.listProblems, { status: 'with_admin' })).items).toHaveLength(2);
  expect((await admin.attempt(adminApi.readChat, { id: sent.id })).ok).toBe(true);
  expect((await admin.attempt(adminApi.readChat, { id: ignored.id })).ok).toBe(false);
});
