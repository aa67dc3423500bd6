import { z } from 'zod';
import { weekdays } from '../hours';
import { scheduleRules } from '../schedule-rules';
import { orderItemSchema, quoteSchema } from './bill';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { basketInput } from './orders';
import { shopSettings, vettedFields } from './shop';

export const scheduleStatuses = ['requested', 'active', 'declined', 'lapsed', 'ended'] as const;
export const scheduleEndings = [
  'finished',
  'customer',
  'supplier',
  'address_deleted',
  'blocked',
  'account',
] as const;
export type ScheduleEnding = (typeof scheduleEndings)[number];

export const dayOutcomes = ['ordered', 'skipped', 'missed'] as const;
/** Why a day is skipped. */
// prettier-ignore
export const skipReasons = [
  'customer', 'supplier', 'day_off', 'paused', 'price_rose', 'deletion_pending',
] as const;
/** Why a day is missed. */
// prettier-ignore
export const missReasons = [
  'outage', 'window_gone', 'product_gone', 'out_of_range', 'supplier_unavailable',
  'account_suspended', 'limit_reached',
] as const;
export type MissReason = (typeof missReasons)[number];
export const dayReasons = [...skipReasons, ...missReasons] as const;
export type DayReason = (typeof dayReasons)[number];

export const scheduleDaySchema = z.object({
  day: z.string(),
  /** `planned` until its order is made. A day still to come may already be `skipped`. */
  outcome: z.enum([...dayOutcomes, 'planned']),
  reason: z.enum(dayReasons).nullable(),
  orderId: field.id.nullable(),
  /** Its order time has come, so the outcome is final. */
  settled: z.boolean(),
});
export type ScheduleDay = z.output<typeof scheduleDaySchema>;

const termsSchema = z.object({
  addressId: field.id,
  /** Null once deleted and, for the supplier, once the schedule is over. */
  address: z.object({ line: z.string(), floor: z.int(), hasLift: z.boolean() }).nullable(),
  items: z.array(orderItemSchema),
  window: field.deliveryWindow,
  /** At today's prices. Above `agreedTotalPaise`, days are skipped until the customer agrees. */
  totalPaise: z.int(),
});

export const scheduleSchema = termsSchema.extend({
  id: field.id,
  status: z.enum(scheduleStatuses),
  ending: z.enum(scheduleEndings).nullable(),
  customerId: field.id,
  customerName: z.string(),
  supplierId: field.id,
  supplierName: z.string(),
  /** The usual driver. Not for the customer. */
  driverId: field.id.nullable(),
  firstDay: z.string(),
  everyDays: z.int().nullable(),
  weekdays: z.array(z.enum(weekdays)).nullable(),
  agreedTotalPaise: z.int(),
  /** The first day back. */
  pausedUntil: z.string().nullable(),
  /** What would make its next day missed, as things stand. */
  obstacle: z.enum(missReasons).nullable(),
  /** New terms. They wait for the supplier while `lapsesAt` is set, and then for the next day. */
  change: termsSchema.nullable(),
  /** Set while the supplier's answer is awaited. */
  lapsesAt: field.instant.nullable(),
  /** The next day that is not skipped. */
  nextDay: z.string().nullable(),
  /** The last month's days and the next four weeks', in order. */
  days: z.array(scheduleDaySchema),
  createdAt: field.instant,
});
export type Schedule = z.output<typeof scheduleSchema>;

export function isLiveSchedule({ status }: Pick<Schedule, 'status'>): boolean {
  return status === 'requested' || status === 'active';
}

const loadSchema = z.object({
  window: field.deliveryWindow,
  stops: z.int(),
  items: z.array(orderItemSchema),
});

const planSchema = z.object({
  /** Soonest to lapse first, each beside what is booked in its window on its first day. */
  requests: z.array(z.object({ schedule: scheduleSchema, day: z.string(), booked: loadSchema })),
  /** Today and tomorrow. */
  days: z.array(
    z.object({
      day: z.string(),
      windows: z.array(loadSchema),
      /** How many are lacking of each product, for the orders still to be made up to this day. */
      short: z.array(orderItemSchema),
    }),
  ),
  daysOff: z.array(z.string()),
});
export type SchedulePlan = z.output<typeof planSchema>;

const basket = basketInput.pick({ supplierId: true, addressId: true, items: true });
const termsInput = { window: field.deliveryWindow, expectedTotalPaise: field.paise };
const onDay = z.object({ day: field.calendarDay });

