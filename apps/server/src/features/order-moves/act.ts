import type { Party } from '@water/core';
import type { Principal } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Transact, Tx } from '../../platform/services';
import { lockOrder, type Viewer } from '../orders/access';
import { applyDeadline } from './deadlines';
import type { OrderRow } from '../orders/tables';
import { type OrderReply, viewOrder } from '../order-views/view';

export interface OrderCall {
  user: Principal;
  params: { id: string };
  transact: Transact;
}

/**
 * Runs `work` on the locked order, after any deadline that has passed, and answers with the order.
 * A refusal that `work` throws undoes its writes; one that it returns is sent once they are committed.
 */
export async function actOnOrder(
  { user, params, transact }: OrderCall,
  allowed: readonly Party[],
  work: (tx: Tx, order: OrderRow, party: Viewer) => Promise<unknown>,
): Promise<OrderReply> {
  const answer = await transact(async (tx) => {
    const { order, party } = await lockOrder(tx, user, params.id, allowed);
    const outcome = await work(tx, await applyDeadline(tx, order), party);
    return outcome instanceof Refusal ? outcome : viewOrder(tx, user, order.id);
  });
  if (answer instanceof Refusal) throw answer;
  return answer;
}
