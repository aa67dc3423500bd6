import { api, MINUTE, SECOND } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import type { Person } from '../../../test/support/client';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { enterWrongCodes, entryFor, noticesOf, wrongEntryFor } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

const metresAway = (metres: number) => ({
  ...CONNAUGHT_PLACE,
  lat: CONNAUGHT_PLACE.lat + metres / 111_195,
});

async function onTheRoad(
  stage: 'accepted' | 'out_for_delivery' = 'out_for_delivery',
  address = {},
) {
  const [shop, customer] = [await market().shop(), await market().customer(address)];
  const order = await market().order(customer, shop, stage);
  const { id } = order;
  async function handOver() {
    const relief = await market().member(shop.owner, 'driver');
    await shop.owner.call(api.assignDriver, { id, driverId: relief.id });
    return relief;
  }
  const trail = async () => (await shop.owner.call(api.listCodeAttempts, { id })).items.reverse();
  return { ...shop, person: customer.person, order, id, handOver, trail };
}

async function send(sender: Person, event: 'driver:ping' | 'chat:send', data: object) {
  const socket = await openSocket(sender);
  const refusal = await socket.send(event, data);
  await socket.close();
  return refusal;
}

async function ping(driver: Person, orderId: string, point: object) {
  const at = (await market().advance(SECOND)).toISOString();
  return send(driver, 'driver:ping', { orderId, ...point, at });
}

describe('words from the door', () => {
  it('tells of an arrival and of a setback once each, and the code still delivers', async () => {
    const { owner, driver, person, order, id } = await onTheRoad();
    await market().advance(MINUTE);
    await market().advance(3 * MINUTE);
    const setback = { id, reason: 'Nobody is at home' };
    for (let tap = 0; tap < 2; tap++) await driver.call(api.markArrived, { id });
    for (let tap = 0; tap < 2; tap++) await driver.call(api.cannotDeliver, setback);
    expect(await person.call(api.getOrder, { id })).toMatchObject({
      status: 'out_for_delivery',
      arrivedAt: null,
      setbackReason: setback.reason,
    });
    expect((await noticesOf(person, order)).slice(-2)).toEqual([
      'driver_arrived',
      'cannot_deliver',
    ]);
    expect(
      (await noticesOf(owner, order)).filter((kind) => kind === 'cannot_deliver'),
    ).toHaveLength(1);
    await market().advance(MINUTE);
    expect(market().sms.sent).toContainEqual(
      expect.objectContaining({ phone: person.phone, template: 'cannot_deliver' }),
    );

    expect(await driver.call(api.markArrived, { id })).toMatchObject({
      setbackAt: null,
      setbackReason: null,
    });
    expect((await driver.call(api.enterCode, entryFor(order))).status).toBe('delivered');
  });

  it('records an arrival that waited long for signal, and calls nobody to the door', async () => {
    const { driver, person, order, id } = await onTheRoad();
    const now = await market().advance(30 * MINUTE);
    const { arrivedAt } = await driver.call(api.markArrived, { id, ageMs: 20 * MINUTE });
    expect(Date.parse(arrivedAt as string)).toBeLessThan(now.getTime() - 15 * MINUTE);
    expect(await noticesOf(person, order)).not.toContain('driver_arrived');
  });

  it('takes neither before Start', async () => {
    const { driver, id } = await onTheRoad('accepted');
    expect((await driver.refusal(api.markArrived, { id })).code).toBe('invalid_state');
    expect((await driver.refusal(api.cannotDeliver, { id, reason: 'No' })).code).toBe(
      'invalid_state',
    );
  });

  it("shows the driver who receives, the note and the shop's number, until the order closes", async () => {
    const door = { receiverName: 'Kamla', note: 'Ring twice' };
    const { driver, order, id } = await onTheRoad('out_for_delivery', door);
    expect(await driver.call(api.getOrder, { id })).toMatchObject({
      addressSnapshot: door,
      supplierPhone: expect.stringMatching(/\d{10}/),
    });
    expect(await driver.call(api.enterCode, entryFor(order))).toMatchObject({
      addressSnapshot: null,
      supplierPhone: null,
    });
  });
});

