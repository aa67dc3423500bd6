import { z } from 'zod';
import { parties } from '../order-states';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderRead } from './orders';
import { emptiesCount } from './cans';

export const utr = field.digits(12);
/** Left out, a UTR given earlier stands; null clears it. */
const withUtr = { ...orderAction, body: z.object({ utr: utr.nullish() }) };

export const moneyKinds = [
  'cash_taken',
  'upi_received',
  'refund_sent',
  'deposit_taken',
  'deposit_returned',
  'cash_handed_over',
] as const;

export const moneyEntrySchema = z.object({
  id: field.id,
  kind: z.enum(moneyKinds),
  /** Negative where it reverses an earlier entry. */
  amountPaise: z.int(),
  /** Who took or sent the money. The person is null if unknown or erased. */
  party: z.enum(parties),
  personId: field.id.nullable(),
  personName: z.string().nullable(),
  at: field.instant,
});
export type MoneyEntry = z.output<typeof moneyEntrySchema>;

export const cashInput = z.object({
  /** Made on the phone for each entry. A repeat adds nothing. */
  entryId: field.id.nullish(),
  /** When a phone saved it, if it had to wait for signal. */
  takenAt: field.instantInput.nullish(),
  /** For staff: the driver who holds the cash. Without it, the shop does. */
  driverId: field.id.nullish(),
  /** Left out, the count given at checkout stands. */
  emptiesReturned: emptiesCount.nullish(),
  /** The total was paid by the supplier's UPI code, which staff then confirm. A deposit is still cash. */
  byUpi: z.boolean().optional(),
  /** The total was paid earlier, so only the empties and their deposit are recorded. */
  emptiesOnly: z.boolean().optional(),
});

export const paymentEndpoints = defineEndpoints({
  claimPayment: {
    ...withUtr,
    path: '/orders/:id/payment/claim',
    summary: 'Customer: "I have paid". It alerts the supplier and marks nothing paid',
  },
  confirmPayment: {
    ...withUtr,
    path: '/orders/:id/payment/confirm',
    summary: 'Supplier: confirm the UPI credit',
  },
  collectCash: {
    ...orderAction,
    path: '/orders/:id/cash-collected',
    summary:
      'Staff, or a driver who had the order: the cash and empties are in hand; safe to repeat',
    body: cashInput,
  },
  listOrderMoney: {
    ...orderRead,
    path: '/orders/:id/money',
    summary: 'Supplier or admin: who took or sent what, oldest first',
    reply: field.pageOf(moneyEntrySchema),
  },
  setRefundUpiId: {
    ...orderAction,
    method: 'PUT',
    path: '/orders/:id/refund/upi-id',
    summary: 'Customer: where to send the refund',
    body: z.object({ upiId: field.upiId }),
  },
  markRefundSent: {
    ...orderAction,
    path: '/orders/:id/refund/sent',
    summary: "Supplier: the refund is sent, to `upiId` or else to the customer's current id",
    body: withUtr.body.extend({ upiId: field.upiId.nullish() }),
  },
  markRefundReceived: {
    ...orderAction,
    path: '/orders/:id/refund/received',
    summary: 'Customer: the refund arrived',
  },
});
