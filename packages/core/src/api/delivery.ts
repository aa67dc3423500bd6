import { z } from 'zod';
import { deliveryCodeRules } from '../order-states';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderRead } from './orders';

export const deliveryCode = field.digits(deliveryCodeRules.digits);

export const codeEntryInput = z.object({
  code: deliveryCode,
  /** Made on the phone for each entry. A repeat returns the first outcome and spends no try. */
  entryId: field.id,
  /** The code that the entry was made for. If it has been replaced, no try is spent. */
  codeVersion: field.wholeNumber(0, 100).nullish(),
});

/** `wrong` and `locked` (the fifth wrong entry) spend a try; `refused_locked` and `replaced` do not. */
export const codeOutcomes = ['delivered', 'wrong', 'locked', 'refused_locked', 'replaced'] as const;
export type CodeOutcome = (typeof codeOutcomes)[number];

export const codeAttemptSchema = z.object({
  id: field.id,
  driverName: z.string().nullable(),
  outcome: z.enum(codeOutcomes),
  codeVersion: z.int(),
  /** From the driver's last recent ping to the door. */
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
