import { z } from 'zod';
import { deliveryCodeRules } from '../order-states';
import { DAY } from '../time';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderRead } from './orders';

export const deliveryCode = field.digits(deliveryCodeRules.digits);

/** How long before its sending the driver did it, by the phone's own clock. An older one counts as this old. */
const ageMs = z
  .int()
  .min(0)
  .overwrite((age) => Math.min(age, 30 * DAY))
  .nullish();

export const codeEntryInput = z.object({
  code: deliveryCode,
  /** Made on the phone for each entry. A repeat returns the first outcome and spends no try. */
  entryId: field.id,
  /** The newest code that the phone knew of. An entry for a replaced code spends no try. */
  codeVersion: field.wholeNumber(0, 100).nullish(),
  /** With it, the entry is for the code that was current when typed, even one that the phone had not heard of. */
  ageMs,
  /** Where it was typed; null if the phone did not know. Only its distance from the door is kept. */
  position: field.point.nullish(),
});

/** `wrong` and `locked` (the fifth wrong entry) spend a try; the rest were never compared. */
export const codeOutcomes = [
  'delivered',
  'wrong',
  'locked',
  'refused_locked',
  'replaced',
  'former_driver',
] as const;
export type CodeOutcome = (typeof codeOutcomes)[number];

export const codeAttemptSchema = z.object({
  id: field.id,
  driverName: z.string().nullable(),
  outcome: z.enum(codeOutcomes),
  codeVersion: z.int(),
  /** From where it was typed to the door, if that is known. */
  distanceMetres: z.int().nullable(),
  at: field.instant,
});
export type CodeAttempt = z.output<typeof codeAttemptSchema>;

export const deliveryEndpoints = defineEndpoints({
  enterCode: {
    ...orderAction,
    path: '/orders/:id/code',
    summary: "Driver: enter the customer's code",
    body: codeEntryInput,
  },
  markArrived: {
    ...orderAction,
    path: '/orders/:id/arrived',
    summary: 'Driver: tell the customer that I am at the door',
    body: z.object({ ageMs }),
  },
  cannotDeliver: {
    ...orderAction,
    path: '/orders/:id/cannot-deliver',
    summary: 'Driver: tell customer and supplier why not. The order stays open',
    body: z.object({ reason: field.reason, ageMs }),
  },
  confirmReceipt: {
    ...orderAction,
    path: '/orders/:id/received',
    summary: 'Customer: the water came, though the code was typed far from the door',
  },
  reissueCode: {
    ...orderAction,
    path: '/orders/:id/code/reissue',
    summary: 'Customer: unlock with a new code, twice at most',
  },
  acknowledgeLock: {
    ...orderAction,
    path: '/orders/:id/code/lock-seen',
    summary: 'Supplier: mark the lock alert as seen',
  },
  listCodeAttempts: {
    ...orderRead,
    path: '/orders/:id/code/attempts',
    summary: 'Supplier or admin: each entry, never its digits',
    query: field.pageQuery,
    reply: field.pageOf(codeAttemptSchema),
  },
});
