import type { Order } from '@water/core';
import { z } from 'zod';
import { userQueue } from './user-queue';

// The `queue.` name outlives a forced sign-out.
const receipts = userQueue('queue.cash', z.object({ id: z.string(), number: z.int() }));

/** Orders whose cash the driver has taken, and the server has not heard of. */
export const waitingCash = receipts.items;
export const openCashQueue = receipts.open;

export function noteCash({ id, number }: Order): Promise<void> {
  return receipts.change((all) => [...all.filter((it) => it.id !== id), { id, number }]);
}

export function forgetCash(id: string): Promise<void> {
  return receipts.change((all) => all.filter((it) => it.id !== id));
}
