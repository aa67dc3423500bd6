import { isOpenStatus, limits, type Order } from '@water/core';
import { useMemo } from 'react';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { useObservable } from '@/hooks/state/useObservable';
import type { Action } from '@/services/outbox/actions';
import { holds, outbox } from '@/services/outbox/outbox';
import { useListTasksQuery } from '@/store/api/driver';
import { useGetOrderQuery } from '@/store/api/orders';
import { taskClosed } from '@/store/slices/tasks';
import { isGone } from '@/utils/failures';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

interface Kept<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

const isOut = (order: Order): number => Number(order.status === 'out_for_delivery');

/** A Start that waits on the phone counts, so that the driver can go on to the code and the cash. */
function withSavedStart(order: Order, waiting: Action[]): Order {
  const setOut = order.status === 'accepted' && holds(waiting, 'start', order.id);
  return setOut ? { ...order, status: 'out_for_delivery' } : order;
}

/** The driver's open orders, online or not: those on the road first, then the oldest. */
export function useTasks(): Kept<Order[]> {
  const query = useListTasksQuery({ view: 'open', limit: limits.pageSize });
  const open = useAppSelector((state) => state.tasks.open);
  const waiting = useObservable(outbox);
  const currentData = useMemo(
    () =>
      open
        ?.map((task) => withSavedStart(task, waiting))
        .sort((one, other) => isOut(other) - isOut(one) || one.number - other.number),
    [open, waiting],
  );
  return { ...query, currentData };
}

/** One order, from the phone's copy until the server answers; none once it is another driver's. */
export function useTask(id: string): Kept<Order> {
  const query = useGetOrderQuery({ id });
  const kept = useAppSelector((state) => state.tasks.open?.find((task) => task.id === id));
  const waiting = useObservable(outbox);
  const order = isGone(query.error) ? undefined : (query.currentData ?? kept);
  return { ...query, currentData: order && withSavedStart(order, waiting) };
}

/** Takes a closed order off the phone at once, since the signal may go before the list is fetched. */
export function useClosedTasks(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('order:status', ({ orderId, status }) => {
    if (!isOpenStatus(status)) dispatch(taskClosed(orderId));
  });
}
