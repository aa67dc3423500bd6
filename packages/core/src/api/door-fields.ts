import { z } from 'zod';
import * as field from './fields';

/** `asked`: the right code was typed far from the door. `confirmed`: the customer says that the water came. */
export const farDeliveryStates = ['asked', 'confirmed'] as const;

/** What an order says of its last stretch. The defaults are for copies that phones kept from version 0.1.0. */
export const doorFields = {
  /** It is out, and its new driver has yet to tap Start. Until then they are not tracked. */
  awaitsStart: z.boolean().default(false),
  /** The driver says that they are at the door. */
  arrivedAt: field.instant.nullable().default(null),
  /** The driver could not deliver. It lasts until they are back at the door, or replaced. */
  setbackAt: field.instant.nullable().default(null),
  setbackReason: z.string().nullable().default(null),
  farDelivery: z.enum(farDeliveryStates).nullable().default(null),
  /** The shop's number, for the driver of an open order. */
  supplierPhone: z.string().nullable().default(null),
  /** Chat messages that my party has yet to read. */
  unreadMessages: z.int().default(0),
};
