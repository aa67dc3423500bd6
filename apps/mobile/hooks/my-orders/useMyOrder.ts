import type { Order } from '@water/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useGetOrderQuery } from '@/store/api/orders';
import { orderSeen } from '@/store/slices/my-orders';
import { useRecentOrders } from './useKeptOrders';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

interface MyOrder {
  id: string;
  currentData?: Order;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The order that the route names, from the phone's copy until the server answers. */
export function useMyOrder(): MyOrder {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const query = useGetOrderQuery({ id });
  const fresh = query.currentData;
  const open = useAppSelector((state) => state.myOrders.open.find((order) => order.id === id));
  const recent = useRecentOrders()?.find((order) => order.id === id);

  useEffect(() => {
    if (fresh) dispatch(orderSeen(fresh));
  }, [dispatch, fresh]);
  return { ...query, id, currentData: fresh ?? open ?? recent };
}
