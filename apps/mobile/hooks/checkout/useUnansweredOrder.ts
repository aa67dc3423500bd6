import { skipToken } from '@reduxjs/toolkit/query';
import type { Order } from '@water/core';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';
import { useFindPlacedOrderQuery, usePlaceOrderMutation } from '@/store/api/checkout';
import { cartOrdered } from '@/store/slices/cart';
import { PLACEMENT, showPlaced } from './usePlaceOrder';

/** The order that a request with no reply made: null if it has made none, undefined if unknown. */
export function useDoubtfulOrder(): Order | null | undefined {
  const retryKey = useAppSelector(({ cart }) => cart.unanswered?.retryKey ?? cart.spareKey);
  const [, { isLoading: sending }] = usePlaceOrderMutation(PLACEMENT);
  const { currentData, isFetching, error } = useFindPlacedOrderQuery(
    retryKey && !sending ? { retryKey } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  return isFetching || error ? undefined : currentData?.order;
}

/** Shows an order that got no reply as soon as it is known to have gone through. */
export function useUnansweredOrder(): void {
  const dispatch = useAppDispatch();
  const order = useDoubtfulOrder();
  useEffect(() => {
    if (!order) return;
    dispatch(cartOrdered());
    showPlaced(order);
  }, [dispatch, order]);
}
