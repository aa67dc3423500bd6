import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderRead } from './orders';

export const chatParties = ['customer', 'supplier', 'driver'] as const;

export const messageInput = z.object({
  orderId: field.id,
  text: field.text(limits.chatMessage),
  /** Made on the phone, so that a resend is not a second message. */
  clientId: field.id.nullish(),
});

export const messageSchema = z.object({
  id: field.id,
  orderId: field.id,
  clientId: field.id.nullable(),
  senderId: field.id,
  senderName: z.string(),
  party: z.enum(chatParties),
  text: z.string(),
  at: field.instant,
});
export type Message = z.output<typeof messageSchema>;

export const chatEndpoints = defineEndpoints({
  markMessagesRead: {
    ...orderAction,
    path: '/orders/:id/messages/read',
    summary: "Mark an order's chat as read for my party, up to a message or all of it",
    body: z.object({ upTo: field.id.nullish() }),
  },
  listMessages: {
    ...orderRead,
    path: '/orders/:id/messages',
    summary: "An order's chat, newest first",
    query: field.pageQuery,
    reply: field.pageOf(messageSchema).extend({
      readOnly: z.boolean(),
      /** A party has reported the chat, or sent the order's problem to an admin. */
      openToAdmins: z.boolean(),
    }),
  },
});
