import { api, dayAfter, HOUR, MINUTE, type Schedule, weekdayOf } from '@water/core';
import { adminApi } from '@water/core/admin';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import type { ShopFields } from '../../../test/support/market';
import {
  EVENING,
  goTo,
  MORNING,
  requested,
  running,
  scheduleRequest,
  todayIn,
  withWindows,
} from '../../../test/support/schedules';
import { engines, useServer } from '../../../test/support/server';
import { FIXED_SMS_CODE } from '../../modes/trial-config';

describe.each(engines)('schedules on %s', (engine) => {
  const market = useServer({ engine });
  /** Day 0 is today, and it is noon. */
  let day: (count: number) => string;
  beforeEach(async () => {
    const today = dayAfter(await todayIn(market()), 1);
    day = (count) => dayAfter(today, count);
    await goTo(market(), today, '12:00');
  });

  const at = (count: number, time = '06:00:01') => goTo(market(), day(count), time);
  const kindsOf = async (person: Person) =>
    (await person.call(api.listNotifications)).items.map(({ kind }) => kind);

  async function arrange(fields: ShopFields = {}, make = running) {
    const shop = await market().shop({ ...withWindows, ...fields });
    const customer = await market().customer();
    const { person } = customer;
    const schedule = await make(market(), customer, shop, { firstDay: day(1) });
    const { id } = schedule;
    const read = () => person.call(api.getSchedule, { id });
    const on = async (count: number) => (await read()).days.find((each) => each.day === day(count));
    const order = async (count: number) =>
      person.call(api.getOrder, { id: (await on(count))!.orderId! });
    const setPrice = async (unitPricePaise: number) => {
      await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise });
      await market().advance(0);
    };
    return { shop, customer, person, schedule, id, read, on, order, setPrice };
  }

  test('a closed shop’s schedule makes an accepted cash order for its usual driver', async () => {
    const { shop, person, id, schedule, order } = await arrange({ isOpen: false });
    await shop.owner.call(api.setUsualDriver, { id, driverId: shop.driver.id });
    await at(0, '19:00:01');
    expect(await kindsOf(person)).toEqual(['schedule_reminder', 'schedule_accepted']);
    await at(1, '05:59');
    expect((await person.call(api.listOrders)).items).toEqual([]);
    await at(1);
    expect(await order(1)).toMatchObject({
      status: 'accepted',
      scheduleId: id,
      paymentMethod: 'cash',
      driverId: shop.driver.id,
      totalPaise: schedule.totalPaise,
    });
    const tracking = await person.call(api.getTracking, { id: (await order(1)).id });
    expect(tracking.etaMinutes, 'not before the window opens').toBe(60);
    await at(1, '11:59');
    expect((await order(1)).stalled).toBe(false);
    await at(1, '12:00:01');
    expect((await order(1)).stalled).toBe(true);
  });

  test('short stock is warned of the evening before, and leaves the order placed', async () => {
    const { shop, order } = await arrange({ products: [{ inStock: 1 }] });
    await at(0, '19:00:01');
    const [, tomorrow] = (await shop.owner.call(api.getSchedulePlan)).days;
    expect(tomorrow).toMatchObject({
      windows: [{ window: MORNING, stops: 1, items: [{ qty: 2 }] }],
      short: [{ qty: 1 }],
    });
    await at(1);
    expect((await order(1)).status).toBe('placed');
    expect((await kindsOf(shop.owner)).slice(0, 2)).toEqual(['window_orders_wait', 'stock_short']);
    await market().advance(15 * MINUTE);
    expect((await order(1)).status).toBe('expired');
  });

  test('a rise is asked about at once and skips days until agreed; a fall just applies', async () => {
    const { person, id, schedule, on, order, setPrice } = await arrange();
    await setPrice(45_00);
    expect((await kindsOf(person))[0]).toBe('schedule_price_rose');
    await at(1);
    expect(await on(1)).toMatchObject({ outcome: 'skipped', reason: 'price_rose' });
    const agree = (rise: number) => ({ id, expectedTotalPaise: schedule.totalPaise + rise });
    expect(await person.refusal(api.agreeToTotal, agree(5_00))).toMatchObject({
      code: 'price_changed',
    });
    expect((await person.call(api.agreeToTotal, agree(10_00))).nextDay).toBe(day(2));
    await setPrice(30_00);
    await at(2);
    expect((await order(2)).totalPaise).toBe(schedule.totalPaise - 20_00);
  });

  test('resuming after the order time names the next day, and makes nothing late', async () => {
    const { person, id, on } = await arrange();
    await person.call(api.pauseSchedule, { id, until: day(5) });
    await at(1, '06:30');
    expect((await person.call(api.resumeSchedule, { id })).nextDay).toBe(day(2));
    await market().advance(MINUTE);
    expect(await on(1)).toMatchObject({ outcome: 'skipped', reason: 'paused' });
    expect((await person.call(api.listOrders)).items).toEqual([]);
    expect(await person.refusal(api.restoreScheduleDay, { id, day: day(1) })).toMatchObject({
      cause: 'too_late',
    });
  });

  test('a change waits for the supplier, and for a day that it is not too late for', async () => {
    const { shop, customer, person, schedule } = await arrange();
    await person.call(api.endSchedule, schedule);
    const { id } = await running(market(), customer, shop, { window: EVENING, firstDay: day(0) });
    const items = [{ productId: shop.product.id, qty: 3 }];
    const change = { ...(await scheduleRequest(market(), customer, shop, { items })), id };
    await person.call(api.changeSchedule, change);
    expect(await shop.owner.call(api.acceptSchedule, { id })).toMatchObject({ window: EVENING });
    await at(0, '16:00:01');
    await at(1);
    const made = (await person.call(api.listOrders)).items;
    expect(made.map((order) => order.items[0]?.qty)).toEqual([3, 2]);
  });

  test('a request lapses when its first order would be made', async () => {
    const { shop, id, read } = await arrange({}, requested);
    expect((await shop.owner.call(api.getSchedulePlan)).requests).toMatchObject([{ day: day(1) }]);
    await at(1);
    expect(await read()).toMatchObject({ status: 'lapsed', days: [] });
    expect(await shop.owner.refusal(api.acceptSchedule, { id })).toMatchObject({
      code: 'invalid_state',
    });
  });

  test('a day off and a deletion request skip, and an outage misses', async () => {
    const { shop, person, on } = await arrange();
    await shop.owner.call(api.takeDayOff, { day: day(1) });
    expect((await kindsOf(person))[0]).toBe('schedule_day_off');
    await at(2, '09:00:01');
    await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'deletion' });
    await person.call(api.requestDeletion, { code: FIXED_SMS_CODE });
    await at(3);
    const reasons = [await on(1), await on(2), await on(3)].map((each) => each?.reason);
    expect(reasons).toEqual(['day_off', 'outage', 'deletion_pending']);
    const missed = await (
      await market().admin()
    ).call(adminApi.listMissedDays, { supplierId: shop.id });
    expect(missed.items).toMatchObject([{ day: day(2), reason: 'outage' }]);
  });

  test('a deleted address and a block end it', async () => {
    const [moved, barred] = [await arrange(), await arrange()];
    await moved.person.call(api.deleteAddress, moved.customer.address);
    await barred.shop.owner.call(
      api.blockCustomer,
      await market().order(barred.customer, barred.shop),
    );
    await market().advance(0);
    const endings = [await moved.read(), await barred.read()].map(({ ending }: Schedule) => ending);
    expect(endings).toEqual(['address_deleted', 'blocked']);
  });

  test('a supplier learns how many schedules an edit touches', async () => {
    const { shop, read } = await arrange();
    const count = async (edit: object) =>
      (await shop.owner.call(api.countTouchedSchedules, edit)).count;
    expect(await count({ floorRatePaise: 20_00, deliveryWindows: [MORNING] })).toBe(0);
    for (const edit of [
      { productId: shop.product.id },
      { deliveryWindows: [EVENING] },
      { serviceRadiusKm: 0.5 },
    ])
      expect(await count(edit)).toBe(1);
    await shop.owner.call(api.updateShop, { deliveryWindows: [EVENING] });
    await market().advance(HOUR);
    expect((await read()).obstacle).toBe('window_gone');
  });

  test('bad input is named', async () => {
    const { shop, customer, person, id } = await arrange();
    const good = await scheduleRequest(market(), customer, shop);
    for (const [fields, words] of [
      [{ firstDay: day(-1) }, 'firstDay is in the past'],
      [{ firstDay: day(15) }, 'firstDay must be within 14 days'],
      [{ firstDay: day(0) }, `The next is 07:00 to 09:00 on ${day(1)}`],
      [{ window: { open: '10', close: '11' } }, 'window is not offered'],
      [{ everyDays: null, weekdays: [] }, 'must name a weekday'],
      [{ weekdays: [weekdayOf(day(1))] }, 'cannot be given with everyDays'],
    ] as const)
      expect((await person.refusal(api.requestSchedule, { ...good, ...fields })).message).toContain(
        words,
      );
    expect(await person.refusal(api.pauseSchedule, { id, until: day(0) })).toMatchObject({
      field: 'until',
    });
  });
});
