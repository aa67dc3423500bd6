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

/** Status and tries stay as they are, so a driver who takes over carries on from where it stands. */
export async function assignDriver(tx: Tx, order: OrderRow, driverId: string): Promise<void> {
  if (!mayAct('supplier', 'assign', order)) throw wrongState(order, 'assign');
  if (order.driverId === driverId) return;
  // The lock makes a removal of this driver wait, and then find this order to release.
  const [driver] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(eq(users.id, driverId), eq(users.supplierId, order.supplierId), eq(users.role, 'driver')),
    )
    .for('share');
  if (!driver) throw invalidInput('driverId', 'must be one of your drivers');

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
  await addToTimeline(tx, assigned, 'driver_assigned', 'supplier');
  await tell(tx, assigned, 'order_assigned', ['driver']);
}

/** A driver's own tap, from which on they are tracked. It moves the order unless another had set out with it. */
export async function setOut(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.awaitsStart) return void (await moveOrder(tx, order, 'start', 'driver'));
  await changeOrder(tx, order, { awaitsStart: false });
  await addToTimeline(tx, order, 'driver_took_over', 'driver');
  await tell(tx, order, 'order_out_for_delivery', ['customer']);
}
