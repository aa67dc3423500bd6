import { formatPaise, type Order } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { useCart } from '@/hooks/checkout/useCart';
import { useOnline } from '@/hooks/live/useOnline';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';
import { useQuote } from '@/hooks/checkout/useQuote';
import { useUser } from '@/hooks/account/useUser';
import type { CartSupplier } from '@/store/slices/cart';
import { CartLines } from './CartLines';
import { CheckoutProblem } from './CheckoutProblem';
import { CouponCard } from './CouponCard';
import { DeliveryAddress } from './DeliveryAddress';
import { PriceAndPayment } from './PriceAndPayment';
import { PriceRecap } from './PriceRecap';
import { ShortfallNotice } from './ShortfallNotice';

interface Props {
  header: ReactElement;
  supplier: CartSupplier;
  placing: Placing;
}

export function Checkout({ header, supplier, placing }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { deletionRequestedAt } = useUser();
  const { lines, couponCode, shortfall } = useCart();
  const address = useAddresses().chosen;
  const [preferred, prefer] = useState<Order['paymentMethod']>('cash');

  const items = lines.map(({ productId, qty }) => ({ productId, qty }));
  const basket = address && { supplierId: supplier.id, addressId: address.id, items, couponCode };
  const pricing = useQuote(basket);
  const { quote } = pricing;
  const paymentMethod = quote?.acceptsUpi ? preferred : 'cash';
  const problem = deletionRequestedAt ? ({ code: 'deletion_pending' } as const) : pricing.failure;
  const terms = basket &&
    quote && {
      ...basket,
      couponCode: quote.couponCode,
      paymentMethod,
      expectedTotalPaise: quote.totalPaise,
    };

  const placeButton = (
    <Button
      label={
        quote && !pricing.pending
          ? t('checkout.cart.placeFor', { total: formatPaise(quote.totalPaise) })
          : t('checkout.cart.place')
      }
      busy={placing.sending !== null}
      disabled={!online || !pricing.current || !terms || deletionRequestedAt !== null}
      onPress={() => terms && placing.place(terms)}
    />
  );
  const footer = (
    <>
      <CheckoutProblem problem={online ? problem : { code: 'offline' }} onRetry={pricing.refetch} />
      {quote && online && !problem && (
        <PriceRecap quote={quote} method={paymentMethod} outdated={pricing.pending} />
      )}
      {placeButton}
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={pricing.refetch}>
      <ShortfallNotice {...shortfall} />
      <CartLines supplier={supplier} quote={quote} disabled={placing.sending !== null} />
      <DeliveryAddress address={address} />
      {quote && <CouponCard quote={quote} pricing={pricing} />}
      {address && (quote || !pricing.failure) && (
        <PriceAndPayment quote={quote} method={paymentMethod} onMethod={prefer} />
      )}
    </Screen>
  );
}
