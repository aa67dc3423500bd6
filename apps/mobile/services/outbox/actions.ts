import { api, type Order } from '@water/core';
import { z } from 'zod';
import { request } from '@/services/network/http';
import { asFailure } from '@/utils/failures';

const saved = z.object({
  /** A repeat under the same id changes nothing on the server. */
  entryId: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  /** When the driver did it. Version 0.1.0 did not note this. */
  at: z.string().nullable(),
});

/** All that a driver can do with no signal. */
export const actionSchema = z.discriminatedUnion('kind', [
  saved.extend({ kind: z.literal('start') }),
  saved.extend({ kind: z.literal('code'), code: z.string(), codeVersion: z.int() }),
  saved.extend({ kind: z.literal('cash'), amountPaise: z.int().nullable() }),
]);
export type Action = z.output<typeof actionSchema>;

const background = { background: true };

/** The server refuses a second Start, which is what a resent one is if its reply was lost. */
async function start(id: string): Promise<Order> {
  try {
    return await request(api.startDelivery, { id }, background);
  } catch (error) {
    if (asFailure(error).code !== 'invalid_state') throw error;
    const order = await request(api.getOrder, { id }, background);
    if (!order.startedAt) throw error;
    return order;
  }
}

/** Resolves with the order once the server has taken the action, and else throws a `Failure`. */
export function sendAction(action: Action): Promise<Order> {
  const { orderId: id, entryId } = action;
  switch (action.kind) {
    case 'start':
      return start(id);
    case 'code': {
      const { code, codeVersion } = action;
      return request(api.enterCode, { id, entryId, code, codeVersion }, background);
    }
    case 'cash':
      return request(api.collectCash, { id, entryId, takenAt: action.at }, background);
  }
}
