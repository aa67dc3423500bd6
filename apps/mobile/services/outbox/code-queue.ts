import { api, type Order } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { codeAnswerSchema, type CodeAnswer } from '@/utils/code-entry';
import { asFailure, isRetryable, type Failure } from '@/utils/failures';
import { observable } from '@/utils/observable';
import { request } from '@/services/network/http';
import { inTurn, userQueue } from './user-queue';

const entrySchema = codeAnswerSchema
  .pick({ orderId: true, orderNumber: true, codeVersion: true })
  .extend({ entryId: z.string(), code: z.string() });
type CodeEntry = z.output<typeof entrySchema>;

const MOST_ANSWERS = 30;
const OUTCOMES: Partial<Record<Failure['code'], CodeAnswer['outcome']>> = {
  code_wrong: 'wrong',
  code_locked: 'locked',
  code_replaced: 'replaced',
};

// The `queue.` names outlive a forced sign-out.
const entries = userQueue('queue.codes', entrySchema);
const answers = userQueue('queue.code-answers', codeAnswerSchema);

/** Entries that the server has not answered, one for each order. */
export const waitingCodes = entries.items;
/** The last answer for each order. */
export const codeAnswers = answers.items;
/** Set as each answer comes, with the order if it was delivered. */
export const codeAnswered = observable<{ answer: CodeAnswer; order?: Order } | null>(null);

async function settle(
  entry: CodeEntry,
  verdict: Pick<CodeAnswer, 'outcome' | 'attemptsLeft'>,
  order?: Order,
): Promise<void> {
  const { entryId, code: _digits, ...rest } = entry;
  // Signed out meanwhile: if the entry was kept, sending it again brings the same answer.
  if (!waitingCodes.get().some(({ orderId }) => orderId === entry.orderId)) return;
  const answer = { ...rest, ...verdict, seen: false };
  codeAnswered.set({ answer, order });
  const isSpent = (it: CodeEntry): boolean =>
    order ? it.orderId === entry.orderId : it.entryId === entryId;
  await Promise.all([
    answers.change((all) =>
      [...all.filter(({ orderId }) => orderId !== entry.orderId), answer].slice(-MOST_ANSWERS),
    ),
    entries.change((all) => all.filter((it) => !isSpent(it))),
  ]);
}

/** Sends the waiting entries in order. The phone never judges a code itself. */
export const sendWaitingCodes = inTurn(waitingCodes, async (entry) => {
  const { orderId: id, entryId, code, codeVersion } = entry;
  let order: Order;
  try {
    order = await request(api.enterCode, { id, entryId, code, codeVersion }, { background: true });
  } catch (error) {
    const { code: refusal, cause, attemptsLeft } = asFailure(error);
    // A fault with one order must not hold up the others.
    if (refusal === 'internal') return 'next';
    if (isRetryable(error)) return 'wait';
    const outcome = OUTCOMES[refusal] ?? (cause === 'code_unavailable' ? 'unavailable' : 'closed');
    await settle(entry, { outcome, attemptsLeft });
    return 'next';
  }
  await settle(entry, { outcome: 'delivered' }, order);
  return 'next';
});

export async function openCodeQueue(userId: string): Promise<void> {
  await Promise.all([entries.open(userId), answers.open(userId)]);
  await sendWaitingCodes();
}

/** Saves an entry, in place of any that waits for its order, then tries it. Throws if unsaved. */
export async function enterCode(entry: Omit<CodeEntry, 'entryId'>): Promise<void> {
  try {
    await entries.change((all) => [
      ...all.filter(({ orderId }) => orderId !== entry.orderId),
      { ...entry, entryId: randomUUID() },
    ]);
  } finally {
    await sendWaitingCodes();
  }
}

export function markAnswerSeen(id: string): Promise<void> {
  return answers.change((all) => all.map((it) => (it.orderId === id ? { ...it, seen: true } : it)));
}
