import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { BasketInput, Quote } from '@water/core';
import { useQuoteOrderQuery } from '@/store/api/checkout';
import { asFailure, isOutage, type Failure } from '@/utils/failures';

export interface Pricing {
  /** Stays while the next one loads, so that the coupon and the ways to pay do not blink. */
  quote: Quote | undefined;
  /** The quote is for the cart as it is now. */
  current: boolean;
  /** The cart has changed, and its quote is on the way. */
  pending: boolean;
  /** Why the cart cannot be priced. */
  failure: Failure | undefined;
  /** Why the coupon is left out of the quote. */
  couponRefusal: Failure | undefined;
  refetch: () => unknown;
}

const isAboutCoupon = ({ code, field }: Failure): boolean =>
  code.startsWith('coupon_') || field === 'couponCode';

/** Prices a basket. A refused coupon stays in the cart, and applies once the basket qualifies. */
export function useQuote(basket: BasketInput | undefined): Pricing {
  // Prices, stock and hours change, so each visit to the tab asks again.
  const options = { skip: !useIsFocused(), refetchOnMountOrArgChange: true };
  const asked = useQuoteOrderQuery(basket ?? skipToken, options);
  const refusal = asked.error ? asFailure(asked.error) : undefined;
  const couponRefusal = refusal && isAboutCoupon(refusal) ? refusal : undefined;
  const plain = useQuoteOrderQuery(
    basket && couponRefusal ? { ...basket, couponCode: null } : skipToken,
    options,
  );

  const { data, currentData, error, isFetching } = couponRefusal ? plain : asked;
  const refused = error !== undefined && !isOutage(error);
  return {
    quote: refused || !basket ? undefined : (data ?? asked.data),
    current: basket !== undefined && currentData !== undefined && !refused,
    pending: isFetching && currentData === undefined,
    failure: error ? asFailure(error) : undefined,
    couponRefusal,
    refetch: () =>
      Promise.all([asked, plain].map((query) => query.isUninitialized || query.refetch())),
  };
}
