import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const emptiesCount = field.wholeNumber(0, limits.empties);

/** Of a quote and an order. The deposit is no part of the total. */
export const depositFields = {
  /** For each can, at placement. 0 where the supplier takes none. */
  depositRatePaise: z.int().default(0),
  /** The customer's count, until the driver confirms one. Null means one for each can. */
  emptiesReturned: z.int().nullable().default(null),
  /** Due at the door or, once the count is confirmed, booked. Negative when it goes back. */
  depositPaise: z.int().default(0),
};

const depositLots = z.array(z.object({ cans: z.int(), ratePaise: z.int() }));

export const doorMoneyFields = {
  ...depositFields,
  emptiesConfirmed: z.boolean().default(false),
  /** Until then, what the customer has paid for the cans that they hold, oldest first. */
  depositsHeld: depositLots.default([]),
  /** The driver says that a cash order was paid by the supplier's UPI code. */
  upiAtDoor: z.boolean().default(false),
};

const held = z.object({ cansHeld: z.int(), depositPaise: z.int() });
const canHolderSchema = held.extend({
  /** The customer's. */
  id: field.id,
  name: z.string(),
  /** The latest on which they paid a deposit. It tells namesakes apart. */
  orderNumber: z.int(),
  /** Oldest first, which is the order in which they are paid back. */
  lots: depositLots,
});
export type CanHolder = z.output<typeof canHolderSchema>;

export const canEndpoints = defineEndpoints({
  listMyCans: {
    method: 'GET',
    path: '/me/cans',
    summary: 'The cans that I hold on deposit, for each supplier',
    access: 'signed_in',
    reply: field.pageOf(held.extend({ supplierId: field.id, supplierName: z.string() })),
  },
  listCanHolders: {
    method: 'GET',
    path: '/supplier/cans',
    summary: "Who holds my supplier's cans on deposit",
    access: 'staff',
    query: field.pageQuery,
    reply: field.pageOf(canHolderSchema),
  },
  returnCans: {
    method: 'POST',
    path: '/supplier/cans/returns',
    summary: 'Record cans brought back with no order, and their deposit paid out; safe to repeat',
    access: 'staff',
    body: z.object({
      customerId: field.id,
      cans: field.wholeNumber(1, limits.empties),
      entryId: field.id,
    }),
    reply: z.object({ returnedPaise: z.int() }),
  },
});
