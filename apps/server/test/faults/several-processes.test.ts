import { api, durations, SECOND } from '@water/core';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client } from '../support/client';
import { CONNAUGHT_PLACE, Market, newPhone } from '../support/market';
import { type ServerProcess, startProcess } from '../support/process';
import { describeOnPostgres, emptyDatabase } from '../support/server';
import { openSocket } from '../support/socket';

describeOnPostgres('three processes on one database', () => {
  let databaseUrl: string;
  let processes: ServerProcess[];
  let markets: Market[];

  beforeAll(async () => {
    databaseUrl = await emptyDatabase();
    processes = await Promise.all(
      [1, 2, 3].map(() => startProcess(['standin', '--port', '0', '--database-url', databaseUrl])),
    );
    markets = processes.map(({ url }) => new Market(url));
  });
  afterAll(() => Promise.all(processes.map((each) => each.stop())));
  const advanceAll = (milliseconds: number) =>
    Promise.all(markets.map((market) => market.advance(milliseconds)));

  test('status, pings and chat reach parties on different processes', async () => {
    const [shop, customer] = [await markets[0].shop(), await markets[0].customer()];
    const people = [customer.person, shop.owner, shop.driver].map((person, index) =>
      person.at(processes[index].url),
    );
    const sockets = await Promise.all(people.map(openSocket));
    const { id: orderId } = await markets[0].order(customer, shop, 'accepted');
    await people[2].call(api.startDelivery, { id: orderId });

    expect(
      await sockets[2].send('driver:ping', {
        orderId,
        ...CONNAUGHT_PLACE,
        at: new Date().toISOString(),
      }),
    ).toBeUndefined();
    expect(await sockets[0].next('driver:ping')).toMatchObject({ orderId, ...CONNAUGHT_PLACE });
    for (const [index, socket] of sockets.entries())
      await socket.send('chat:send', { orderId, text: `From ${index}` });
    for (const socket of sockets) {
      await socket.next('order:status', ({ status }) => status === 'out_for_delivery');
      await Promise.all(
        [0, 1, 2].map((index) =>
          socket.next('chat:message', ({ text }) => text === `From ${index}`),
        ),
      );
      expect(socket.all('chat:message')).toHaveLength(3);
    }
  });

  test('a lost listening connection heals, and clients are made to catch up', async () => {
    const [shop, customer] = [await markets[0].shop(), await markets[0].customer()];
    const person = customer.person.at(processes[1].url);
    const before = await openSocket(person);
    const database = new pg.Client(databaseUrl);
    await database.connect();
    await database.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'`,
    );
    await database.end();

    expect(await before.closed).toBe(1012);
    const since = await openSocket(person);
    const { id } = await markets[0].order(customer, shop, 'accepted');
    expect(await since.next('order:status', ({ status }) => status === 'accepted')).toMatchObject({
      orderId: id,
    });
  });

  test('each deadline fires once, though every process sweeps', async () => {
    const shop = await markets[0].shop();
    const customers = await Promise.all([1, 2, 3, 4, 5].map(() => markets[0].customer()));
    for (const customer of customers)
      await Promise.all(Array.from({ length: 10 }, () => markets[0].order(customer, shop)));
    await advanceAll(durations.acceptOrder);
    for (const { person } of customers) {
      const { items } = await person.call(api.listNotifications, { limit: 100 });
      expect(items.map(({ kind }) => kind)).toEqual(Array(10).fill('order_expired'));
      expect(new Set(items.map(({ orderId }) => orderId)).size).toBe(10);
    }
  });

  test("a number's SMS limits hold across processes", async () => {
    const phone = newPhone();
    const sentInEachRound = [];
    for (let round = 0; round < 6; round++) {
      const outcomes = await Promise.all(
        processes.map(({ url }) => new Client(url).attempt(api.requestSmsCode, { phone })),
      );
      sentInEachRound.push(outcomes.filter(({ ok }) => ok).length);
      await advanceAll(31 * SECOND);
    }
    expect(sentInEachRound).toEqual([1, 1, 1, 1, 1, 0]);
  });
});
