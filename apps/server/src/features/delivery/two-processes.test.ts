import { api } from '@water/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Market } from '../../../test/support/market';
import { atOnce, entryFor, noticesOf, tally, wrongEntryFor } from '../../../test/support/orders';
import { type ServerProcess, startProcess } from '../../../test/support/process';
import { describeOnPostgres, emptyDatabase } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

describeOnPostgres('code entries through two server processes', () => {
  const servers: ServerProcess[] = [];
  beforeAll(async () => {
    const args = ['standin', '--port', '0', '--database-url', await emptyDatabase()];
    while (servers.length < 2) servers.push(await startProcess(args));
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  let market: Market;
  const urlFor = (turn: number) => servers[turn % 2]?.url as string;

  async function atTheDoor() {
    market ??= new Market(urlFor(0));
    const [{ owner, driver, ...shop }, customer] = [await market.shop(), await market.customer()];
    const order = await market.order(customer, { ...shop, owner, driver }, 'out_for_delivery');
    const { id } = order;
    const enter = (turn: number, entry: ReturnType<typeof entryFor>) =>
      driver.at(urlFor(turn)).attempt(api.enterCode, entry);
    const trail = async () =>
      (await owner.call(api.listCodeAttempts, { id, limit: 100 })).items.map(
        ({ outcome }) => outcome,
      );
    return { owner, order, id, enter, trail };
  }

  it('counts 5 of 50 wrong entries at once, with one lock and one alert', async () => {
    const { owner, order, id, enter, trail } = await atTheDoor();
    const socket = await openSocket(owner.at(urlFor(1)));
    const outcomes = await atOnce(50, (turn) => enter(turn, wrongEntryFor(order)));
    expect(tally(outcomes)).toEqual({ code_wrong: 4, code_locked: 46 });
    expect(tally([await enter(0, entryFor(order))])).toEqual({ code_locked: 1 });

    expect(await trail()).toEqual([
      ...Array(46).fill('refused_locked'),
      'locked',
      ...Array(4).fill('wrong'),
    ]);
    expect(await owner.call(api.getOrder, { id })).toMatchObject({
      codeAttempts: 5,
      codeLocked: true,
    });
    const timeline = await owner.call(api.getOrderTimeline, { id });
    expect(timeline.items.filter(({ kind }) => kind === 'code_locked')).toHaveLength(1);
    expect(await noticesOf(owner, order)).toEqual(['order_placed', 'code_locked']);

    await owner.call(api.failOrder, { id, reason: 'Locked', goodsReturned: true });
    await socket.next('order:status', ({ status }) => status === 'failed');
    expect(socket.all('notification').filter(({ kind }) => kind === 'code_locked')).toHaveLength(1);
    await socket.close();
  });

  it('counts one entry replayed 100 times once', async () => {
    const { owner, order, id, enter, trail } = await atTheDoor();
    const entry = wrongEntryFor(order);
    const outcomes = await atOnce(100, (turn) => enter(turn, entry));
    expect(outcomes).toMatchObject(
      Array(100).fill({ refused: { code: 'code_wrong', attemptsLeft: 4 } }),
    );
    expect(await trail()).toEqual(['wrong']);
    expect((await owner.call(api.getOrder, { id })).codeAttempts).toBe(1);
  });

  it('replays a lost success as success, and delivers once', async () => {
    const { owner, order, enter } = await atTheDoor();
    const entry = entryFor(order);
    const outcomes = await atOnce(10, (turn) => enter(turn, entry));
    const reply = { status: 'delivered', invoiceNumber: expect.stringMatching(/-000001$/) };
    expect([...outcomes, await enter(1, entry)]).toMatchObject(Array(11).fill({ reply }));
    expect(await noticesOf(owner, order)).toEqual(['order_placed', 'order_delivered']);
    expect(tally([await enter(0, entryFor(order))])).toEqual({ invalid_state: 1 });
  });
});
