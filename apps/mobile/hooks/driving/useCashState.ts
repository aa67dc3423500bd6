import type { Order } from '@water/core';
import { useCodeState } from './useCodeState';
import { useWaiting } from './useWaiting';

/** `due` from Start on; `saved` while the driver's "Cash Collected" waits on the phone. */
export function useCashState(order: Order): 'due' | 'saved' | undefined {
  const saved = useWaiting('cash', order.id);
  const { final } = useCodeState(order);
  if (order.paymentMethod !== 'cash' || order.paymentStatus === 'paid') return undefined;
  if (saved) return 'saved';
  const isAtHand = order.status === 'out_for_delivery' && !order.awaitsStart && !final;
  return isAtHand || order.status === 'delivered' ? 'due' : undefined;
}
