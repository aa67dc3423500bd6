import { deliveryCodeRules, type Order } from '@water/core';
import { t } from 'i18next';
import { z } from 'zod';

export const codeAnswerSchema = z.object({
  orderId: z.string(),
  orderNumber: z.int(),
  codeVersion: z.int(),
  outcome: z.enum(['delivered', 'wrong', 'locked', 'replaced', 'unavailable', 'closed']),
  attemptsLeft: z.int().optional(),
  seen: z.boolean(),
});
/** What the server said of an entry. It holds no digits. */
export type CodeAnswer = z.output<typeof codeAnswerSchema>;

export function codeHref(orderId: string): string {
  return `/driver/order/${orderId}/code`;
}

export function describeAnswer({ outcome, orderNumber }: CodeAnswer): string {
  return t(`live.code.answers.${outcome}`, { number: orderNumber });
}

/** The lower of two counts, since the signal may go between an answer and the order's refetch. */
export function triesLeft(order: Order, answer: CodeAnswer | undefined): number {
  const counted = order.codeLocked ? 0 : deliveryCodeRules.tries - order.codeAttempts;
  const ofThisCode = answer?.codeVersion === order.codeVersion && answer.outcome !== 'replaced';
  const told = ofThisCode ? answer.attemptsLeft : undefined;
  return Math.min(counted, told ?? counted);
}
