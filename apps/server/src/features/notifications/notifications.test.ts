import { api, DAY, SECOND } from '@water/core';
import { describe, expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { describeOnPostgres, engines, TestServer, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const smsTo = (market: TestServer, { phone }: Person) =>
  market.sms.sent.filter((sms) => sms.phone === phone && sms.template !== 'sign_in_code');

const awaitsSms = async (market: TestServer, { id }: Person) =>
  (await market.dump()).notifications?.some((row) => row.user_id === id && row.sms_due_at);

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  test('a notification is pushed, kept in the inbox until read, and deleted after 30 days', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const { person } = customer;
    const socket = await openSocket(person);
    const order = await market().order(customer, shop, 'delivered');
    const pushed = await socket.next('notification', ({ kind }) => kind === 'order_accepted');
    expect(pushed).toMatchObject({ orderId: order.id, orderNumber: order.number, readAt: null });

    const inbox = await person.call(api.listNotifications, { limit: 2 });
    expect(inbox.items.map(({ kind }) => kind)).toEqual([
      'order_delivered',
      'order_out_for_delivery',
    ]);
    expect(inbox.unread).toBe(3);
    const rest = await person.call(api.listNotifications, { cursor: inbox.nextCursor ?? '' });
    expect(rest.items).toEqual([pushed]);

    await person.call(api.markNotificationsRead);
    expect(await person.call(api.listNotifications)).toMatchObject({ unread: 0 });
    expect((await shop.driver.call(api.listNotifications)).unread).toBeGreaterThan(0);
    await market().advance(30 * DAY);
    expect((await person.call(api.listNotifications)).items).toEqual([]);
  });

  test('a new order goes by SMS to staff with no live socket who have not turned it off', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const hire = () => market().member(shop.owner, 'supplier_staff');
    const [away, unreachable, optedOut] = [await hire(), await hire(), await hire()];
    await away.call(api.updateMe, { language: 'hi' });
    await optedOut.call(api.updateMe, { notifyBySms: false });
    await openSocket(shop.owner);
    // Open as far as the server knows, but nothing arrives: a phone that has lost its signal.
    const deaf = await openSocket(unreachable);
    deaf.raw.pause();

    const { number } = await market().order(customer, shop);
    await expect.poll(() => awaitsSms(market(), shop.owner)).toBe(false);
    await market().advance(10 * SECOND);
    expect(smsTo(market(), away)).toMatchObject([
      { template: 'order_placed', language: 'hi', values: { order: String(number) } },
    ]);
    expect(smsTo(market(), unreachable)).toHaveLength(1);
    for (const spared of [shop.owner, optedOut, shop.driver])
      expect(smsTo(market(), spared)).toEqual([]);
    deaf.raw.terminate();
  });

  test('with order alerts off, the timeline event and the inbox still come', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    await customer.person.call(api.updateMe, { notifyOrders: false });
    const socket = await openSocket(customer.person);
    await market().order(customer, shop, 'out_for_delivery');
    await socket.next('order:status', ({ status }) => status === 'out_for_delivery');
    expect(socket.all('notification')).toEqual([]);
    expect(await customer.person.call(api.listNotifications)).toMatchObject({ unread: 2 });
  });
});

describeOnPostgres('with two servers', () => {
  const market = useServer();

  test('a socket on the other one spares the SMS', async () => {
    const other = await TestServer.start({ databaseUrl: market().databaseUrl });
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const socket = await openSocket(shop.owner.at(other.url));
    await market().order(customer, shop);
    await socket.next('notification', ({ kind }) => kind === 'order_placed');
    await expect.poll(() => awaitsSms(market(), shop.owner)).toBe(false);
    await market().advance(10 * SECOND);
    expect([...smsTo(market(), shop.owner), ...smsTo(other, shop.owner)]).toEqual([]);
    await other.close();
  });
});
