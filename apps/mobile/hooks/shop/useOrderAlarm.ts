import { MINUTE, type Order } from '@water/core';
import { useEffect, useRef } from 'react';
import { haptics } from '@/services/feedback/haptics';

/** Vibrates for each new order or lock, and again every minute while one is unanswered. */
export function useOrderAlarm(toDo: Order[] | undefined): void {
  const announced = useRef<string[]>([]);
  useEffect(() => {
    const urgent = (toDo ?? [])
      .filter((order) => order.lockAlert || order.status === 'placed')
      .map((order) => `${order.id} ${order.status}`);
    if (urgent.some((alert) => !announced.current.includes(alert))) haptics.alarm();
    announced.current = urgent;
    if (urgent.length === 0) return;
    const reminder = setInterval(haptics.alarm, MINUTE);
    return () => clearInterval(reminder);
  }, [toDo]);
}
