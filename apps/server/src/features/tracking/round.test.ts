import { randomUUID } from 'node:crypto';
import { api, DAY, indianDay, type Order } from '@water/core';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE, type TestShop } from '../../../test/support/market';
import { entryFor, stockOf } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

/** South of the shop, in steps of 500 m. */
const south = (steps: number) => ({
  ...CONNAUGHT_PLACE,
  lat: CONNAUGHT_PLACE.lat + 0.009 - steps * 0.0045,
});

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  async function roundOf(steps: number[], stage: 'accepted' | 'out_for_delivery') {
    const shop = await market().shop();
    const stops = [];
    for (const step of steps) {
      const customer = await market().customer({ ...south(step), line: String(step) });
      stops[step] = { ...customer, order: await market().order(customer, shop, stage) };
    }
    return { shop, stops };
  }
  const visiting = async ({ driver }: TestShop) =>
    (await driver.call(api.getRound)).items.map((order) => Number(order.addressSnapshot?.line));

  test('the round goes the short way, and only the driver and new stops change it', async () => {
    const { shop, stops } = await roundOf([4, 1, 5, 2, 3], 'accepted');
    const { driver } = shop;
    expect(await visiting(shop)).toEqual([1, 2, 3, 4, 5]);
    expect(await driver.refusal(api.goNext, stops[5].order)).toMatchObject({
      code: 'invalid_state',
    });
    for (const { id } of (await driver.call(api.getRound)).items)
      await driver.call(api.startDelivery, { id });

    const socket = await openSocket(driver);
    const at = (await market().advance(1000)).toISOString();
    await socket.send('driver:ping', { orderId: stops[1].order.id, ...south(6), at });
    expect(await visiting(shop)).toEqual([1, 2, 3, 4, 5]);

    await driver.call(api.goNext, stops[5].order);
    expect(await visiting(shop)).toEqual([5, 4, 3, 2, 1]);
    await driver.call(api.cannotDeliver, { id: stops[5].order.id, reason: 'Nobody home' });
    expect(await visiting(shop)).toEqual([4, 3, 2, 1, 5]);
    await driver.call(api.enterCode, entryFor(stops[1].order));
    expect(await visiting(shop)).toEqual([2, 3, 4, 5]);
    await market().order(await market().customer({ ...south(0), line: '0' }), shop, 'accepted');
    expect(await visiting(shop)).toEqual([2, 3, 4, 0, 5]);
    await driver.call(api.goNext, stops[5].order);
    expect(await visiting(shop)).toEqual([5, 4, 3, 2, 0]);
  });

  test('one ping serves every started order, and an ETA counts the stops before it', async () => {
    const { shop, stops } = await roundOf([3, 1, 2], 'out_for_delivery');
    const unloaded = await market().order(stops[1], shop, 'accepted');
    const [driver, last] = [await openSocket(shop.driver), await openSocket(stops[3].person)];
    const at = (await market().advance(1000)).toISOString();
    await driver.send('driver:ping', { orderId: stops[1].order.id, ...south(0.1), at });

    const trackingOf = ({ id }: Order) => shop.owner.call(api.getTracking, { id });
    expect(await trackingOf(stops[1].order)).toMatchObject({ stopsAhead: 0, etaMinutes: 2 });
    // 1.45 km at 15 km/h, and 4 minutes at each of two doors.
    const third = { stopsAhead: 2, etaMinutes: 14, route: [south(0.1), south(3)] };
    expect(await trackingOf(stops[3].order)).toMatchObject({ ...third, driver: south(0.1) });
    expect(await last.next('driver:ping')).toMatchObject({ ...third, orderId: stops[3].order.id });
    expect(await trackingOf(unloaded)).toMatchObject({ stopsAhead: 3, driver: null });
  });

  test('a bulk accept names what it could not take, and takes the rest once', async () => {
    const shop = await market().shop({ products: [{ inStock: 3 }] });
    const customer = await market().customer();
    const spare = await market().member(shop.owner, 'driver');
    const place = (fields = {}) => market().order(customer, shop, 'placed', fields);
    const orders = [
      await market().order(customer, shop, 'accepted'),
      await place({ paymentMethod: 'upi' }),
      await place(),
      await place(),
      await place(),
    ];
    const orderIds = [...orders.map(({ id }) => id), randomUUID()];

    const stranger = (await market().shop()).driver;
    expect(
      await shop.owner.refusal(api.takeOrders, { orderIds, driverId: stranger.id }),
    ).toMatchObject({ field: 'driverId' });
    expect(await stockOf(shop)).toBe(2);
    for (let sent = 0; sent < 2; sent++)
      expect(await shop.owner.call(api.takeOrders, { orderIds, driverId: spare.id })).toMatchObject(
        {
          taken: [orderIds[2], orderIds[3]],
          refused: [
            { orderId: orderIds[0], cause: 'has_driver' },
            { orderId: orderIds[1], cause: 'payment_pending' },
            { orderId: orderIds[4], code: 'out_of_stock' },
            { orderId: orderIds[5], code: 'not_found' },
          ],
        },
      );
    expect([await stockOf(shop), (await spare.call(api.getRound)).items.length]).toEqual([0, 2]);
  });

  test('past orders filter by day and driver', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const spare = await market().member(shop.owner, 'driver');
    const earlier = await market().order(customer, shop, 'delivered');
    await market().advance(DAY);
    const mine = await market().order(customer, shop, 'delivered');
    const theirs = await market().order(customer, { ...shop, driver: spare }, 'delivered');
    const listed = async (filter: object) =>
      (await shop.owner.call(api.listOrders, { view: 'closed', ...filter })).items.map(
        ({ id }) => id,
      );
    const day = indianDay(new Date(mine.closedAt!));
    expect(await listed({ day })).toEqual([theirs.id, mine.id]);
    expect(await listed({ driverId: shop.driver.id })).toEqual([mine.id, earlier.id]);
    expect(await listed({ day, driverId: spare.id })).toEqual([theirs.id]);
  });
});
