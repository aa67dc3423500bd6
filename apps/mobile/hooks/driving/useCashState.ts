import { awaitsCash, awaitsEmpties, cashAtDoor, type Order } from '@water/core';
import { useCodeState } from './useCodeState';
import { useWaiting } from './useWaiting';
import { useObservable } from '@/hooks/state/useObservable';
import { outbox } from '@/services/outbox/outbox';

/** `due` from Start on; `saved` while the driver's "Cash Collected" waits on the phone. */
export function useCashState(order: Order): 'due' | 'saved' | undefined {
  const saved = useWaiting('cash', order.id);
  const { final } = useCodeState(order);
  if (!awaitsCash(order) && !awaitsEmpties(order)) return undefined;
  if (saved) return 'saved';
  const isAtHand = order.status === 'out_for_delivery' && !order.awaitsStart && !final;
  return isAtHand || order.status === 'delivered' ? 'due' : undefined;
}

/** The sum for a driver's screens: what they saved as taken, or else what is due with that many empties. */
export function useCashPaise(order: Order, empties?: number): number {
  const saved = useObservable(outbox).find(
    ({ kind, orderId }) => kind === 'cash' && orderId === order.id,
  );
  return (saved?.kind === 'cash' ? saved.amountPaise : null) ?? cashAtDoor(order, empties);
}
