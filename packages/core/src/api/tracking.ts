import { z } from 'zod';
import { MINUTE } from '../time';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderRead } from './orders';

/** An older ping no longer says where the driver is. The phone and the server both drop it. */
export const PING_SHELF_LIFE = 5 * MINUTE;

/** It names one order that the driver has started, and serves them all. */
export const pingInput = field.point.extend({
  orderId: field.id,
  heading: z.number().min(0).max(360).nullish(),
  at: field.instantInput,
  /** The phone's clock as it sends. With it, a clock that is off does not make `at` wrong. */
  sentAt: field.instantInput.nullish(),
});
export type PingInput = z.output<typeof pingInput>;

export const driverPositionSchema = field.point.extend({
  heading: z.number().nullable(),
  at: field.instant,
  /** How old it was when sent, since the reader's clock may be off too. */
  ageSeconds: z.int(),
});

export const trackingSchema = z.object({
  /** The supplier's pin, from acceptance on. */
  origin: field.point.nullable(),
  destination: field.point.nullable(),
  driver: driverPositionSchema.nullable(),
  route: z.array(field.point),
  etaMinutes: z.int().nullable(),
  /** How many doors the driver goes to first. The ETA counts them. */
  stopsAhead: z.int().nullable(),
});
export type Tracking = z.output<typeof trackingSchema>;

export const trackingEndpoints = defineEndpoints({
  getTracking: {
    ...orderRead,
    path: '/orders/:id/tracking',
    summary: 'Where an order is, with its route and ETA',
    reply: trackingSchema,
  },
});
