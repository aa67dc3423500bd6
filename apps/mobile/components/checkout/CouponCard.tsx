import { formatPaise, type Offer, type Quote } from '@water/core';
import { t as translate } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text, TextField } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import type { Pricing } from '@/hooks/useQuote';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useListOffersQuery } from '@/store/api/checkout';
import { couponSet } from '@/store/slices/cart';
import { formatDate } from '@/utils/dates';
import { describeFailure } from '@/utils/failures';

function describeOffer({ kind, value, maxDiscountPaise, minOrderPaise, validTo }: Offer): string {
  const saving =
    kind === 'flat'
      ? translate('checkout.coupon.flat', {
          amount: formatPaise(Math.min(value, maxDiscountPaise)),
        })
      : translate('checkout.coupon.percent', { value, most: formatPaise(maxDiscountPaise) });
  const minimum =
    minOrderPaise > 0 &&
    translate('checkout.coupon.minimum', { amount: formatPaise(minOrderPaise) });
  const until = translate('checkout.coupon.until', { date: formatDate(validTo) });
  return [saving, minimum, until].filter(Boolean).join(' · ');
}

interface LineProps {
  name: string;
  detail: string;
  children: ReactNode;
}

/** The name has a line to itself, since a code is one long word. */
function CouponLine({ name, detail, children }: LineProps): ReactElement {
  return (
    <Column gap="none">
      <Text variant="strong">{name}</Text>
      <Row gap="md">
        <Text variant="small" color="muted" grow>
          {detail}
        </Text>
        {children}
      </Row>
    </Column>
  );
}

export function CouponCard({ quote, pricing }: { quote: Quote; pricing: Pricing }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const asked = useAppSelector((state) => state.cart.couponCode);
  const [typed, setTyped] = useState(asked ?? '');
  const offers = useListOffersQuery().data?.items ?? [];

  const apply = (code: string): void => {
    setTyped(code);
    if (code.trim() === asked) pricing.refetch();
    else dispatch(couponSet(code.trim() || null));
  };
  const edit = (text: string): void => {
    setTyped(text);
    if (asked) dispatch(couponSet(null));
  };

  if (asked && quote.couponCode && !pricing.couponRefusal) {
    return (
      <Card>
        <CouponLine
          name={t('checkout.coupon.applied', { code: quote.couponCode })}
          detail={t('checkout.coupon.saved', { amount: formatPaise(quote.discountPaise) })}
        >
          <Button compact variant="soft" label={t('checkout.remove')} onPress={() => edit('')} />
        </CouponLine>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        label={t('checkout.coupon.label')}
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        error={pricing.couponRefusal && describeFailure(pricing.couponRefusal)}
        onChangeText={edit}
        onSubmitEditing={() => apply(typed)}
        trailing={
          <Button
            compact
            variant="plain"
            label={t('checkout.coupon.apply')}
            disabled={!online || !typed.trim()}
            onPress={() => apply(typed)}
          />
        }
      />
      {offers.map((offer) => (
        <CouponLine key={offer.code} name={offer.title ?? offer.code} detail={describeOffer(offer)}>
          <Button
            compact
            variant="soft"
            label={t('checkout.coupon.use')}
            spokenLabel={t('checkout.coupon.useSpoken', { code: offer.code })}
            disabled={!online}
            onPress={() => apply(offer.code)}
          />
        </CouponLine>
      ))}
    </Card>
  );
}
