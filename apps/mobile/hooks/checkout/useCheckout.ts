import { useIsFocused } from '@react-navigation/native';
import type { Bill, Order } from '@water/core';
import { useUser } from '@/hooks/account/useUser';
import { type Doorstep, useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import type { Placement } from '@/store/slices/cart';
import { type Failure, isOutage } from '@/utils/failures';
import { workOutBill } from '@/utils/suppliers';
import { useCart } from './useCart';
import { type Pricing, useQuote } from './useQuote';

export interface CheckoutState {
  doorstep: Doorstep | undefined;
  pricing: Pricing;
  /** Always for the lines as they stand: the server's, or until it answers, worked out here. */
  bill: Bill | undefined;
  acceptsUpi: boolean;
  paymentMethod: Order['paymentMethod'];
  problem: Failure | undefined;
  /** What Place Order sends, once the server has priced this very cart. */
  terms: Omit<Placement, 'retryKey'> | undefined;
  refetch: () => unknown;
}

export function useCheckout(supplierId: string): CheckoutState {
  const { deletionRequestedAt } = useUser();
  const { doorstep } = useDoorstep();
  const { lines, couponCode, emptiesReturned, paymentMethod: preferred } = useCart();
  // Each visit asks again, which also brings the lines' stock up to date.
  const shelf = useGetSupplierQuery(
    { id: supplierId },
    { skip: !useIsFocused(), refetchOnMountOrArgChange: true },
  );
  const items = lines.map(({ productId, qty }) => ({ productId, qty }));
  const addressId = doorstep?.address?.id;
  const basket = addressId
    ? { supplierId, addressId, items, couponCode, emptiesReturned }
    : undefined;
  const pricing = useQuote(basket);

  const page = shelf.currentData;
  const quote = pricing.current ? pricing.quote : undefined;
  const refused = pricing.failure !== undefined && !isOutage(pricing.failure);
  const acceptsUpi = (pricing.quote ?? page)?.acceptsUpi ?? false;
  const paymentMethod = acceptsUpi ? preferred : 'cash';
  return {
    doorstep,
    pricing,
    bill: quote ?? (page && doorstep && !refused ? workOutBill(lines, page, doorstep) : undefined),
    acceptsUpi,
    paymentMethod,
    problem: deletionRequestedAt ? { code: 'deletion_pending' } : pricing.failure,
    terms:
      basket && quote && !deletionRequestedAt
        ? {
            ...basket,
            couponCode: quote.couponCode,
            paymentMethod,
            expectedTotalPaise: quote.totalPaise,
            expectedDepositPaise: quote.depositPaise,
          }
        : undefined,
    refetch: () => Promise.all([pricing.refetch(), shelf.isUninitialized || shelf.refetch()]),
  };
}
