import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction } from './orders';

export const utr = field.digits(12);
const withUtr = { ...orderAction, body: z.object({ utr: utr.nullish() }) };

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
    summary: 'Driver: the cash is in hand; safe to repeat',
  },
  setRefundUpiId: {
    ...orderAction,
    method: 'PUT',
    path: '/orders/:id/refund/upi-id',
    summary: 'Customer: where to send the refund',
    body: z.object({ upiId: field.upiId }),
  },
  markRefundSent: {
    ...withUtr,
    path: '/orders/:id/refund/sent',
    summary: 'Supplier: the refund is sent',
  },
  markRefundReceived: {
    ...orderAction,
    path: '/orders/:id/refund/received',
    summary: 'Customer: the refund arrived',
  },
});
