import { after, MINUTE } from '@water/core';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { wrongState } from '../order-moves/moves';
import { addToTimeline, changeOrder, tell } from '../orders/changes';
import { noWordFromDoor } from '../orders/door-columns';
import type { OrderRow } from '../orders/tables';

/** An arrival that waited longer for signal is recorded, and sends nobody to an empty doorstep. */
const ARRIVAL_IS_NEWS_FOR = 5 * MINUTE;

interface Said {
  ageMs?: number | null;
}

function timeOf({ now }: Tx, order: OrderRow, { ageMs }: Said): Date {
  const earliest = order.acceptedAt ?? order.placedAt;
  const stated = after(now, -(ageMs ?? 0));
  return stated > earliest ? stated : earliest;
}

export async function markArrived(tx: Tx, order: OrderRow, said: Said): Promise<void> {
  if (order.status !== 'out_for_delivery') throw wrongState(order, 'arrive with');
  if (order.arrivedAt) return;
  await changeOrder(tx, order, { ...noWordFromDoor, arrivedAt: timeOf(tx, order, said) });
  await addToTimeline(tx, order, 'driver_arrived', 'driver');
  if ((said.ageMs ?? 0) <= ARRIVAL_IS_NEWS_FOR)
    await tell(tx, order, 'driver_arrived', ['customer']);
}

/** The order stays out, and its code stays good: only the supplier fails it. */
export async function markSetback(
  tx: Tx,
  order: OrderRow,
  said: Said & { reason: string },
): Promise<void> {
  if (order.status !== 'out_for_delivery') throw wrongState(order, 'turn back with');
  if (order.setbackReason === said.reason) return;
  const setback = { setbackAt: timeOf(tx, order, said), setbackReason: said.reason };
  await changeOrder(tx, order, { ...noWordFromDoor, ...setback });
  await addToTimeline(tx, order, 'cannot_deliver', 'driver');
  await tell(tx, order, 'cannot_deliver', ['customer', 'supplier']);
}

/** The code still delivered: a position comes from the driver's phone, and a pin can be wrong. */
export async function flagFarDelivery(tx: Tx, order: OrderRow): Promise<void> {
  await changeOrder(tx, order, { farDelivery: 'asked' });
  await tell(tx, order, 'code_typed_far', ['supplier']);
  await tell(tx, order, 'did_water_come', ['customer']);
}

export async function confirmReceipt(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.farDelivery)
    throw new Refusal('invalid_state', 'Only a delivery made far from the door needs confirming');
  if (order.farDelivery === 'confirmed') return;
  await changeOrder(tx, order, { farDelivery: 'confirmed' });
  await addToTimeline(tx, order, 'receipt_confirmed', 'customer');
}
