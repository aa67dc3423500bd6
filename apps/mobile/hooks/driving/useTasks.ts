import { isOpenStatus, type Order } from '@water/core';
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
import { isOnTheRoad } from '@/utils/round';

interface Kept<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

function withAction(order: Order, action: Action): Order {
  if (action.orderId !== order.id || !isOpenStatus(order.status)) return order;
  switch (action.kind) {
    case 'start':
      return { ...order, status: 'out_for_delivery', awaitsStart: false };
    case 'next':
      return { ...order, setbackAt: null, setbackReason: null };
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

/** The server's order, with what it has yet to hear of: a stop that was done, put off, started or chosen. */
function inVisitingOrder(tasks: Order[], waiting: Action[]): Order[] {
  const lastIndexOf = (kind: Action['kind'], { id }: Order): number =>
    waiting.map((action) => holds([action], kind, id)).lastIndexOf(true);
  const putOffAt = ({ setbackAt }: Order): number => (setbackAt ? Date.parse(setbackAt) : 0);
  return tasks.sort(
    (one, other) =>
      lastIndexOf('code', one) - lastIndexOf('code', other) ||
      putOffAt(one) - putOffAt(other) ||
      Number(isOnTheRoad(other)) - Number(isOnTheRoad(one)) ||
      lastIndexOf('next', other) - lastIndexOf('next', one),
  );
}

/** The driver's round, online or not. */
export function useTasks(): Kept<Order[]> {
  const query = useListTasksQuery();
  const open = useAppSelector((state) => state.tasks.open);
  const waiting = useObservable(outbox);
  const currentData = useMemo(
    () =>
      open
        ? inVisitingOrder(
            open.map((task) => withSaved(task, waiting)),
            waiting,
          )
        : undefined,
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
