import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

/** One driver's Indian day. */
export const driverDaySchema = z.object({
  day: z.string(),
  driverId: field.id,
  driverName: z.string(),
  delivered: z.int(),
  cansOut: z.int(),
  emptiesBack: z.int(),
  /** Deposits taken and given back included. */
  cashTakenPaise: z.int(),
  upiAtDoorPaise: z.int(),
  handedOverPaise: z.int(),
  /** At the end of the day, with what earlier days left. Negative when the shop owes the driver. */
  holdingPaise: z.int(),
  /** Delivered with no payment, or no deposit, recorded. */
  unpaid: z.array(z.object({ orderId: field.id, number: z.int(), amountPaise: z.int() })),
  handovers: z.array(
    z.object({
      id: field.id,
      amountPaise: z.int(),
      at: field.instant,
      reversed: z.boolean(),
      /** Why it was reversed. */
      reason: z.string().nullable(),
    }),
  ),
});
export type DriverDay = z.output<typeof driverDaySchema>;

/** Today, unless given. */
const query = z.object({ day: field.calendarDay.optional() });

export const daySheetEndpoints = defineEndpoints({
  getDaySheet: {
    method: 'GET',
    path: '/supplier/day-sheet',
    summary: "Each driver's deliveries, cans and cash on one day",
    access: 'staff',
    query,
    reply: field.pageOf(driverDaySchema),
  },
  downloadDaySheet: {
    method: 'GET',
    path: '/supplier/day-sheet.csv',
    summary: 'The day sheet as CSV',
    access: 'staff',
    query,
  },
  getMyDay: {
    method: 'GET',
    path: '/driver/day',
    summary: "My line of the supplier's day sheet",
    access: 'driver',
    query,
    reply: driverDaySchema,
  },
  recordHandover: {
    method: 'POST',
    path: '/supplier/handovers',
    summary: "Record cash that a driver handed in; safe to repeat. Answers with the driver's day",
    access: 'staff',
    body: z.object({
      driverId: field.id,
      amountPaise: field.wholeNumber(1, 2 ** 31 - 1),
      entryId: field.id,
    }),
    reply: driverDaySchema,
  },
  reverseHandover: {
    method: 'POST',
    path: '/supplier/handovers/:id/reverse',
    summary: 'Undo a mistaken handover by a reversing entry',
    access: 'staff',
    params: field.idParam,
    body: z.object({ reason: field.reason }),
    reply: driverDaySchema,
  },
});