const action = {
  method: 'POST',
  access: 'signed_in',
  params: field.idParam,
  reply: scheduleSchema,
} as const;
const dayOff = {
  path: '/supplier/days-off/:day',
  access: 'staff',
  params: onDay,
  reply: field.done,
} as const;

export const scheduleEndpoints = defineEndpoints({
  quoteSchedule: {
    method: 'POST',
    path: '/schedules/quote',
    summary: "Price a basket for a later day, whatever the shop's hours and stock are now",
    access: 'customer',
    body: basket,
    reply: quoteSchema,
  },
  requestSchedule: {
    method: 'POST',
    path: '/schedules',
    summary: 'Ask for one later delivery, or a standing order',
    access: 'customer',
    retryKey: true,
    body: basket
      .extend({
        ...termsInput,
        firstDay: field.calendarDay,
        everyDays: field.wholeNumber(1, scheduleRules.longestGapDays).nullish(),
        weekdays: z
          .array(z.string().trim().toLowerCase().pipe(z.enum(weekdays)))
          .min(1, 'must name a weekday')
          .transform((chosen) => weekdays.filter((day) => chosen.includes(day)))
          .nullish(),
      })
      .refine((body) => !(body.everyDays && body.weekdays), {
        path: ['weekdays'],
        error: 'cannot be given with everyDays',
      }),
    reply: scheduleSchema,
  },
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    summary: "My schedules, my supplier's or, for an admin, all; newest first",
    access: 'signed_in',
    query: field.pageQuery.extend({
      live: field.queryFlag.optional(),
      supplierId: field.id.optional(),
      customerId: field.id.optional(),
    }),
    reply: field.pageOf(scheduleSchema),
  },
  getSchedule: { ...action, method: 'GET', path: '/schedules/:id', summary: 'A schedule' },
  acceptSchedule: {
    ...action,
    path: '/schedules/:id/accept',
    summary: 'Supplier: accept the request, or its change',
  },
  declineSchedule: {
    ...action,
    path: '/schedules/:id/decline',
    summary: 'Supplier: decline the request, or its change',
  },
  endSchedule: { ...action, path: '/schedules/:id/end', summary: 'Customer or supplier: end it' },
  skipScheduleDay: {
    ...action,
    path: '/schedules/:id/skip',
    summary: 'Customer or supplier: skip a day whose order is not yet made',
    body: onDay,
  },
  restoreScheduleDay: {
    ...action,
    path: '/schedules/:id/unskip',
    summary: 'Customer or supplier: take back my own skip',
    body: onDay,
  },
  pauseSchedule: {
    ...action,
    path: '/schedules/:id/pause',
    summary: 'Customer: skip every day before `until`',
    body: z.object({ until: field.calendarDay }),
  },
  resumeSchedule: { ...action, path: '/schedules/:id/resume', summary: 'Customer: end a pause' },
  agreeToTotal: {
    ...action,
    path: '/schedules/:id/agree',
    summary: "Customer: agree to today's total",
    body: z.object({ expectedTotalPaise: field.paise }),
  },
  changeSchedule: {
    ...action,
    path: '/schedules/:id/change',
    summary: 'Customer: ask for another basket, address or window. The old terms run meanwhile',
    body: basket.omit({ supplierId: true }).extend(termsInput),
  },
  setUsualDriver: {
    ...action,
    path: '/schedules/:id/driver',
    summary: 'Supplier: name the driver who gets its orders, or nobody',
    body: z.object({ driverId: field.id.nullable() }),
  },
  getSchedulePlan: {
    method: 'GET',
    path: '/supplier/plan',
    summary: "Requests to answer, and today's and tomorrow's load by window",
    access: 'staff',
    reply: planSchema,
  },
  takeDayOff: { ...dayOff, method: 'PUT', summary: 'Skip a day for every schedule' },
  cancelDayOff: { ...dayOff, method: 'DELETE', summary: 'Deliver on that day after all' },
  countTouchedSchedules: {
    method: 'POST',
    path: '/supplier/plan/touched',
    summary: 'How many schedules an edit of a product, or these settings, would touch',
    access: 'staff',
    body: shopSettings
      .pick({ floorRatePaise: true, freeFloors: true, deliveryWindows: true })
      .extend(vettedFields.pick({ lat: true, lon: true, serviceRadiusKm: true }).shape)
      .extend({ productId: field.id })
      .partial(),
    reply: z.object({ count: z.int() }),
  },
});
