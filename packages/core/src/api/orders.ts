import { z } from 'zod';
import { limits } from '../limits';
import { closeCauses, orderStatuses, parties } from '../order-states';
import { mergeLines } from '../pricing';
import { cleanPasted } from '../text';
import { refundCauses, refundStatuses } from '../refund-states';
import { addressSnapshotSchema } from './accounts';
import { billSchema, quoteSchema } from './bill';
import { doorFields } from './door-fields';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { problemSummarySchema } from './problem-fields';
import { ratingSchema } from './ratings';
import { doorMoneyFields, emptiesCount } from './cans';
import { reorderSchema } from './reorder';

export const paymentMethods = ['cash', 'upi'] as const;
export const paymentStatuses = ['pending', 'paid', 'failed'] as const;

export const couponCode = field.textUpTo(40).overwrite(cleanPasted).toUpperCase();

const quantity = field.wholeNumber(1, limits.quantity);
const requestedLine = z.object({ productId: field.id, qty: quantity });

export const basketInput = z.object({
  supplierId: field.id,
  addressId: field.id,
  items: z
    .array(requestedLine)
    .transform(mergeLines)
    .pipe(
      z
        .array(requestedLine)
        .min(1, 'must hold a product')
        .max(limits.orderLines, `must be at most ${limits.orderLines} products`),
    ),
  couponCode: couponCode.nullish(),
  emptiesReturned: emptiesCount.nullish(),
});

export type BasketInput = z.output<typeof basketInput>;

export const refundSchema = z.object({
  status: z.enum(refundStatuses),
  cause: z.enum(refundCauses).default('undelivered'),
  amountPaise: z.int(),
  /** Where the customer wants it or, once sent, where it went. */
  upiId: z.string().nullable(),
  utr: z.string().nullable(),
  /** Why an admin declined it. */
  reason: z.string().nullable().default(null),
});

export const orderSchema = billSchema.extend({
  id: field.id,
  /** Short enough to say aloud. */
  number: z.int(),
  status: z.enum(orderStatuses),
  /** Null once the customer is erased. */
  customerId: field.id.nullable(),
  customerName: z.string().nullable(),
  supplierId: field.id,
  supplierName: z.string(),
  driverId: field.id.nullable(),
  driverName: z.string().nullable(),
  /** Null for a role that may no longer see it. */
  addressSnapshot: addressSnapshotSchema.nullable(),

  paymentMethod: z.enum(paymentMethods),
  paymentStatus: z.enum(paymentStatuses),
  payeeUpiId: z.string().nullable(),
  upiRef: z.string().nullable(),
  paymentClaimedAt: field.instant.nullable(),
  /** An admin found no such payment. Copies that phones kept from version 0.1.0 lack it. */
  claimDismissed: z.boolean().default(false),
  dismissalReason: z.string().nullable().default(null),
  /** The latest. An order has one open refund at a time. */
  refund: refundSchema.nullable(),
  ...doorMoneyFields,
  /** Not for its driver. */
  problem: problemSummarySchema.nullable().default(null),

  /** Only for the order's customer, and only while it is open. */
  deliveryCode: z.string().optional(),
  /** Starts at 1 and rises with each new code. */
  codeVersion: z.int(),
  /** Wrong entries of the current code. */
  codeAttempts: z.int(),
  codeLocked: z.boolean(),
  codeReissuesLeft: z.int(),
  /** The supplier has yet to see the lock. */
  lockAlert: z.boolean(),
  ...doorFields,

  /** Set where a schedule made it. */
  scheduleId: field.id.nullable().default(null),
  windowOpensAt: field.instant.nullable().default(null),
  windowClosesAt: field.instant.nullable().default(null),

  placedAt: field.instant,
  /** While placed: when it expires or, if unpaid by UPI, is cancelled. */
  deadlineAt: field.instant.nullable(),
  acceptedAt: field.instant.nullable(),
  startedAt: field.instant.nullable(),
  deliveredAt: field.instant.nullable(),
  closedAt: field.instant.nullable(),
  stalled: z.boolean(),
  closeCause: z.enum(closeCauses).nullable(),
  cancelReason: z.string().nullable(),
  goodsReturned: z.boolean().nullable(),
  invoiceNumber: z.string().nullable(),
  /** Only for the order's customer. */
  rating: ratingSchema
    .pick({ stars: true, text: true, moderation: true, editableUntil: true })
    .nullable(),
});
export type Order = z.output<typeof orderSchema>;

/** The customer says that they paid, and neither the supplier nor an admin has answered. */
export function hasOpenClaim(order: Order): boolean {
  return order.paymentClaimedAt !== null && order.paymentStatus !== 'paid' && !order.claimDismissed;
}

/** The water was delivered, and nobody has recorded its cash. */
export function isUnpaidDelivery({ status, paymentStatus, totalPaise }: Order): boolean {
  return status === 'delivered' && paymentStatus === 'pending' && totalPaise > 0;
}

