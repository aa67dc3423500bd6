import { deliveryCodeRules, type Order } from '@water/core';
import { t } from 'i18next';
import { z } from 'zod';

export const codeAnswerSchema = z.object({
  orderId: z.string(),
  orderNumber: z.int(),
  codeVersion: z.int(),
  outcome: z.enum(['delivered', 'wrong', 'locked', 'replaced', 'unavailable', 'closed', 'held']),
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

/** The newest that the phone has heard of an order's code. */
export interface CodeStanding {
  codeVersion: number;
  /** Unknown when all that it has heard is that there is a newer code. */
  tries: number | undefined;
  /** Locked, and the customer can get no new code. */
  final: boolean;
}

/** The later of the order and the last answer, since the signal may go between the two. It guesses nothing. */
export function standingOf(order: Order, answer: CodeAnswer | undefined): CodeStanding {
  const standing = (codeVersion: number, tries: number | undefined): CodeStanding => ({
    codeVersion,
    tries,
    final: tries === 0 && codeVersion > deliveryCodeRules.reissues,
  });
  const counted = order.codeLocked ? 0 : deliveryCodeRules.tries - order.codeAttempts;
  if (answer?.attemptsLeft === undefined || answer.codeVersion < order.codeVersion)
    return standing(order.codeVersion, counted);
  if (answer.outcome === 'replaced') return standing(answer.codeVersion, undefined);
  const isNewer = answer.codeVersion > order.codeVersion;
  return standing(answer.codeVersion, Math.min(answer.attemptsLeft, isNewer ? Infinity : counted));
}

export interface Keypad extends CodeStanding {
  stage: 'typing' | 'saved' | 'locked' | 'unavailable';
  /** What to say above the digits. `ifRenewed`: it was locked when last heard of. */
  prompt: 'ask' | 'wrong' | 'newCode' | 'ifRenewed';
}

/** What the code screen shows of an order that is out. `retyping`: the driver asked for the keys again. */
export function keypadOf(
  order: Order,
  { answer, waiting, retyping }: { answer?: CodeAnswer; waiting: boolean; retyping: boolean },
): Keypad {
  const standing = standingOf(order, answer);
  const { codeVersion, tries, final } = standing;
  const stageOf = (): Keypad['stage'] => {
    if (final) return 'locked';
    if (retyping) return 'typing';
    if (waiting) return 'saved';
    if (answer?.outcome === 'unavailable') return 'unavailable';
    return tries === 0 ? 'locked' : 'typing';
  };
  const promptOf = (): Keypad['prompt'] => {
    if (tries === 0) return 'ifRenewed';
    if (!waiting && answer?.outcome === 'wrong' && answer.codeVersion === codeVersion)
      return 'wrong';
    const isUntried = codeVersion > 1 && tries === deliveryCodeRules.tries;
    return tries === undefined || isUntried ? 'newCode' : 'ask';
  };
  return { ...standing, stage: stageOf(), prompt: promptOf() };
}
