import { useObservable } from '@/hooks/state/useObservable';
import type { Action } from '@/services/outbox/actions';
import { holds, outbox } from '@/services/outbox/outbox';

/** Whether such an action for this order waits on the phone. */
export function useWaiting(kind: Action['kind'], orderId: string): boolean {
  return holds(useObservable(outbox), kind, orderId);
}
