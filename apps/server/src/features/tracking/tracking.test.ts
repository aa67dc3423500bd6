import { randomUUID } from 'node:crypto';
import { after, api, DAY, HOUR, MINUTE, PING_SHELF_LIFE, SECOND } from '@water/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { describeOnPostgres, engines, TestServer, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import { pingTime } from './ping-time';

const northOfDoor = (degrees: number) => ({
  ...CONNAUGHT_PLACE,
  lat: CONNAUGHT_PLACE.lat + degrees,
});

async function trip(
  market: TestServer,
  stage: 'accepted' | 'out_for_delivery' = 'out_for_delivery',
) {
  const [customer, shop] = await Promise.all([market.customer(), market.shop()]);
  const { id, deliveryCode = '' } = await market.order(customer, shop, stage);
  const [driver, watcher] = await Promise.all([
    openSocket(shop.driver),
    openSocket(customer.person),
  ]);
  const began = market.services.clock.now();
  return {
    id,
    shop,
    driver,
    watcher,
    pingAt: (degrees: number, offset: number) => ({
      orderId: id,
      ...northOfDoor(degrees),
      at: after(began, offset).toISOString(),
    }),
    tracking: () => customer.person.call(api.getTracking, { id }),
    stored: async () => (await market.dump()).driver_pings?.filter((row) => row.order_id === id),
    deliver: () =>
      shop.driver.call(api.enterCode, { id, code: deliveryCode, entryId: randomUUID() }),
  };
}

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  test('the map shows the shop from acceptance, then the driver with a falling ETA', async () => {
    const { id, shop, driver, watcher, pingAt, tracking } = await trip(market(), 'accepted');
    expect(await tracking()).toMatchObject({
      origin: northOfDoor(0.009),
      driver: null,
      etaMinutes: 15,
    });
    expect(await driver.send('driver:ping', pingAt(0.04, 0))).toMatchObject({
      code: 'invalid_state',
    });

    await shop.driver.call(api.startDelivery, { id });
    await driver.send('driver:ping', pingAt(0.04, 0));
    await driver.send('driver:ping', { ...pingAt(0.02, 10 * SECOND), heading: 180 });
    const near = await watcher.next('driver:ping', ({ heading }) => heading === 180);
    expect(near).toMatchObject({ etaMinutes: 9, route: [northOfDoor(0.02), CONNAUGHT_PLACE] });
    expect(await watcher.next('driver:ping', ({ heading }) => !heading)).toMatchObject({
      etaMinutes: 18,
    });
    expect(await tracking()).toMatchObject({ driver: northOfDoor(0.02), etaMinutes: 9 });
  });

  test('old, repeated, out-of-order and far-future pings neither move nor freeze the marker', async () => {
    const { driver, watcher, pingAt, tracking, stored } = await trip(market());
    const pings = [
      pingAt(0.09, -HOUR),
      pingAt(0.03, 0),
      pingAt(0.03, 0),
      pingAt(0.08, -20 * SECOND),
      pingAt(0.07, DAY),
      pingAt(0.01, 10 * SECOND),
    ];
    for (const ping of pings) expect(await driver.send('driver:ping', ping)).toBeUndefined();
    await watcher.next('driver:ping', ({ lat }) => lat === northOfDoor(0.01).lat);
    expect(watcher.all('driver:ping')).toMatchObject([northOfDoor(0.03), northOfDoor(0.01)]);
    expect((await tracking()).driver).toMatchObject(northOfDoor(0.01));
    expect(await stored()).toHaveLength(2);
  });

  test('only the assigned driver is heard, and a replaced one leaves the map', async () => {
    const { id, shop, driver, watcher, pingAt, tracking, stored } = await trip(market());
    const next = await market().member(shop.owner, 'driver');
    const [owner, colleague] = await Promise.all([openSocket(shop.owner), openSocket(next)]);
    expect(await watcher.send('driver:ping', pingAt(0.01, 0))).toMatchObject({ code: 'forbidden' });
    expect(await owner.send('driver:ping', pingAt(0.01, 0))).toMatchObject({ code: 'forbidden' });
    expect(await colleague.send('driver:ping', pingAt(0.01, 0))).toMatchObject({
      code: 'not_found',
    });
    expect(await stored()).toEqual([]);

    await driver.send('driver:ping', pingAt(0.03, 0));
    await driver.next('driver:ping');
    await shop.owner.call(api.assignDriver, { id, driverId: next.id });
    expect((await tracking()).driver).toBeNull();
    expect(await driver.send('driver:ping', pingAt(0.02, SECOND))).toMatchObject({
      code: 'not_found',
    });
    await next.call(api.startDelivery, { id });
    await colleague.send('driver:ping', pingAt(0.01, 2 * SECOND));
    await colleague.next('driver:ping');
    await driver.send('chat:send', { orderId: id, text: 'Anything still on its way has come' });
    expect(driver.all('driver:ping')).toHaveLength(1);
    expect(colleague.all('driver:ping')).toMatchObject([northOfDoor(0.01)]);
  });

  test('a ping after delivery is not stored, and pings go 24 hours after any closing', async () => {
    const trips = await Promise.all([trip(market()), trip(market()), trip(market())]);
    const [delivered, failed, open] = trips;
    for (const { driver, pingAt } of trips) await driver.send('driver:ping', pingAt(0.02, 0));
    await delivered.deliver();
    await failed.shop.owner.call(api.failOrder, {
      id: failed.id,
      reason: 'Nobody home',
      goodsReturned: true,
    });
    const late = await delivered.driver.send('driver:ping', delivered.pingAt(0.01, SECOND));
    expect(late).toMatchObject({ code: 'invalid_state' });
    expect(await delivered.tracking()).toMatchObject({ driver: null, route: [] });

    const counts = () => Promise.all(trips.map(async ({ stored }) => (await stored())?.length));
    await market().advance(DAY - 5 * MINUTE);
    expect(await counts()).toEqual([1, 1, 1]);
    await market().advance(5 * MINUTE);
    expect(await counts()).toEqual([0, 0, 1]);

    // The stand-in's clock is now a day ahead of the phone's.
    await open.driver.send('driver:ping', {
      ...open.pingAt(0.01, 0),
      at: new Date().toISOString(),
    });
    expect((await open.tracking()).driver).toMatchObject(northOfDoor(0.01));
  });
});

describeOnPostgres('with two servers', () => {
  const market = useServer();

  test('a ping and a message reach a socket on the other one', async () => {
    const other = await TestServer.start({ databaseUrl: market().databaseUrl });
    const { id, shop, driver, pingAt } = await trip(market());
    const owner = await openSocket(shop.owner.at(other.url));
    await driver.send('driver:ping', pingAt(0.02, 0));
    await driver.send('chat:send', { orderId: id, text: 'Stuck at the lights' });
    expect(await owner.next('driver:ping')).toMatchObject(northOfDoor(0.02));
    expect(await owner.next('chat:message')).toMatchObject({ text: 'Stuck at the lights' });
    await other.close();
  });
});

test("however wrong the phone's clock, a ping is dated by its true age", () => {
  const now = new Date('2027-01-06T08:00:00Z');
  const drift = fc.integer({ min: -400 * DAY, max: 400 * DAY });
  fc.assert(
    fc.property(drift, fc.nat(2 * PING_SHELF_LIFE), (off, age) => {
      const sentAt = after(now, off);
      const ping = { at: after(sentAt, -age).toISOString(), sentAt: sentAt.toISOString() };
      expect(pingTime(ping, now)).toEqual(age > PING_SHELF_LIFE ? null : after(now, -age));
    }),
    { seed: 1 },
  );
});
