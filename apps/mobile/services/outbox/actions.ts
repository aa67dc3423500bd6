import { api, field, type Order } from '@water/core';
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
  /** The same by the phone's own clock, from which its age is worked out as it is sent. */
  phoneTime: z.number().optional(),
});

export const codeActionSchema = saved.extend({
  kind: z.literal('code'),
  code: z.string(),
  /** The newest code that the phone knew of. */
  codeVersion: z.int(),
  position: field.point.nullish(),
});
export type CodeAction = z.output<typeof codeActionSchema>;

/** All that a driver can do with no signal. */
export const actionSchema = z.discriminatedUnion('kind', [
  saved.extend({ kind: z.literal('start') }),
  saved.extend({ kind: z.literal('next') }),
  saved.extend({ kind: z.literal('arrived') }),
  saved.extend({ kind: z.literal('setback'), reason: z.string() }),
  codeActionSchema,
  saved.extend({
    kind: z.literal('cash'),
    /** All that the driver took, deposit included. */
    amountPaise: z.int().nullable(),
    emptiesReturned: z.int().optional(),
    depositPaise: z.int().optional(),
    byUpi: z.boolean().optional(),
    emptiesOnly: z.boolean().optional(),
  }),
]);
export type Action = z.output<typeof actionSchema>;

const background = { background: true };

function ageOf({ phoneTime }: { phoneTime?: number }): number | undefined {
  return phoneTime === undefined ? undefined : Math.max(0, Date.now() - phoneTime);
}

/** The server refuses what an earlier call has done already, and that call's reply may have been lost. */
async function unlessDone(
  id: string,
  call: Promise<Order>,
  isDone: (order: Order) => boolean,
): Promise<Order> {
  try {
    return await call;
  } catch (error) {
    if (asFailure(error).code !== 'invalid_state') throw error;
    const order = await request(api.getOrder, { id }, background);
    if (!isDone(order)) throw error;
    return order;
  }
}

/** Resolves with the order once the server has taken the action, and else throws a `Failure`. */
export function sendAction(action: Action): Promise<Order> {
  const { orderId: id, entryId } = action;
  switch (action.kind) {
    case 'start':
      return unlessDone(id, request(api.startDelivery, { id }, background), ({ startedAt }) =>
        Boolean(startedAt),
      );
    case 'next':
      return request(api.goNext, { id }, background);
    case 'arrived':
      return request(api.markArrived, { id, ageMs: ageOf(action) }, background);
    case 'setback':
      return request(
        api.cannotDeliver,
        { id, reason: action.reason, ageMs: ageOf(action) },
        background,
      );
    case 'code': {
      const { code, codeVersion, position = null } = action;
      const entry = { id, entryId, code, codeVersion, position, ageMs: ageOf(action) };
      return unlessDone(
        id,
        request(api.enterCode, entry, background),
        ({ status }) => status === 'delivered',
      );
    }
    case 'cash':
      return request(
        api.collectCash,
        {
          id,
          entryId,
          takenAt: action.at,
          emptiesReturned: action.emptiesReturned,
          byUpi: action.byUpi,
          emptiesOnly: action.emptiesOnly,
        },
        background,
      );
  }
}
