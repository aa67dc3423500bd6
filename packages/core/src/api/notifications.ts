import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const notificationKinds = [
  'order_placed',
  'order_accepted',
  'order_rejected',
  'order_cancelled',
  'order_cancelled_unpaid',
  'order_expired',
  'order_assigned',
  'order_unassigned',
  'order_needs_driver',
  'order_out_for_delivery',
  'order_delivered',
  'order_failed',
  'order_stalled',
  'code_wrong',
  'code_locked',
  'code_reissued',
  'payment_claimed',
  'payment_confirmed',
  'refund_due',
  'refund_sent',
  'refund_received',
  'chat_message',
  'supplier_approved',
  'supplier_rejected',
  'supplier_suspended',
  'changes_approved',
  'changes_rejected',
  'licence_expires_in_30_days',
  'licence_expires_in_7_days',
  'licence_lapsed',
  'review_received',
  'review_replied',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** It holds no words: each app says it in its user's language. */
export const notificationSchema = z.object({
  id: field.id,
  kind: z.enum(notificationKinds),
  orderId: field.id.nullable(),
  orderNumber: z.int().nullable(),
  createdAt: field.instant,
  readAt: field.instant.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

/** The unread count stops here, so that it costs the same however full the inbox is. */
export const MOST_UNREAD = 100;

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'My inbox, newest first',
    access: 'signed_in',
    query: field.pageQuery,
    reply: field.pageOf(notificationSchema).extend({ unread: z.int() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: "Mark my inbox as read, or only what it says of one order's chat",
    access: 'signed_in',
    body: z.object({ chatOf: field.id.optional() }),
    reply: field.done,
  },
});
