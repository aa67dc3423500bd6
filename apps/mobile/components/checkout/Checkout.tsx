import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceBreakdown } from '@/components/orders';
import { Card, Divider, Notice, Screen, Text } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckout } from '@/hooks/checkout/useCheckout';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';
import type { CartSupplier } from '@/store/slices/cart';
import { CartLines } from './CartLines';
import { CheckoutFooter } from './CheckoutFooter';
import { CouponCard } from './CouponCard';
import { DeliveryAddress } from './DeliveryAddress';
import { ShortfallNotice } from './ShortfallNotice';
import { EmptiesCard } from './EmptiesCard';
import { WhenCard } from './WhenCard';

interface Props {
  header: ReactElement;
  supplier: CartSupplier;
  placing: Placing;
}

export function Checkout({ header, supplier, placing }: Props): ReactElement {
  const { t } = useTranslation();
  const { shortfall, couponCode } = useCart();
  const checkout = useCheckout(supplier.id);
  const { doorstep, pricing, bill } = checkout;
  const { quote } = pricing;
  return (
    <Screen
      header={header}
      footer={<CheckoutFooter checkout={checkout} placing={placing} />}
      onRefresh={checkout.refetch}
    >
      <ShortfallNotice {...shortfall} doorstep={doorstep} />
      <DeliveryAddress doorstep={doorstep} />
      <WhenCard supplierId={supplier.id} />
      <Card gap="sm">
        <CartLines supplier={supplier} bill={bill} disabled={placing.sending !== null} />
        {bill && (
          <>
            <Divider />
            <PriceBreakdown bill={bill} />
            {couponCode && !pricing.current ? (
              <Text variant="small" color="muted">
                {t('checkout.coupon.notCounted', { code: couponCode })}
              </Text>
            ) : null}
          </>
        )}
      </Card>
      {quote?.depositRatePaise ? (
        <EmptiesCard quote={quote} disabled={placing.sending !== null} />
      ) : null}
      {quote?.emptiesTerms ? (
        <Notice icon="repeat" title={t('checkout.cart.empties')} message={quote.emptiesTerms} />
      ) : null}
      {quote && <CouponCard quote={quote} pricing={pricing} />}
    </Screen>
  );
}
