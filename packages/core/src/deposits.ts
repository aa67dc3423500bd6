import type { OrderItem } from './api/bill';
import type { Order } from './api/orders';

/** Cans that a customer holds, for each of which they paid this deposit. */
export interface DepositLot {
  cans: number;
  ratePaise: number;
}

export function cansIn(items: Pick<OrderItem, 'kind' | 'qty'>[]): number {
  return items.reduce((sum, { kind, qty }) => sum + (kind === 'can20l' ? qty : 0), 0);
}

/** The part of each lot, oldest first, that `cans` empties redeem. Empties beyond the lots redeem nothing. */
export function redeemed<Lot extends DepositLot>(lots: Lot[], cans: number): Lot[] {
  let left = cans;
  return lots.flatMap((lot) => {
    const taken = Math.min(left, lot.cans);
    left -= taken;
    return taken > 0 ? { ...lot, cans: taken } : [];
  });
}

export function worthOf(lots: DepositLot[]): number {
  return lots.reduce((sum, { cans, ratePaise }) => sum + cans * ratePaise, 0);
}

type Exchange = Pick<Order, 'items' | 'depositRatePaise' | 'depositsHeld'>;

/** Negative when it goes back to the customer. */
export function depositFor(
  { items, depositRatePaise, depositsHeld }: Exchange,
  empties: number,
): number {
  const kept = cansIn(items) - empties;
  return kept >= 0 ? kept * depositRatePaise : 0 - worthOf(redeemed(depositsHeld, -kept));
}

/** One for each can, unless someone has said otherwise. */
export function emptiesOf({
  items,
  emptiesReturned,
}: Pick<Order, 'items' | 'emptiesReturned'>): number {
  return emptiesReturned ?? cansIn(items);
}

export function awaitsEmpties(
  order: Pick<Order, 'depositRatePaise' | 'emptiesConfirmed'>,
): boolean {
  return order.depositRatePaise > 0 && !order.emptiesConfirmed;
}

/** The order's own total is still to be taken in cash. */
export function awaitsCash(
  order: Pick<Order, 'paymentMethod' | 'paymentStatus' | 'upiAtDoor'>,
): boolean {
  return order.paymentMethod === 'cash' && order.paymentStatus !== 'paid' && !order.upiAtDoor;
}

/** What is still to change hands at the door, deposit included. Negative when the driver pays. */
export function cashAtDoor(order: Order, empties = emptiesOf(order)): number {
  return (
    (awaitsCash(order) ? order.totalPaise : 0) +
    (awaitsEmpties(order) ? depositFor(order, empties) : 0)
  );
}
