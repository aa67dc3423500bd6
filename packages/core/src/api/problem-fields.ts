import { z } from 'zod';
import { escalations, problemKinds, problemOutcomes, problemStatuses } from '../problem-rules';
import * as field from './fields';

/** What an order says of its problem. */
export const problemSummarySchema = z.object({
  status: z.enum(problemStatuses),
  kind: z.enum(problemKinds),
  /** When the supplier's time to answer runs out or, once `answered`, the customer's to reply. */
  dueAt: field.instant.nullable(),
  outcome: z.enum(problemOutcomes).nullable(),
});
export type ProblemSummary = z.output<typeof problemSummarySchema>;

/** Everyone's words are null once the customer is erased. */
export const problemSchema = problemSummarySchema.extend({
  orderId: field.id,
  text: z.string().nullable(),
  hasPhoto: z.boolean(),
  reportedAt: field.instant,

  answer: z.string().nullable(),
  /** What the supplier gave. It stands, whatever follows. */
  answerRefundPaise: z.int(),
  answeredAt: field.instant.nullable(),

  escalation: z.enum(escalations).nullable(),
  /** Why the customer did not accept the answer. */
  objection: z.string().nullable(),
  escalatedAt: field.instant.nullable(),

  /** The admin's. */
  reason: z.string().nullable(),
  closedAt: field.instant.nullable(),

  /** All that the problem has refunded, the supplier's part included. */
  refundPaise: z.int(),
  /** What is recorded as paid for the order, which `refundPaise` never exceeds. */
  paidPaise: z.int(),
});
export type Problem = z.output<typeof problemSchema>;
