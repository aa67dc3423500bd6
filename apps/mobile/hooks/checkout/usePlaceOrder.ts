import { quoteSchema, type Order, type Quote } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { usePlaceOrderMutation } from '@/store/api/checkout';
import { cartOrdered, placementRefused, placementSent, type Placement } from '@/store/slices/cart';
import { asFailure, isRetryable } from '@/utils/failures';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

type Terms = Omit<Placement, 'retryKey'>;

export interface PriceChange {
  terms: Terms;
  quote: Quote;
}

export interface Placing {
  place: (terms: Terms) => Promise<void>;
  resend: (placement: Placement) => Promise<void>;
  /** What is on its way: a new order, or one that got no answer before. */
  sending: 'new' | 'again' | null;
  priceChange: PriceChange | undefined;
  dismissPriceChange: () => void;
}

/** Lets another hook see that a placement is on its way. */
export const PLACEMENT = { fixedCacheKey: 'placement' };

export function showPlaced(order: Order): void {
  haptics.success();
  router.push(`/order/${order.id}`);
  const toPay = order.paymentMethod === 'upi' && order.paymentStatus === 'pending';
  if (toPay) router.push(`/order/${order.id}/pay`);
}

/** The request stays in the cart, key and all, until the server answers: a resend is never a second order. */
export function usePlaceOrder(): Placing {
  const dispatch = useAppDispatch();
  const spareKey = useAppSelector((state) => state.cart.spareKey);
  const [placeOrder] = usePlaceOrderMutation(PLACEMENT);
  const [sending, setSending] = useState<Placing['sending']>(null);
  const [priceChange, setPriceChange] = useState<PriceChange>();
  // A second tap can come before the render that disables the button.
  const underWay = useRef(false);

  const send = async (placement: Placement, kind: 'new' | 'again'): Promise<void> => {
    if (underWay.current) return;
    underWay.current = true;
    setSending(kind);
    setPriceChange(undefined);
    dispatch(placementSent(placement));
    const { data: order, error } = await placeOrder(placement);
    if (order) {
      dispatch(cartOrdered());
      showPlaced(order);
    } else if (!isRetryable(error)) {
      dispatch(placementRefused());
      const quote = quoteSchema.safeParse(asFailure(error).breakdown).data;
      if (quote) setPriceChange({ terms: placement, quote });
    }
    setSending(null);
    underWay.current = false;
  };

  return {
    place: (terms) => send({ ...terms, retryKey: spareKey ?? randomUUID() }, 'new'),
    resend: (placement) => send(placement, 'again'),
    sending,
    priceChange,
    dismissPriceChange: () => setPriceChange(undefined),
  };
}