describe('where and when a code was typed', () => {
  it('takes the distance from the entry, and never from a ping before the signal went', async () => {
    const { driver, order, id, trail } = await onTheRoad();
    await ping(driver, id, metresAway(500));
    await driver.refusal(api.enterCode, { ...wrongEntryFor(order), position: null });
    await driver.call(api.enterCode, { ...entryFor(order), position: CONNAUGHT_PLACE, ageMs: 0 });
    expect((await trail()).map(({ distanceMetres }) => distanceMetres)).toEqual([null, 0]);
  });

  it.each([
    [300, null],
    [565, 'asked'],
  ])('delivers from %i m, with the flag %s', async (metres, farDelivery) => {
    const { owner, driver, person, order, id } = await onTheRoad();
    await driver.call(api.enterCode, { ...entryFor(order), position: metresAway(metres) });
    expect(await owner.call(api.getOrder, { id })).toMatchObject({
      status: 'delivered',
      farDelivery,
    });
    const admin = await market().admin();
    const isListed = async () =>
      (await admin.call(adminApi.findOrders, { concern: 'far' })).items.some((it) => it.id === id);
    const isFar = farDelivery !== null;
    expect((await noticesOf(owner, order)).includes('code_typed_far')).toBe(isFar);
    expect((await noticesOf(person, order)).includes('did_water_come')).toBe(isFar);
    expect(await isListed()).toBe(isFar);
    expect((await person.attempt(api.confirmReceipt, { id })).ok).toBe(isFar);
    expect(await isListed()).toBe(false);
  });

  it('holds an entry to the code that was current when it was typed', async () => {
    const { driver, person, order, id } = await onTheRoad();
    await enterWrongCodes(driver, order, 5);
    await market().advance(10 * MINUTE);
    const renewed = await person.call(api.reissueCode, { id });
    await market().advance(10 * MINUTE);
    const typed = (ageMs: number) => ({ ...entryFor(renewed), codeVersion: 1, ageMs });
    expect(await driver.refusal(api.enterCode, typed(15 * MINUTE))).toMatchObject({
      code: 'code_replaced',
      attemptsLeft: 5,
    });
    expect((await driver.call(api.enterCode, typed(5 * MINUTE))).status).toBe('delivered');
  });
});

describe('a change of driver', () => {
  it("never compares a former driver's code, shows it in the trail, and alerts the supplier once", async () => {
    const { owner, driver, person, order, id, handOver, trail } = await onTheRoad();
    await handOver();
    for (let sent = 0; sent < 7; sent++) {
      const refusal = await driver.refusal(
        api.enterCode,
        sent % 2 ? wrongEntryFor(order) : entryFor(order),
      );
      expect(refusal).toMatchObject({ status: 404, cause: 'former_driver' });
    }
    expect((await trail()).map(({ outcome }) => outcome)).toEqual(Array(5).fill('former_driver'));
    expect(
      (await noticesOf(owner, order)).filter((kind) => kind === 'code_from_former_driver'),
    ).toHaveLength(1);
    expect(await person.call(api.getOrder, { id })).toMatchObject({
      status: 'out_for_delivery',
      codeAttempts: 0,
    });
  });

  it('tracks the new driver only from their own tap', async () => {
    const { driver, person, id, handOver } = await onTheRoad();
    await ping(driver, id, metresAway(900));
    await driver.call(api.markArrived, { id });
    const relief = await handOver();
    expect(await person.call(api.getOrder, { id })).toMatchObject({
      awaitsStart: true,
      arrivedAt: null,
    });
    expect(await ping(relief, id, metresAway(700))).toMatchObject({ code: 'invalid_state' });
    expect((await person.call(api.getTracking, { id })).driver).toBeNull();
    await relief.call(api.startDelivery, { id });
    await ping(relief, id, metresAway(600));
    expect((await person.call(api.getTracking, { id })).driver).toMatchObject(metresAway(600));
  });

  it('promises no time while the order has no driver', async () => {
    const { owner, driver, person, id } = await onTheRoad();
    await owner.call(api.removeMember, { id: driver.id });
    expect(await person.call(api.getTracking, { id })).toMatchObject({
      driver: null,
      etaMinutes: null,
    });
  });

  it('counts unread messages for each party, and all of them for a driver who comes later', async () => {
    const { owner, driver, person, id, handOver } = await onTheRoad();
    const unreadOf = (...readers: Person[]) =>
      Promise.all(readers.map(async (it) => (await it.call(api.getOrder, { id })).unreadMessages));
    for (const text of ['Bell is broken', 'Knock'])
      await send(person, 'chat:send', { orderId: id, text });
    expect(await unreadOf(person, owner, driver)).toEqual([0, 2, 2]);
    const { items } = await owner.call(api.listMessages, { id });
    await owner.call(api.markMessagesRead, { id, upTo: items.at(-1)?.id });
    await driver.call(api.markMessagesRead, { id });
    expect(await unreadOf(owner, driver)).toEqual([1, 0]);
    expect(await unreadOf(await handOver())).toEqual([2]);
  });
});
