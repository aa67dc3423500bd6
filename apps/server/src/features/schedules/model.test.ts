import { api, dayAfter, type Span, type Weekday } from '@water/core';
import { adminApi } from '@water/core/admin';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  EVENING,
  goTo,
  MORNING,
  running,
  scheduleRequest,
  todayIn,
  withWindows,
} from '../../../test/support/schedules';
import { useServer } from '../../../test/support/server';

const market = useServer();
const DAYS = 60;

/** What happens on one night, after both windows. */
const night = fc.record({
  deed: fc.constantFrom(
    'skip',
    'pause',
    'resume',
    'edit',
    'price',
    'agree',
    'agree',
    'suspend',
    'dayOff',
    'outage',
    'rest',
    'rest',
  ),
  which: fc.nat(2),
  size: fc.integer({ min: 1, max: 3 }),
});

/** The rules, written again without the product's code. */
interface Model {
  id: string;
  isDue(count: number): boolean;
  qty: number;
  window: Span;
  agreed: number;
  pausedUntil: number;
  skips: Set<number>;
}

test('over 60 days each day has one outcome, and no order is above the agreed total', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(new Date().getTimezoneOffset()).toBeGreaterThan(0);

  const start = dayAfter(await todayIn(market()), 1);
  const day = (count: number) => dayAfter(start, count);
  await goTo(market(), start, '21:00');
  const shop = await market().shop({ ...withWindows, products: [{ inStock: 900 }] });
  const [admin, customer] = [await market().admin(), await market().customer()];
  const { person } = customer;
  const rhythms: [object, Model['isDue']][] = [
    [{ everyDays: 1 }, () => true],
    [{ everyDays: 3 }, (count) => count % 3 === 1],
    [
      { everyDays: null, weekdays: ['mon', 'thu', 'sun'] satisfies Weekday[] },
      (count) => [1, 4, 0].includes(new Date(day(count)).getUTCDay()),
    ],
  ];
  const models: Model[] = [];
  for (const [rhythm, isDue] of rhythms) {
    const { id, totalPaise } = await running(market(), customer, shop, {
      ...rhythm,
      firstDay: day(1),
    });
    models.push({
      id,
      isDue,
      qty: 2,
      window: MORNING,
      agreed: totalPaise,
      pausedUntil: 0,
      skips: new Set(),
    });
  }
  let price = shop.product.unitPricePaise;
  const fee = models[0]!.agreed - 2 * price;
  const totalOf = ({ qty }: Model) => qty * price + fee;
  const daysOff = new Set<number>();
  const expected: string[] = [];

  for (const [tonight, { deed, which, size }] of fc.sample(night, DAYS).entries()) {
    const model = models[which]!;
    const { id } = model;
    const [next, later] = [tonight + 1, tonight + size];
    if (deed === 'skip' && model.isDue(later)) {
      await person.call(api.skipScheduleDay, { id, day: day(later) });
      model.skips.add(later);
    } else if (deed === 'pause') {
      model.pausedUntil = later + 1;
      await person.call(api.pauseSchedule, { id, until: day(later + 1) });
    } else if (deed === 'resume') {
      model.pausedUntil = 0;
      await person.call(api.resumeSchedule, { id });
    } else if (deed === 'edit') {
      Object.assign(model, { qty: size, window: model.window === MORNING ? EVENING : MORNING });
      const terms = { window: model.window, items: [{ productId: shop.product.id, qty: size }] };
      const request = await scheduleRequest(market(), customer, shop, terms);
      await person.call(api.changeSchedule, { ...request, id });
      await shop.owner.call(api.acceptSchedule, { id });
      model.agreed = totalOf(model);
    } else if (deed === 'price') {
      price = 30_00 + size * 5_00;
      await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: price });
    } else if (deed === 'agree') {
      model.agreed = totalOf(model);
      await person.call(api.agreeToTotal, { id, expectedTotalPaise: model.agreed });
    } else if (deed === 'dayOff') {
      daysOff.add(later);
      await shop.owner.call(api.takeDayOff, { day: day(later) });
    } else if (deed === 'suspend')
      await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Papers' });

    for (const each of models.filter(({ isDue }) => isDue(next))) {
      const rose = totalOf(each) > each.agreed;
      const outcome = [
        each.skips.has(next) && 'skipped customer',
        next < each.pausedUntil && 'skipped paused',
        daysOff.has(next) && 'skipped day_off',
        deed === 'suspend' && 'missed supplier_unavailable',
        rose && 'skipped price_rose',
        deed === 'outage' && 'missed outage',
        `ordered ${totalOf(each)}`,
      ].find(Boolean);
      expected.push(`${each.id} ${day(next)} ${outcome}`);
    }
    for (const time of deed === 'outage' ? ['21:00'] : ['06:10', '16:10', '21:00'])
      await goTo(market(), day(next), time);
    if (deed === 'suspend')
      await admin.call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });
    for (const order of (await shop.owner.call(api.listOrders, { view: 'open' })).items)
      await shop.owner.call(api.failOrder, { id: order.id, reason: 'Nobody home' });
  }

  const { schedule_days: days, orders } = await market().dump();
  const totalFor = (id: unknown) => orders!.find((order) => order.id === id)?.total_paise;
  const settled = days!.filter((row) => String(row.day) <= day(DAYS));
  const seen = settled.map(
    (row) => `${row.schedule_id} ${row.day} ${row.outcome} ${row.reason ?? totalFor(row.order_id)}`,
  );
  expect(seen.sort()).toEqual(expected.sort());
  expect(orders).toHaveLength(expected.filter((line) => line.includes('ordered')).length);
  expect(new Set(settled.map((row) => row.outcome)).size).toBe(3);
}, 180_000);
