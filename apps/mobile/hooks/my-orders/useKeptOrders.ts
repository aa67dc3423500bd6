import { limits, orderSchema, type Order } from '@water/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { keepCodes } from '@/services/storage/code-vault';
import { useListMyOrdersQuery } from '@/store/api/my-orders';
import { openOrdersListed } from '@/store/slices/my-orders';
import { useSavedCopy } from '@/hooks/state/useSavedCopy';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

const historySchema = z.array(orderSchema);

/** The newest page of orders; with no signal, as it was last seen. */
export function useRecentOrders(): Order[] | undefined {
  return useSavedCopy('history', historySchema, useListMyOrdersQuery().data?.items);
}

/** The phone's copy of an order, read without asking the server. */
export function useKeptOrder(id: string): Order | undefined {
  const open = useAppSelector((state) => state.myOrders.open);
  const recent = useSavedCopy('history', historySchema, undefined) ?? [];
  return [...open, ...recent].find((order) => order.id === id);
}

/** Keeps on the phone what a customer needs with no signal: history, open orders and their codes. */
export function useKeptOrders(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => state.session.user?.id);
  const open = useAppSelector((state) => state.myOrders.open);
  const listed = useListMyOrdersQuery({ view: 'open', limit: limits.openOrders }).data?.items;
  useRecentOrders();

  useEffect(() => {
    if (listed && userId) dispatch(openOrdersListed(listed));
  }, [dispatch, listed, userId]);
  useEffect(() => {
    // If the keychain refuses, the code still shows whenever the server can be reached.
    if (userId) keepCodes(userId, open).catch(() => undefined);
  }, [userId, open]);
}
