import { cleanPasted, formatPaise } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import type { CheckoutState } from '@/hooks/checkout/useCheckout';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';
import { useOnline } from '@/hooks/live/useOnline';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';
import { couponApplied } from '@/store/slices/cart';
import { CheckoutProblem } from './CheckoutProblem';
import { PaymentChoice } from './PaymentChoice';
import { PriceRecap } from './PriceRecap';
import { describeDeposit, describeDoorSum } from '@/components/orders';

interface Props {
  checkout: CheckoutState;
  placing: Placing;
}

/** The next step: an address, a typed coupon's check, or the order with its price and way to pay. */
export function CheckoutFooter({ checkout, placing }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const typedCoupon = cleanPasted(useAppSelector((state) => state.cart.typedCoupon));
  const { doorstep, pricing, problem, terms, acceptsUpi, paymentMethod } = checkout;

  if (online && !doorstep?.address) {
    const add = (): void => router.push('/addresses/new');
    return <Button icon="add" label={t('checkout.address.add')} onPress={add} />;
  }
  const quote = online && !problem ? pricing.quote : undefined;
  if (quote && typedCoupon) {
    const apply = (): unknown => dispatch(couponApplied(typedCoupon));
    return <Button label={t('checkout.coupon.applyFirst')} onPress={apply} />;
  }
  return (
    <>
      <CheckoutProblem
        problem={online ? problem : { code: 'offline' }}
        onRetry={checkout.refetch}
      />
      {quote && (
        <>
          <PaymentChoice acceptsUpi={acceptsUpi} method={paymentMethod} />
          <PriceRecap quote={quote} outdated={pricing.pending} />
          {quote.depositPaise !== 0 && !pricing.pending && (
            <Text variant="label" align="center" testID="door-sum">
              {describeDeposit(quote.depositPaise)} ·{' '}
              {describeDoorSum(quote, paymentMethod === 'cash')}
            </Text>
          )}
        </>
      )}
      <Button
        label={
          terms
            ? t('checkout.cart.placeFor', { total: formatPaise(terms.expectedTotalPaise) })
            : t('checkout.cart.place')
        }
        busy={placing.sending !== null}
        disabled={!online || !terms}
        onPress={() => terms && placing.place(terms)}
      />
    </>
  );
}
