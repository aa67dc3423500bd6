import { randomUUID } from 'node:crypto';
import { api, DAY, limits, MINUTE } from '@water/core';
import { describe, expect, test } from 'vitest';
import { engines, type TestServer, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

async function thread(market: TestServer, stage: 'accepted' | 'delivered' = 'accepted') {
  const [customer, shop] = await Promise.all([market.customer(), market.shop()]);
  const { id } = await market.order(customer, shop, stage);
  const { person } = customer;
  const [mine, owner, driver] = await Promise.all([
    openSocket(person),
    openSocket(shop.owner),
    openSocket(shop.driver),
  ]);
  const history = () => person.call(api.listMessages, { id });
  return { id, shop, person, mine, owner, driver, history };
}

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  test('three parties hear each other, and the history pages newest first', async () => {
    const { id, person, mine, owner, driver } = await thread(market());
    await mine.send('chat:send', { orderId: id, text: '  घंटी खराब है <b>knock</b> ' });
    await owner.send('chat:send', { orderId: id, text: 'Noted' });
    await driver.send('chat:send', { orderId: id, text: 'On my way' });
    for (const socket of [mine, owner, driver]) {
      await expect.poll(() => socket.all('chat:message')).toHaveLength(3);
    }

    const first = await person.call(api.listMessages, { id, limit: 2 });
    const rest = await person.call(api.listMessages, { id, cursor: first.nextCursor ?? '' });
    expect([...first.items, ...rest.items]).toMatchObject([
      { party: 'driver', senderName: 'Ravi Kumar', text: 'On my way' },
      { party: 'supplier', text: 'Noted' },
      { party: 'customer', text: 'घंटी खराब है <b>knock</b>' },
    ]);
  });

  test('a resend is one message, and a lively chat is one unread line for each listener', async () => {
    const { id, shop, person, mine, history } = await thread(market());
    const message = { orderId: id, text: 'Gate 2', clientId: randomUUID() };
    const again = await openSocket(person);
    const answers = await Promise.all(
      [mine, again].map((socket) => socket.send('chat:send', message)),
    );
    expect(answers).toEqual([undefined, undefined]);
    await mine.send('chat:send', { ...message, clientId: randomUUID() });
    expect((await history()).items).toHaveLength(2);

    const unread = async (reader: typeof person) =>
      (await reader.call(api.listNotifications)).items
        .filter(({ readAt }) => !readAt)
        .map(({ kind }) => kind);
    expect(await unread(person)).not.toContain('chat_message');
    expect(await unread(shop.driver)).toEqual(['chat_message', 'order_assigned']);
    await shop.driver.call(api.markNotificationsRead, { chatOf: id });
    expect(await unread(shop.driver)).toEqual(['order_assigned']);
  });
});

describe('guards', () => {
  const market = useServer();

  test('a stranger, an admin and a replaced driver can neither write nor read', async () => {
    const { id, shop, mine, driver, history } = await thread(market());
    const next = await market().member(shop.owner, 'driver');
    await shop.owner.call(api.assignDriver, { id, driverId: next.id });
    const outsiders = [
      [shop.driver, 'not_found'],
      [await market().person(), 'not_found'],
      [await market().admin(), 'forbidden'],
    ] as const;
    const successor = await openSocket(next);
    await mine.send('chat:send', { orderId: id, text: 'For the new driver' });
    await successor.next('chat:message');

    for (const [outsider, code] of outsiders) {
      const socket = await openSocket(outsider);
      expect(await socket.send('chat:send', { orderId: id, text: 'Hi' })).toMatchObject({ code });
      expect(await outsider.refusal(api.listMessages, { id })).toMatchObject({ code });
    }
    expect(driver.all('chat:message')).toEqual([]);
    expect((await history()).items).toHaveLength(1);
  });

  test('a driver who has left the supplier hears no more of the orders that they delivered', async () => {
    const { id, shop, mine, owner } = await thread(market(), 'delivered');
    await shop.owner.call(api.removeMember, { id: shop.driver.id });
    const [asCustomer, other] = [await openSocket(shop.driver), await market().shop()];
    await mine.send('chat:send', { orderId: id, text: 'The key is under the mat' });
    await owner.next('chat:message');

    await other.owner.call(api.inviteMember, { phone: shop.driver.phone, role: 'driver' });
    const driver = await market().join(shop.driver);
    const next = await market().order(await market().customer(), { ...other, driver }, 'accepted');
    await mine.send('chat:send', { orderId: id, text: 'We are away until Monday' });
    await expect.poll(() => owner.all('chat:message')).toHaveLength(2);
    await (await openSocket(other.owner)).send('chat:send', { orderId: next.id, text: 'Welcome' });

    await asCustomer.next('chat:message');
    expect(asCustomer.all('chat:message')).toMatchObject([{ text: 'Welcome' }]);
    const { items } = await driver.call(api.listNotifications);
    expect(items.filter(({ kind }) => kind === 'chat_message')).toMatchObject([
      { orderId: next.id },
    ]);
  });

  test('a customer who has joined the staff hears each message once', async () => {
    const { id, shop, person, mine, owner } = await thread(market(), 'delivered');
    await shop.owner.call(api.inviteMember, { phone: person.phone, role: 'supplier_staff' });
    await market().join(person);
    for (const text of ['One', 'Two']) await owner.send('chat:send', { orderId: id, text });
    await expect
      .poll(() => mine.all('chat:message'))
      .toMatchObject([{ text: 'One' }, { text: 'Two' }]);
  });

  test('blank, unstorable and overlong text is refused; the longest Hindi message fits', async () => {
    const { id, mine, history } = await thread(market());
    for (const text of ['  ', 'a\u0000b', 'a'.repeat(limits.chatMessage + 1)]) {
      const refused = await mine.send('chat:send', { orderId: id, text });
      expect(refused).toMatchObject({ code: 'invalid_input', field: 'text' });
    }
    await mine.send('chat:send', { orderId: id, text: 'पा'.repeat(limits.chatMessage) });
    expect((await history()).items).toHaveLength(1);
  });

  test('it turns read-only 24 hours after the order closes', async () => {
    const { id, mine, history } = await thread(market(), 'delivered');
    await market().advance(DAY - 5 * MINUTE);
    expect(await mine.send('chat:send', { orderId: id, text: 'Thanks' })).toBeUndefined();
    await market().advance(5 * MINUTE);
    const late = await mine.send('chat:send', { orderId: id, text: 'One more thing' });
    expect(late).toMatchObject({ code: 'invalid_state', cause: 'chat_closed' });
    expect(await history()).toMatchObject({ readOnly: true, items: [{ text: 'Thanks' }] });
  });
});

describe('with request limits on', () => {
  const rateLimits = {
    requestsPerMinute: 1000,
    smsCodesPerIpHour: null,
    smsCodesPerDay: null,
    smsCodesForPhone: false,
  };
  const market = useServer({ config: { rateLimits } });

  test('the 31st message in a minute waits', async () => {
    const { id, mine } = await thread(market());
    const say = () => mine.send('chat:send', { orderId: id, text: 'Hello?' });
    const answers = [];
    while (answers.length < 31) answers.push(await say());
    expect(answers.filter(Boolean)).toMatchObject([{ code: 'rate_limited' }]);
    await market().advance(MINUTE);
    expect(await say()).toBeUndefined();
  });
});
