import { api, DAY, durations, SECOND } from '@water/core';
import { describe, expect, test } from 'vitest';
import { type Person, signIn } from '../../../test/support/client';
import { describeOnPostgres, engines, TestServer, useServer } from '../../../test/support/server';
import { openSocket, type TestSocket } from '../../../test/support/socket';

const smsTo = (market: TestServer, { phone }: Person) =>
  market.sms.sent.filter(
    (sms) => sms.phone === phone && !['sign_in_code', 'invited'].includes(sms.template),
  );

async function showNext(socket: TestSocket) {
  const { id } = await socket.next('notification', ({ kind }) => kind === 'order_placed');
  await socket.send('notification:shown', { id });
}

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  test('a notification is pushed, kept in the inbox until read, and deleted after 30 days', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const { person } = customer;
    const socket = await openSocket(person);
    const order = await market().order(customer, shop, 'accepted');
    const pushed = await socket.next('notification', ({ kind }) => kind === 'order_accepted');
    expect(pushed).toMatchObject({
      orderId: order.id,
      orderNumber: order.number,
      personName: null,
      supplierName: order.supplierName,
      facts: { cans: order.items[0]?.qty, bottles: 0, amountPaise: order.totalPaise },
      readAt: null,
    });
    await market().order(customer, shop, 'accepted');

    const inbox = await person.call(api.listNotifications, { limit: 1 });
    expect(inbox.unread).toBe(2);
    const rest = await person.call(api.listNotifications, { cursor: inbox.nextCursor ?? '' });
    expect(rest.items).toEqual([pushed]);

    await person.call(api.markNotificationsRead, { orderId: order.id });
    expect(await person.call(api.listNotifications)).toMatchObject({ unread: 1 });
    await person.call(api.markNotificationsRead);
    expect(await person.call(api.listNotifications)).toMatchObject({ unread: 0 });
    await market().advance(30 * DAY);
    expect((await person.call(api.listNotifications)).items).toEqual([]);
  });

  test('an order that went well leaves nothing to count, and sends no late SMS', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    await market().order(customer, shop, 'delivered');
    await market().advance(10 * SECOND);
    for (const person of [customer.person, shop.owner, shop.driver]) {
      const { items, unread } = await person.call(api.listNotifications);
      const aboutOrder = items.filter(({ orderId }) => orderId);
      expect(aboutOrder).not.toEqual([]);
      expect(aboutOrder.filter(({ readAt }) => !readAt)).toEqual([]);
      if (person !== shop.owner) expect(unread).toBe(0);
      expect(smsTo(market(), person)).toEqual([]);
    }
  });

  test('a new order goes by SMS to staff whose app has not shown it, however alive its socket', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const hire = () => market().member(shop.owner, 'supplier_staff');
    const [away, asleep, optedOut] = [await hire(), await hire(), await hire()];
    await away.call(api.updateMe, { language: 'hi' });
    await optedOut.call(api.updateMe, { notifyBySms: false });
    const [inFront, inPocket] = [await openSocket(shop.owner), await openSocket(asleep)];

    const { number } = await market().order(customer, shop);
    await showNext(inFront);
    // Nobody can call off another's SMS.
    await inFront.send('notification:shown', { id: (await inPocket.next('notification')).id });
    await market().advance(10 * SECOND);
    expect(smsTo(market(), away)).toMatchObject([
      { template: 'order_placed', language: 'hi', values: { order: String(number) } },
    ]);
    expect(smsTo(market(), asleep)).toHaveLength(1);
    for (const spared of [shop.owner, optedOut, shop.driver])
      expect(smsTo(market(), spared)).toEqual([]);
  });

  test('a customer learns by SMS that water is on its way, or is not coming', async () => {
    const shop = await market().shop();
    const [served, rejected, failed, ignored] = await Promise.all(
      Array.from({ length: 4 }, () => market().customer()),
    );
    await market().order(served, shop, 'out_for_delivery');
    const refusal = { reason: 'No van today' };
    await shop.owner.call(api.rejectOrder, {
      ...refusal,
      id: (await market().order(rejected, shop)).id,
    });
    const { id } = await market().order(failed, shop, 'accepted');
    await shop.owner.call(api.failOrder, { ...refusal, id });
    await market().order(ignored, shop);
    await market().advance(10 * SECOND);
    await market().advance(durations.acceptOrder);
    await market().advance(10 * SECOND);
    const templates = [served, rejected, failed, ignored].map(({ person }) =>
      smsTo(market(), person).map(({ template }) => template),
    );
    expect(templates).toEqual([
      ['order_out_for_delivery'],
      ['order_rejected'],
      ['order_failed'],
      ['order_expired'],
    ]);
  });

  test('an entry names the customer until its reader leaves the team, and stores no name', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    await customer.person.call(api.updateMe, { name: 'Zubeida Qureshi' });
    const staff = await market().member(shop.owner, 'supplier_staff');
    await market().order(customer, shop);
    expect(await staff.call(api.listNotifications)).toMatchObject({
      unread: 1,
      items: [{ personName: 'Zubeida Qureshi', supplierName: null, fromEarlierRole: false }],
    });
    expect(JSON.stringify((await market().dump()).notifications)).not.toContain('Zubeida');

    await shop.owner.call(api.removeMember, { id: staff.id });
    const { items, unread } = await (
      await signIn(market().url, staff.phone)
    ).call(api.listNotifications);
    expect(items.at(-1)).toMatchObject({
      kind: 'order_placed',
      personName: null,
      fromEarlierRole: true,
    });
    expect(unread).toBe(items.filter((it) => !it.fromEarlierRole && !it.readAt).length);
  });

  test('with order alerts off, the timeline event and the inbox still come', async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    await customer.person.call(api.updateMe, { notifyOrders: false });
    const socket = await openSocket(customer.person);
    await market().order(customer, shop, 'out_for_delivery');
    await socket.next('order:status', ({ status }) => status === 'out_for_delivery');
    expect(socket.all('notification')).toEqual([]);
    expect(await customer.person.call(api.listNotifications)).toMatchObject({ unread: 1 });
  });
});

describeOnPostgres('with two servers', () => {
  const market = useServer();

  test('an app that shows it on the other one spares the SMS', async () => {
    const other = await TestServer.start({ databaseUrl: market().databaseUrl });
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const socket = await openSocket(shop.owner.at(other.url));
    await market().order(customer, shop);
    await showNext(socket);
    await market().advance(10 * SECOND);
    expect([...smsTo(market(), shop.owner), ...smsTo(other, shop.owner)]).toEqual([]);
    await other.close();
  });
});
