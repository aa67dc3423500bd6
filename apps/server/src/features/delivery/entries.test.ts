import { api, HOUR, MINUTE, type Order } from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import {
  enterWrongCodes,
  entryFor,
  newCoupon,
  noticesOf,
  stockOf,
  wrongEntryFor,
} from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import { orders } from '../orders/tables';
import { issueCode, revealCode } from '../orders/code';

describe.each(engines)('entering the code on %s', (engine) => {
  const market = useServer({ engine });

  async function atTheDoor(
    stage: 'accepted' | 'out_for_delivery' = 'out_for_delivery',
    couponCode?: string,
  ) {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, stage, { couponCode });
    const { id } = order;
    const read = () => customer.person.call(api.getOrder, { id });
    return { ...shop, shop, customer, person: customer.person, order, id, read };
  }

  /** Draws until the order's code is the one wanted. */
  async function giveCode({ id }: Order, code: string) {
    const { db, keys } = market().services;
    let stored;
    do stored = issueCode(keys, id);
    while (revealCode(keys, { id, ...stored }) !== code);
    await db.update(orders).set(stored).where(eq(orders.id, id));
  }

  it('spends no try before the start, or for anyone but the driver', async () => {
    const { owner, driver, person, order, id, read } = await atTheDoor('accepted');
    expect((await driver.refusal(api.enterCode, entryFor(order))).code).toBe('invalid_state');
    await driver.call(api.startDelivery, { id });
    for (const party of [owner, person, await market().admin()])
      expect((await party.refusal(api.enterCode, entryFor(order))).status).toBe(403);
    expect(await read()).toMatchObject({ status: 'out_for_delivery', codeAttempts: 0 });
  });

  it('delivers on the last try, having shown the customer each wrong one', async () => {
    const { driver, person, order, read } = await atTheDoor();
    expect(await enterWrongCodes(driver, order, 4)).toMatchObject(
      [4, 3, 2, 1].map((attemptsLeft) => ({ code: 'code_wrong', attemptsLeft })),
    );
    expect((await noticesOf(person, order)).slice(2)).toEqual(Array(4).fill('code_wrong'));
    expect((await driver.call(api.enterCode, entryFor(order))).status).toBe('delivered');
    expect(await read()).not.toHaveProperty('deliveryCode');
    const [row] = await market().services.db.select().from(orders).where(eq(orders.id, order.id));
    expect(row).toMatchObject({ codeNonce: null, deliveryCodeHash: null });
  });

  it.each(['0042', ' 00 42\n', '००४२'])(
    'takes %j for 0042, and nothing malformed',
    async (typed) => {
      const { driver, order, read } = await atTheDoor();
      await giveCode(order, '0042');
      for (const code of ['42', '', '00042', '004a', '0.42', 42, null]) {
        const refusal = await driver.refusal(api.enterCode, {
          ...entryFor(order),
          code: code as string,
        });
        expect(refusal).toMatchObject({ code: 'invalid_input', field: 'code' });
      }
      expect(await read()).toMatchObject({ deliveryCode: '0042', codeAttempts: 0 });
      expect((await driver.call(api.enterCode, entryFor(order, typed))).status).toBe('delivered');
    },
  );

  it('locks at the fifth wrong entry, and a new code from the customer delivers', async () => {
    const { owner, driver, person, order, id } = await atTheDoor();
    expect((await person.refusal(api.reissueCode, { id })).cause).toBe('not_locked');
    const locked = { code: 'code_locked', attemptsLeft: 0 };
    expect((await enterWrongCodes(driver, order, 5))[4]).toMatchObject(locked);
    expect(await driver.refusal(api.enterCode, entryFor(order))).toMatchObject(locked);
    for (const party of [owner, driver, await market().admin()])
      expect((await party.refusal(api.reissueCode, { id })).status).toBe(403);

    const renewed = await person.call(api.reissueCode, { id });
    expect(renewed).toMatchObject({ codeLocked: false, codeAttempts: 0, codeReissuesLeft: 1 });
    expect(renewed.deliveryCode).not.toBe(order.deliveryCode);
    const queued = await driver.refusal(api.enterCode, { ...entryFor(order), codeVersion: 1 });
    expect(queued).toMatchObject({ code: 'code_replaced', attemptsLeft: 5 });
    const old = await driver.refusal(api.enterCode, entryFor(order));
    expect(old).toMatchObject({ code: 'code_wrong', attemptsLeft: 4 });
    const delivered = await driver.call(api.enterCode, { ...entryFor(renewed), codeVersion: 2 });
    expect(delivered.status).toBe('delivered');
  });

  it('keeps the one alert for a supplier who was away, until it is seen', async () => {
    const { owner, driver, person, order, id } = await atTheDoor();
    await enterWrongCodes(driver, order, 7);
    await driver.call(api.enterCode, entryFor(await person.call(api.reissueCode, { id })));
    await market().advance(HOUR);
    const alerts = async () => (await owner.call(api.listOrders, { view: 'alerts' })).items;
    expect(await alerts()).toMatchObject([{ id, lockAlert: true }]);
    expect((await noticesOf(owner, order)).filter((kind) => kind === 'code_locked')).toHaveLength(
      1,
    );
    await owner.call(api.acknowledgeLock, { id });
    expect(await alerts()).toEqual([]);
  });

  it('can only fail after three locks, which returns stock and coupon', async () => {
    const couponCode = await newCoupon(market());
    const { shop, owner, driver, customer, person, id, read } = await atTheDoor(
      undefined,
      couponCode,
    );
    for (const lock of [1, 2, 3]) {
      await enterWrongCodes(driver, await read(), 5);
      if (lock < 3) await person.call(api.reissueCode, { id });
    }
    expect((await person.refusal(api.reissueCode, { id })).cause).toBe('no_new_codes');
    expect((await driver.refusal(api.enterCode, entryFor(await read()))).code).toBe('code_locked');
    await owner.call(api.failOrder, { id, reason: 'No code', goodsReturned: true });
    expect(await stockOf(shop)).toBe(100);
    expect((await market().order(customer, shop, 'placed', { couponCode })).discountPaise).toBe(
      10_00,
    );

    const admin = await market().admin();
    const worst = await admin.call(adminApi.listDriverLocks, { limit: 1 });
    expect(worst.items).toMatchObject([{ id: driver.id, supplierName: shop.name, locks: 3 }]);
    const rest = await admin.call(adminApi.listDriverLocks, {
      cursor: worst.nextCursor ?? undefined,
    });
    expect(rest.items.filter(({ locks }) => locks === 3)).toHaveLength(worst.nextCursor ? 0 : 1);
  });

  it('keeps a trail for supplier and admin, with the distance of a recent ping', async () => {
    const { owner, driver, person, order, id } = await atTheDoor();
    const socket = await openSocket(driver);
    const at = (await market().advance(0)).toISOString();
    const position = { lat: CONNAUGHT_PLACE.lat + 0.001, lon: CONNAUGHT_PLACE.lon };
    expect(await socket.send('driver:ping', { orderId: id, ...position, at })).toBeUndefined();
    await socket.close();
    await driver.refusal(api.enterCode, wrongEntryFor(order));
    await market().advance(3 * MINUTE);
    await driver.call(api.enterCode, entryFor(order));

    for (const party of [owner, await market().admin()]) {
      expect((await party.call(api.listCodeAttempts, { id })).items).toMatchObject([
        { driverName: 'Ravi Kumar', outcome: 'delivered', distanceMetres: null },
        { driverName: 'Ravi Kumar', outcome: 'wrong', distanceMetres: 111 },
      ]);
    }
    for (const party of [driver, person])
      expect((await party.refusal(api.listCodeAttempts, { id })).status).toBe(403);
  });
});
