import { z } from 'zod';
import { defineEndpoints } from '../endpoint';

export const WEEKS_CHARTED = 12;

/** Fewer searches than `shownFrom` could point to one household. */
export const unservedRules = { days: 30, shownFrom: 5 } as const;

const counts = z.record(z.string(), z.int());

const weekSchema = z.object({
  monday: z.iso.date(),
  /** Delivered in the week. */
  orders: z.int(),
  salesPaise: z.int(),
  feesPaise: z.int(),
  /** Of those who had a delivery in the week: who had none before it, and who had. */
  newCustomers: z.int(),
  returningCustomers: z.int(),
  /** Orders that closed undelivered, by their `closeCause` or else their status. */
  undelivered: counts,
  /** Problems reported, by kind. */
  problems: counts,
});
export type Week = z.output<typeof weekSchema>;

const coverageSchema = z.object({
  /** For each square of the grid, how many listed suppliers deliver to its centre. */
  reach: z.array(z.int()),
  /** Most searches first. `lat` and `lon` are the square's centre. */
  unserved: z.array(
    z.object({ square: z.int(), lat: z.number(), lon: z.number(), searches: z.int() }),
  ),
});
export type Coverage = z.output<typeof coverageSchema>;

export const growthEndpoints = defineEndpoints({
  getGrowth: {
    method: 'GET',
    path: '/admin/growth',
    summary: 'The last 12 weeks, oldest first. The last is this week so far',
    access: 'admin',
    reply: z.object({ weeks: z.array(weekSchema) }),
  },
  getCoverage: {
    method: 'GET',
    path: '/admin/coverage',
    summary: 'By 1 km square: how many suppliers deliver, and where searches found nobody',
    access: 'admin',
    reply: coverageSchema,
  },
});
