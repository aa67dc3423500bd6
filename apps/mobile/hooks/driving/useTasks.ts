import { limits, type Order } from '@water/core';
import { useMemo } from 'react';
import { useListTasksQuery } from '@/store/api/driver';
import { useGetOrderQuery } from '@/store/api/orders';
import { isGone } from '@/utils/failures';
import { useAppSelector } from '@/hooks/state/useStore';

interface Kept<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

const isOut = (order: Order): number => Number(order.status === 'out_for_delivery');

/** The driver's open orders, online or not: those on the road first, then the oldest. */
export function useTasks(): Kept<Order[]> {
  const query = useListTasksQuery({ view: 'open', limit: limits.pageSize });
  const open = useAppSelector((state) => state.tasks.open);
  const currentData = useMemo(
    () =>
      open?.slice().sort((one, other) => isOut(other) - isOut(one) || one.number - other.number),
    [open],
  );
  return { ...query, currentData };
}

/** One order, from the phone's copy until the server answers; none once it is another driver's. */
export function useTask(id: string): Kept<Order> {
  const query = useGetOrderQuery({ id });
  const kept = useAppSelector((state) => state.tasks.open?.find((task) => task.id === id));
  return { ...query, currentData: isGone(query.error) ? undefined : (query.currentData ?? kept) };
}
