import { mayAct, type Order } from '@water/core';
import { useEffect, useReducer } from 'react';
import { useObservable } from '@/hooks/state/useObservable';
import { serverLead } from '@/utils/server-clock';

/** With no signal the order still reads as placed after its deadline, so the clock decides too. */
export function usePayable(order: Order | undefined): boolean {
  const lead = useObservable(serverLead);
  const end = order?.deadlineAt ? Date.parse(order.deadlineAt) - lead : 0;
  const [now, lookAtClock] = useReducer(() => Date.now(), undefined, Date.now);
  useEffect(() => {
    if (now >= end) return undefined;
    const timer = setTimeout(lookAtClock, end - Date.now());
    return () => clearTimeout(timer);
  }, [end, now]);
  return order !== undefined && mayAct('customer', 'pay', order) && now < end;
}
