import { z } from 'zod';
import { limits } from '../../limits';
import { orderStatuses } from '../../order-states';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { orderSchema } from '../orders';
import { auditSubjects } from './audited';

/** Why an order may need an admin. */
export const orderConcerns = [
  'locked',
  'stalled',
  'refund',
  'claim',
  'unpaid',
  'far',
  'chat',
] as const;
export type OrderConcern = (typeof orderConcerns)[number];

/** A count on the first screen stops here, so that a backlog cannot slow it. */
export const MOST_COUNTED = 100;

const sortedPage = field.pageQuery.extend({
  order: z.enum(['newest', 'oldest']).default('newest'),
});

export const attentionSchema = z.object({
  approvals: z.int(),
  joinRequests: z.int(),
  licenceChecks: z.int(),
  reportedReviews: z.int(),
  problems: z.int(),
  orders: z.object({
    locked: z.int(),
    stalled: z.int(),
    /** The code was typed far from the door in the last 3 days, and the customer has not answered. */
    far: z.int(),
    refund: z.int(),
    claim: z.int(),
    unpaid: z.int(),
    chat: z.int(),
  }),
  deletions: z.int(),
  deletionsNearDeadline: z.int(),
});

export const auditEntrySchema = z.object({
  id: field.id,
  /** Null once that admin is erased. */
  adminName: z.string().nullable(),
  /** The endpoint, such as `POST /admin/suppliers/:id/suspend`. */
  action: z.string(),
  /** The action in words, such as "Reinstate supplier". */
  says: z.string(),
  target: z.string().nullable(),
  /** What `target` is, in words. `id` is of the record to open: for a review, its order's. */
  subject: z
    .object({ kind: z.enum(auditSubjects), name: z.string(), id: z.string().nullable() })
    .nullable(),
  note: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  at: field.instant,
});

export const oversightEndpoints = defineEndpoints({
  getAttention: {
    method: 'GET',
    path: '/admin/attention',
    summary: 'How much waits for an admin, by kind',
    access: 'admin',
    reply: attentionSchema,
  },
  findOrders: {
    method: 'GET',
    path: '/admin/orders',
    summary:
      "Orders, found by number, invoice number or the customer's phone (`q`), supplier, status or concern",
    access: 'admin',
    query: sortedPage.extend({
      q: field.textUpTo(limits.name).optional(),
      supplierId: field.id.optional(),
      status: z.enum(orderStatuses).optional(),
      concern: z.enum(orderConcerns).optional(),
    }),
    reply: field.pageOf(orderSchema.omit({ deliveryCode: true })),
  },
  getOrderCustomer: {
    method: 'GET',
    path: '/admin/orders/:id/customer',
    summary: "The number of an order's customer; null once they are erased or have given it up",
    access: 'admin',
    params: field.idParam,
    reply: z.object({ phone: z.string().nullable() }),
  },
  listAudit: {
    method: 'GET',
    path: '/admin/audit',
    summary:
      "Everything that admins have done. `target` is an id, order number, supplier's name, coupon code, receipt or mobile number",
    access: 'admin',
    query: sortedPage.extend({
      adminId: field.id.optional(),
      target: field.textUpTo(limits.name).optional(),
    }),
    reply: field.pageOf(auditEntrySchema),
  },
});
