import { isOpenStatus, limits, type Order } from '@water/core';
import { useMemo } from 'react';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { useObservable } from '@/hooks/state/useObservable';
import type { Action } from '@/services/outbox/actions';
import { outbox } from '@/services/outbox/outbox';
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

function withAction(order: Order, action: Action): Order {
  if (action.orderId !== order.id || !isOpenStatus(order.status)) return order;
  switch (action.kind) {
    case 'start':
      return { ...order, status: 'out_for_delivery', awaitsStart: false };
    case 'arrived':
      return { ...order, arrivedAt: action.at, setbackAt: null, setbackReason: null };
    case 'setback':
      return { ...order, arrivedAt: null, setbackAt: action.at, setbackReason: action.reason };
    default:
      return order;
  }
}

/** What the driver says counts while it waits on the phone, so that they can go on to the next step. */
function withSaved(order: Order, waiting: Action[]): Order {
  return waiting.reduce(withAction, order);
}

/** The driver's open orders, online or not: those on the road first, then the oldest. */
export function useTasks(): Kept<Order[]> {
  const query = useListTasksQuery({ view: 'open', limit: limits.pageSize });
  const open = useAppSelector((state) => state.tasks.open);
  const waiting = useObservable(outbox);
  const currentData = useMemo(
    () =>
      open
        ?.map((task) => withSaved(task, waiting))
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
  return { ...query, currentData: order && withSaved(order, waiting) };
}

/** Takes a closed order off the phone at once, since the signal may go before the list is fetched. */
export function useClosedTasks(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('order:status', ({ orderId, status }) => {
    if (!isOpenStatus(status)) dispatch(taskClosed(orderId));
  });
}
