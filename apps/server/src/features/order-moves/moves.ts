import {
  awaitsUpi,
  isAbandoned,
  isOpenStatus,
  mayMove,
  type OrderMove,
  orderMoves,
  type Party,
} from '@water/core';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { addToTimeline, changeOrder, type OrderChanges, tell } from '../orders/changes';
import { noCode } from '../orders/code';
import type { OrderRow } from '../orders/tables';
import { effects, type Explanation } from './effects';

export function wrongState({ status }: OrderRow, action: string): Refusal {
  return new Refusal(
    'invalid_state',
    `Cannot ${action} an order that is ${status.replaceAll('_', ' ')}`,
  );
}

function closing(order: OrderRow, closedAt: Date): OrderChanges {
  const claimedAtDoor = order.upiAtDoor && order.paymentStatus !== 'paid';
  return {
    ...noCode,
    ...((awaitsUpi(order) || (claimedAtDoor && isAbandoned(order))) && { paymentStatus: 'failed' }),
    closedAt,
    codeLocked: false,
    awaitsStart: false,
    stalled: false,
  };
}

/** The one way in which a status changes. The transaction must hold the order's lock. */
export async function moveOrder(
  tx: Tx,
  order: OrderRow,
  move: OrderMove,
  by: Party,
  why: Explanation = {},
): Promise<OrderRow> {
  if (!mayMove(move, order.status, by)) throw wrongState(order, move);
  const status = orderMoves[move].to;
  const { before, notice, told, afterwards } = effects[move];
  const moved = await changeOrder(tx, order, {
    status,
    ...why,
    ...(await before?.(tx, order, by, why)),
    ...(!isOpenStatus(status) && closing({ ...order, status }, tx.now)),
  });
  await addToTimeline(tx, moved, status, by);
  await tell(
    tx,
    moved,
    why.closeCause === 'unpaid' ? 'order_cancelled_unpaid' : notice,
    told.filter((party) => party !== by),
  );
  for (const step of afterwards) await step(tx, moved);
  return moved;
}
