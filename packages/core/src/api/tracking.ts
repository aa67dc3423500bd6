import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderRead } from './orders';

export const pingInput = field.point.extend({
  orderId: field.id,
  heading: z.number().min(0).max(360).nullish(),
  at: field.instantInput,
});
export type PingInput = z.output<typeof pingInput>;

export const driverPositionSchema = field.point.extend({
  heading: z.number().nullable(),
  at: field.instant,
});

export const trackingSchema = z.object({
  /** The supplier's pin, from acceptance on. */
  origin: field.point.nullable(),
  destination: field.point.nullable(),
  driver: driverPositionSchema.nullable(),
  route: z.array(field.point),
  etaMinutes: z.int().nullable(),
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
