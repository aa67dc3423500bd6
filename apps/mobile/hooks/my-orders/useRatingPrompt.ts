import { skipToken } from '@reduxjs/toolkit/query';
import { isOpenStatus, mayAct } from '@water/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { useGetOrderQuery } from '@/store/api/orders';
import { endingHandled } from '@/store/slices/my-orders';
import { isGone } from '@/utils/failures';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

/** Opens Rate once for each order that this phone saw open, as soon as it learns of the delivery. */
export function useRatingPrompt(): void {
  const dispatch = useAppDispatch();
  const id = useAppSelector(({ myOrders: { open, followed } }) =>
    followed.find((each) => !open.some((order) => order.id === each)),
  );
  const { currentData: order, error } = useGetOrderQuery(id ? { id } : skipToken);
  const ended = order ? !isOpenStatus(order.status) : isGone(error);
  const unrated = order !== undefined && mayAct('customer', 'rate', order) && !order.rating;

  useEffect(() => {
    if (!id || !ended) return;
    dispatch(endingHandled(id));
    if (!unrated) return;
    haptics.success();
    router.navigate(`/order/${id}/rate`);
  }, [dispatch, id, ended, unrated]);
}
