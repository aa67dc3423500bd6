import { z } from 'zod';
import { notificationKinds } from '../notification-rules';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

/** Figures as they were when it was sent. Nothing personal belongs here. */
const notificationFacts = z
  .object({
    cans: z.int(),
    bottles: z.int(),
    amountPaise: z.int(),
    stars: z.int(),
    day: z.string(),
  })
  .partial();
export type NotificationFacts = z.output<typeof notificationFacts>;

/** It holds no sentence: each app says it in its user's language. */
export const notificationSchema = z.object({
  id: field.id,
  kind: z.enum(notificationKinds),
  orderId: field.id.nullable(),
  orderNumber: z.int().nullable(),
  /** Whatever else it is about, such as a review. */
  subjectId: field.id.nullable(),
  personName: z.string().nullable(),
  supplierName: z.string().nullable(),
  facts: notificationFacts,
  /** Its reader has since changed role or team, so it leads nowhere and is not counted. */
  fromEarlierRole: z.boolean(),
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
    summary: 'Mark my inbox as read, or only what it says of one order or its chat',
    access: 'signed_in',
    body: z.object({ orderId: field.id.optional(), chatOf: field.id.optional() }),
    reply: field.done,
  },
});
