import { formatPaise, type Order } from '@water/core';
import { t } from 'i18next';
import { z } from 'zod';
import { codeAnswerSchema, type CodeAnswer } from '@/utils/code-entry';
import type { Failure } from '@/utils/failures';
import type { Action, CodeAction } from './actions';
import { userQueue } from './user-queue';

export type Verdict = { order: Order; refusal?: never } | { order?: never; refusal: Failure };

const noticeSchema = z.object({
  id: z.string(),
  outcome: z.enum(['startRefused', 'cashRefused', 'cashWithYou', 'depositDiffers']),
  orderNumber: z.int(),
  amountPaise: z.int().nullable(),
});
/** Something that the driver must know of a Start or of cash. It stays until they dismiss it. */
export type OutboxNotice = z.output<typeof noticeSchema>;

const MOST_SEEN_ANSWERS = 30;
const CODE_OUTCOMES: Partial<Record<Failure['code'], CodeAnswer['outcome']>> = {
  code_wrong: 'wrong',
  code_locked: 'locked',
  code_replaced: 'replaced',
};
const CAUSES: Partial<Record<NonNullable<Failure['cause']>, CodeAnswer['outcome']>> = {
  code_unavailable: 'unavailable',
  former_driver: 'held',
};

// The `queue.` names outlive a forced sign-out.
const notices = userQueue('queue.notices', noticeSchema);
const answers = userQueue('queue.code-answers', codeAnswerSchema);

export const outboxNotices = notices.items;
/** The last answer to each order's code. */
export const codeAnswers = answers.items;

export async function openNotices(userId: string): Promise<void> {
  await Promise.all([notices.open(userId), answers.open(userId)]);
}

export function answerTo(entry: CodeAction, { refusal }: Verdict): CodeAnswer {
  const { orderId, orderNumber } = entry;
  const otherwise = (refusal?.cause && CAUSES[refusal.cause]) ?? 'closed';
  const outcome = refusal ? (CODE_OUTCOMES[refusal.code] ?? otherwise) : 'delivered';
  const { attemptsLeft, codeVersion = entry.codeVersion } = refusal ?? {};
  return { orderId, orderNumber, codeVersion, outcome, attemptsLeft, seen: false };
}

function keepAnswer(answer: CodeAnswer): Promise<void> {
  return answers.change((all) => {
    const others = all.filter(({ orderId }) => orderId !== answer.orderId);
    const stale = others.filter(({ seen }) => seen).slice(0, -MOST_SEEN_ANSWERS);
    return [...others.filter((it) => !stale.includes(it)), answer];
  });
}

export function noticeOf(action: Action, { order }: Verdict): OutboxNotice | undefined {
  const about = { id: action.entryId, orderNumber: action.orderNumber };
  if (action.kind === 'start' && !order)
    return { ...about, outcome: 'startRefused', amountPaise: null };
  if (action.kind !== 'cash') return undefined;
  if (!order) return { ...about, outcome: 'cashRefused', amountPaise: action.amountPaise };
  // The phone worked it out from a copy, and another order or the shop may have come first.
  if (order.depositPaise !== (action.depositPaise ?? order.depositPaise))
    return { ...about, outcome: 'depositDiffers', amountPaise: order.depositPaise };
  // The server names no driver to one who has lost the order.
  if (order.driverId || action.amountPaise === 0) return undefined;
  return { ...about, outcome: 'cashWithYou', amountPaise: action.amountPaise ?? order.totalPaise };
}

export function describeNotice({ outcome, orderNumber, amountPaise }: OutboxNotice): string {
  const amount = amountPaise === null ? t('live.outbox.theCash') : formatPaise(amountPaise);
  return t(`live.outbox.${outcome}`, { number: orderNumber, amount });
}

/** Stores whatever the driver has to be told of how an action ended. */
export async function noteVerdict(action: Action, verdict: Verdict): Promise<void> {
  if (action.kind === 'code') return keepAnswer(answerTo(action, verdict));
  const notice = noticeOf(action, verdict);
  if (notice) await notices.change((all) => [...all.filter(({ id }) => id !== notice.id), notice]);
}

export function dismissNotice(id: string): Promise<void> {
  return notices.change((all) => all.filter((it) => it.id !== id));
}

export function markAnswerSeen(id: string): Promise<void> {
  return answers.change((all) => all.map((it) => (it.orderId === id ? { ...it, seen: true } : it)));
}
