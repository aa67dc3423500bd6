import { api, dayAfter } from '@water/core';
import { EVENING, requested } from '../../support/schedules';
import { anyStaff, customers, ourStaff, type Rows } from '../row';
import type { Actor, World } from '../world';

const bothSides: Actor[] = ['customer', ...ourStaff];

const onSchedule =
  (fields: (world: World) => object = () => ({})) =>
  (world: World) => ({ id: world.schedule.id, ...fields(world) });

const laterDay =
  (days: number) =>
  ({ schedule }: World) => ({ day: dayAfter(schedule.firstDay, days) });

async function aRequest({ market, people, address, shop }: World) {
  return { id: (await requested(market, { person: people.customer, address }, shop)).id };
}

export const scheduleRows = {
  getUsual: { who: customers, input: ({ address }) => ({ addressId: address.id }) },
  getMonth: { who: customers },

  quoteSchedule: { who: ['customer'], input: (world) => world.scheduleRequest, readsOnly: true },
  requestSchedule: { who: ['customer'], input: (world) => world.scheduleRequest },
  listSchedules: { who: [...customers, ...anyStaff, 'admin'] },
  getSchedule: { who: [...bothSides, 'admin'], input: onSchedule() },
  acceptSchedule: { who: ourStaff, input: onSchedule(), ready: aRequest },
  declineSchedule: { who: ourStaff, input: onSchedule(), ready: aRequest },
  endSchedule: { who: bothSides, input: onSchedule(), spoils: true },
  skipScheduleDay: { who: bothSides, input: onSchedule(laterDay(1)) },
  restoreScheduleDay: {
    who: bothSides,
    input: onSchedule(laterDay(2)),
    async ready(world) {
      const skip = { id: world.schedule.id, ...laterDay(2)(world) };
      await world.people.customer.call(api.skipScheduleDay, skip);
    },
  },
  pauseSchedule: {
    who: ['customer'],
    input: onSchedule((world) => ({ until: laterDay(1)(world).day })),
  },
  resumeSchedule: {
    who: ['customer'],
    input: onSchedule(),
    async ready({ people, schedule: { id, firstDay } }) {
      await people.customer.call(api.pauseSchedule, { id, until: firstDay });
    },
  },
  agreeToTotal: {
    who: ['customer'],
    input: onSchedule(({ schedule }) => ({ expectedTotalPaise: schedule.totalPaise })),
    spoils: true,
    async ready({ market, people, shop, scheduleRequest }) {
      await people.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
      await market.advance(0);
      const quote = await people.customer.call(api.quoteSchedule, scheduleRequest);
      return { expectedTotalPaise: quote.totalPaise };
    },
  },
  changeSchedule: {
    who: ['customer'],
    input: onSchedule(({ scheduleRequest: { addressId, items, expectedTotalPaise } }) => ({
      addressId,
      items,
      expectedTotalPaise,
      window: EVENING,
    })),
  },
  setUsualDriver: {
    who: ourStaff,
    input: onSchedule(({ shop }) => ({ driverId: shop.driver.id })),
  },

  getSchedulePlan: { who: anyStaff },
  takeDayOff: { who: anyStaff, input: laterDay(3) },
  cancelDayOff: {
    who: anyStaff,
    input: laterDay(4),
    ready: (world) => world.people.owner.call(api.takeDayOff, laterDay(4)(world)),
  },
  countTouchedSchedules: { who: anyStaff, input: () => ({ freeFloors: 0 }), readsOnly: true },
  listMissedDays: { who: ['admin'] },
} satisfies Rows;