export const invoiceSchema = orderSchema
  .pick({
    status: true,
    invoiceNumber: true,
    supplierName: true,
    addressSnapshot: true,
    paymentMethod: true,
    paymentStatus: true,
    upiRef: true,
    refund: true,
    placedAt: true,
    deliveredAt: true,
  })
  .extend(billSchema.shape)
  .extend({
    orderId: field.id,
    orderNumber: z.int(),
    /** "Deleted customer" once erased. */
    customerName: z.string(),
    customerErased: z.boolean(),
    supplierAddress: z.string().nullable(),
    fssaiNumber: z.string().nullable(),
    operatorName: z.string(),
  });
export type Invoice = z.output<typeof invoiceSchema>;

export const orderEventKinds = [
  ...orderStatuses,
  'driver_assigned',
  'driver_removed',
  'driver_took_over',
  'driver_arrived',
  'cannot_deliver',
  'payment_claimed',
  'payment_confirmed',
  'payment_claim_dismissed',
  'cash_collected',
  'code_locked',
  'code_reissued',
  'receipt_confirmed',
  'stalled',
  'refund_review',
  'refund_declined',
  'refund_due',
  'refund_sent',
  'refund_received',
] as const;
export type OrderEventKind = (typeof orderEventKinds)[number];

/**
 * `money`: closed orders with a claim to confirm, a refund to finish or, for the supplier and its
 * driver, cash that nobody has recorded.
 * `alerts`: orders, open or closed, with a lock that the supplier has yet to see.
 * `problems`: a customer's or a supplier's orders with a problem that has not closed.
 */
export const orderViews = ['open', 'closed', 'money', 'alerts', 'problems'] as const;
export type OrderView = (typeof orderViews)[number];

/** Who may act is decided for each order, so that a stranger's order is always a 404. */
export const orderAction = {
  method: 'POST',
  access: 'signed_in',
  params: field.idParam,
  reply: orderSchema,
} as const;
export const orderRead = { ...orderAction, method: 'GET' } as const;

export const orderEndpoints = defineEndpoints({
  quoteOrder: {
    method: 'POST',
    path: '/orders/quote',
    summary: 'Price a basket exactly as placing it would',
    access: 'customer',
    body: basketInput,
    reply: quoteSchema,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order. The same key and body return the same order',
    access: 'customer',
    retryKey: true,
    body: basketInput.extend({
      paymentMethod: z.enum(paymentMethods),
      expectedTotalPaise: field.paise,
      /** Given, another deposit is a `price_changed` too. */
      expectedDepositPaise: z.int().optional(),
    }),
    reply: orderSchema,
  },
  findPlacedOrder: {
    method: 'GET',
    path: '/orders/by-key',
    summary: 'The order that an Idempotency-Key placed, if any. It places nothing',
    access: 'customer',
    retryKey: true,
    reply: z.object({ order: orderSchema.nullable() }),
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: "My orders, my supplier's, those assigned to me or, for an admin, all; newest first",
    access: 'signed_in',
    query: field.pageQuery.extend({
      view: z.enum(orderViews).optional(),
      /** The day on which it closed. */
      day: field.calendarDay.optional(),
      driverId: field.id.optional(),
    }),
    reply: field.pageOf(orderSchema),
  },
  getOrder: { ...orderRead, path: '/orders/:id', summary: 'An order, as my role may see it' },
  getInvoice: {
    ...orderRead,
    path: '/orders/:id/invoice',
    summary: "An order's invoice; its number is given at delivery",
    reply: invoiceSchema,
  },
  getOrderTimeline: {
    ...orderRead,
    path: '/orders/:id/timeline',
    summary: 'All that happened to an order, oldest first',
    reply: field.pageOf(
      z.object({ kind: z.enum(orderEventKinds), party: z.enum(parties), at: field.instant }),
    ),
  },
  acceptOrder: {
    ...orderAction,
    path: '/orders/:id/accept',
    summary: 'Supplier: accept, taking the stock',
  },
  rejectOrder: {
    ...orderAction,
    path: '/orders/:id/reject',
    summary: 'Supplier: reject',
    body: z.object({ reason: field.reason }),
  },
  cancelOrder: {
    ...orderAction,
    path: '/orders/:id/cancel',
    summary: 'Customer: cancel before acceptance',
  },
  assignDriver: {
    ...orderAction,
    path: '/orders/:id/assign',
    summary: 'Supplier: assign or change the driver',
    body: z.object({ driverId: field.id }),
  },
  startDelivery: {
    ...orderAction,
    path: '/orders/:id/start',
    summary: 'Driver: set out, or take over an order that is out',
  },
  failOrder: {
    ...orderAction,
    path: '/orders/:id/fail',
    summary: 'Supplier or admin: give up; once started, say whether the goods came back',
    body: z.object({ reason: field.reason, goodsReturned: z.boolean().nullish() }),
  },
  reorder: {
    ...orderAction,
    path: '/orders/:id/reorder',
    summary: 'Customer: what of this order can be had again, at current prices',
    body: z.object({ addressId: field.id.nullish() }),
    reply: reorderSchema,
  },
});
