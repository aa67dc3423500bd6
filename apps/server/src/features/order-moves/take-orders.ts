import { api, mayAct, type Reply } from '@water/core';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import type { OrderRow } from '../orders/tables';
import { actOnOrder } from './act';
import { assignDriver, requireDriver } from './assign';
import { moveOrder } from './moves';

/** What is done already counts as done, but a colleague's choice of driver is never undone. */
async function take(tx: Tx, order: OrderRow, driverId?: string | null): Promise<void> {
  const accepted = mayAct('supplier', 'assign', order)
    ? order
    : await moveOrder(tx, order, 'accept', 'supplier');
  if (!driverId) return;
  if (accepted.driverId && accepted.driverId !== driverId)
    throw new Refusal('invalid_state', 'This order already has another driver', {
      cause: 'has_driver',
    });
  await assignDriver(tx, accepted, driverId);
}

export const takeOrdersRoute = route(api.takeOrders, async ({ user, body, transact }) => {
  const { orderIds, driverId } = body;
  if (driverId) await transact((tx) => requireDriver(tx, user.supplierId, driverId));
  const outcome: Reply<typeof api.takeOrders> = { taken: [], refused: [] };
  for (const id of new Set(orderIds)) {
    try {
      await actOnOrder({ user, params: { id }, transact }, ['supplier'], (tx, order) =>
        take(tx, order, driverId),
      );
      outcome.taken.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.refused.push({ ...error.body, orderId: id });
    }
  }
  return outcome;
});
