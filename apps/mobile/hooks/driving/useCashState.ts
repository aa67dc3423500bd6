import type { Order } from '@water/core';
import { useWaiting } from './useWaiting';

/** `due` from Start on; `saved` while the driver's "Cash Collected" waits on the phone. */
export function useCashState(order: Order): 'due' | 'saved' | undefined {
  const saved = useWaiting('cash', order.id);
  if (order.paymentMethod !== 'cash' || order.paymentStatus === 'paid') return undefined;
  if (saved) return 'saved';
  return order.status === 'out_for_delivery' || order.status === 'delivered' ? 'due' : undefined;
}
