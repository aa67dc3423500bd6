import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useFindPlacedOrderQuery, usePlaceOrderMutation } from '@/store/api/checkout';
import { cartEmptied } from '@/store/slices/cart';
import { PLACEMENT, showPlaced } from './usePlaceOrder';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

/** Finds out whether an order that got no reply went through, before its cart is ordered again. */
export function useUnansweredOrder(): void {
  const dispatch = useAppDispatch();
  const retryKey = useAppSelector((state) => state.cart.unanswered?.retryKey);
  const [, { isLoading: sending }] = usePlaceOrderMutation(PLACEMENT);
  const order = useFindPlacedOrderQuery(retryKey && !sending ? { retryKey } : skipToken, {
    refetchOnMountOrArgChange: true,
  }).currentData?.order;

  useEffect(() => {
    if (!order) return;
    dispatch(cartEmptied());
    showPlaced(order);
  }, [dispatch, order]);
}
