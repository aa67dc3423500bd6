import { durations, type Order } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { asFailure, isRetryable } from '@/utils/failures';
import { observable } from '@/utils/observable';
import { serverLead } from '@/utils/server-clock';
import {
  actionSchema,
  codeActionSchema,
  sendAction,
  type Action,
  type CodeAction,
} from './actions';
import { noteVerdict, openNotices, type Verdict } from './notices';
import { inTurn, userQueue } from './user-queue';

type Detail<Each = Action> = Each extends Action
  ? Omit<Each, 'entryId' | 'orderId' | 'orderNumber' | 'at' | 'phoneTime'>
  : never;

// The `queue.` name outlives a forced sign-out.
const actions = userQueue('queue.outbox', actionSchema);
const held = userQueue('queue.held-codes', codeActionSchema);

/** What the driver has done and the server has not answered, oldest first. */
export const outbox = actions.items;
/** Codes that reached the server after their order was taken from this driver. It may come back. */
export const heldCodes = held.items;
/** Set as each answer comes, while its action is still in the outbox. */
export const lastVerdict = observable<(Verdict & { action: Action }) | null>(null);

export function holds(waiting: Action[], kind: Action['kind'], orderId?: string): boolean {
  return waiting.some((it) => it.kind === kind && it.orderId === (orderId ?? it.orderId));
}

function dropHeld(isOver: (entry: CodeAction) => boolean): Promise<void> | undefined {
  if (heldCodes.get().some(isOver)) return held.change((all) => all.filter((it) => !isOver(it)));
}

async function settle(action: Action, verdict: Verdict): Promise<void> {
  const { kind, orderId, entryId } = action;
  // Signed out meanwhile: if the action was kept, sending it again brings the same answer.
  if (!holds(outbox.get(), kind, orderId)) return;
  lastVerdict.set({ ...verdict, action });
  // The notice is stored first, so that a phone that dies here sends the action again.
  await noteVerdict(action, verdict).catch(() => undefined);
  if (
    kind === 'code' &&
    verdict.refusal?.cause === 'former_driver' &&
    outbox.get().includes(action)
  )
    await held.change((all) => [...all.filter((it) => it.orderId !== orderId), action]);
  // A code that delivered also ends any that was typed while it travelled.
  const isSpent = (it: Action): boolean =>
    verdict.order && kind !== 'arrived' && kind !== 'setback'
      ? holds([it], kind, orderId)
      : it.entryId === entryId;
  await actions.change((all) => all.filter((it) => !isSpent(it)));
}

/** Sends all that waits, in order. The phone never judges a code itself. */
export const sendOutbox = inTurn(outbox, async (action) => {
  // A fault with one order holds up its own later actions, and no others.
  if (outbox.get().find(({ orderId }) => orderId === action.orderId) !== action) return 'next';
  const verdict = await sendAction(action).then(
    (order): Verdict => ({ order }),
    (error): Verdict => ({ refusal: asFailure(error) }),
  );
  if (verdict.refusal?.code === 'internal') return 'next';
  if (verdict.refusal && isRetryable(verdict.refusal)) return 'wait';
  await settle(action, verdict);
  return 'next';
});

export async function openOutbox(userId: string): Promise<void> {
  await Promise.all([actions.open(userId), held.open(userId), openNotices(userId)]);
  await dropHeld(({ phoneTime = 0 }) => Date.now() - phoneTime > durations.afterClosing);
  await sendOutbox();
}

async function save(action: Action): Promise<void> {
  const { kind, orderId } = action;
  try {
    await actions.change((all) => [...all.filter((it) => !holds([it], kind, orderId)), action]);
    if (kind === 'code') await dropHeld((it) => it.orderId === orderId);
  } finally {
    await sendOutbox();
  }
}

/**
 * Saves an action, in place of any of its kind that waits for the order, then tries to send it.
 * Throws if the phone could not store it; it is then sent only while the app stays open.
 */
export function post(order: Pick<Order, 'id' | 'number'>, detail: Detail): Promise<void> {
  const phoneTime = Date.now();
  const at = new Date(phoneTime + serverLead.get()).toISOString();
  const stamp = {
    entryId: randomUUID(),
    orderId: order.id,
    orderNumber: order.number,
    at,
    phoneTime,
  };
  return save({ ...detail, ...stamp });
}

/** Sends the held code of each order that is back. It needs a new id, since the old one has its answer. */
export async function resendHeldCodes(tasks: Pick<Order, 'id' | 'status'>[]): Promise<void> {
  for (const { id, status } of tasks) {
    const entry = heldCodes.get().find(({ orderId }) => orderId === id);
    const isNewest =
      entry && outbox.get().every((it) => !holds([it], 'code', id) || it.entryId === entry.entryId);
    if (isNewest && status === 'out_for_delivery') await save({ ...entry, entryId: randomUUID() });
  }
}
