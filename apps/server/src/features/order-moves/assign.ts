import { mayAct } from '@water/core';
import { and, eq } from 'drizzle-orm';
import { invalidInput } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { broadcast } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { unreadForNewDriver } from '../chat/unread';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { noWordFromDoor } from '../orders/door-columns';
import { noteFormerDriver } from '../orders/former-drivers';
import { moveOrder, wrongState } from './moves';
import type { OrderRow } from '../orders/tables';
import { planRound } from '../tracking/round';

export async function requireDriver(tx: Tx, supplierId: string, driverId: string): Promise<void> {
  // The lock makes a removal of this driver wait, and then find their new order to release.
  const [driver] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, driverId), eq(users.supplierId, supplierId), eq(users.role, 'driver')))
    .for('share');
  if (!driver) throw invalidInput('driverId', 'must be one of your drivers');
}

/** Status and tries stay as they are, so a driver who takes over carries on from where it stands. */
export async function assignDriver(tx: Tx, order: OrderRow, driverId: string): Promise<void> {
  if (!mayAct('supplier', 'assign', order)) throw wrongState(order, 'assign');
  if (order.driverId === driverId) return;
  await requireDriver(tx, order.supplierId, driverId);

  if (order.driverId) {
    await tell(tx, order, 'order_unassigned', ['driver']);
    const data = { orderId: order.id };
    broadcast(tx, [`user:${order.driverId}`], { event: 'order:changed', data });
  }
  await noteFormerDriver(tx, order);
  const assigned = await changeOrder(tx, order, {
    driverId,
    ...noWordFromDoor,
    awaitsStart: order.status === 'out_for_delivery',
    unreadBy: await unreadForNewDriver(tx, order, driverId),
  });
  await planRound(tx, assigned, 'assigned');
  await addToTimeline(tx, assigned, 'driver_assigned', 'supplier');
  await tell(tx, assigned, 'order_assigned', ['driver']);
}

/** A driver's own tap, from which on they are tracked. It moves the order unless another had set out with it. */
export async function setOut(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.awaitsStart) return void (await moveOrder(tx, order, 'start', 'driver'));
  await changeOrder(tx, order, { awaitsStart: false });
  await planRound(tx, order, 'started');
  await addToTimeline(tx, order, 'driver_took_over', 'driver');
  await tell(tx, order, 'order_out_for_delivery', ['customer']);
}

/** A stop that could not be delivered is tried again this way. */
export async function goNext(tx: Tx, order: OrderRow): Promise<void> {
  if (order.status !== 'out_for_delivery' || order.awaitsStart)
    throw wrongState(order, 'go next to');
  await changeOrder(tx, order, { setbackAt: null, setbackReason: null });
  await planRound(tx, order, 'chosen');
}
