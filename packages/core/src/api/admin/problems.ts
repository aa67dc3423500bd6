import { z } from 'zod';
import { problemStatuses } from '../../problem-rules';
import { chatParties, messageSchema } from '../chat';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { orderAction, orderSchema } from '../orders';
import { problemSchema } from '../problem-fields';
import { ratingSchema } from '../ratings';

const adminAction = { ...orderAction, access: 'admin' } as const;
const adminRead = { ...adminAction, method: 'GET' } as const;

export const listedProblemSchema = problemSchema
  .pick({
    status: true,
    kind: true,
    dueAt: true,
    outcome: true,
    escalation: true,
    text: true,
    refundPaise: true,
    reportedAt: true,
  })
  .extend({
    /** Its order's. */
    id: field.id,
    orderNumber: z.int(),
    supplierName: z.string(),
    customerName: z.string().nullable(),
  });
export type ListedProblem = z.output<typeof listedProblemSchema>;

export const problemFileSchema = z.object({
  id: field.id,
  problem: problemSchema,
  order: orderSchema.omit({ deliveryCode: true }),
  customerPhone: z.string().nullable(),
  supplierPhone: z.string().nullable(),
  rating: ratingSchema.pick({ stars: true, text: true }).nullable(),
});
export type ProblemFile = z.output<typeof problemFileSchema>;

const chatStandingSchema = z.object({
  /** A party has reported the chat, or the customer has sent the order's problem to an admin. */
  readable: z.boolean(),
  /** Newest first. */
  reports: z.array(
    z.object({
      party: z.enum(chatParties),
      reason: z.string().nullable(),
      at: field.instant,
      handled: z.boolean(),
    }),
  ),
});

export const problemAdminEndpoints = defineEndpoints({
  listProblems: {
    method: 'GET',
    path: '/admin/problems',
    summary: 'Problems, newest first; those `with_admin` most serious first, then oldest first',
    access: 'admin',
    query: field.pageQuery.extend({
      status: z.enum(problemStatuses).optional(),
      supplierId: field.id.optional(),
      customerId: field.id.optional(),
      driverId: field.id.optional(),
    }),
    reply: field.pageOf(listedProblemSchema),
  },
  getProblemFile: {
    ...adminRead,
    path: '/admin/orders/:id/problem',
    summary: "A problem with its order, its rating and the parties' numbers",
    reply: problemFileSchema,
  },
  decideProblem: {
    ...adminAction,
    path: '/admin/orders/:id/problem',
    summary: "Uphold or dismiss. `refundPaise` is the whole refund, the supplier's own included",
    body: z.object({
      upheld: z.boolean(),
      refundPaise: field.paise.default(0),
      reason: field.reason,
    }),
  },
  getChatStanding: {
    ...adminRead,
    path: '/admin/orders/:id/chat',
    summary: 'Whether admins may read the chat, and who reported it',
    reply: chatStandingSchema,
  },
  readChat: {
    ...adminRead,
    path: '/admin/orders/:id/messages',
    summary: 'A chat that a party has opened to admins, oldest first. Each reading is audited',
    query: field.pageQuery,
    reply: field.pageOf(messageSchema),
  },
  closeChatReports: {
    ...adminAction,
    path: '/admin/orders/:id/chat/handled',
    summary: 'Take a reported chat off the queue',
    body: z.object({ reason: field.reason }),
    reply: chatStandingSchema,
  },
});
