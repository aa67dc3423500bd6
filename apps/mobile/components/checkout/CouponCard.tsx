import { cleanPasted, formatPaise, type Offer, type Quote } from '@water/core';
import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Text, TextField, TitleRow } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import type { Pricing } from '@/hooks/checkout/useQuote';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';
import { useListOffersQuery } from '@/store/api/checkout';
import { couponApplied, couponTyped } from '@/store/slices/cart';
import { formatDate } from '@/utils/dates';
import { describeFailure } from '@/utils/failures';

function describeOffer(offer: Offer): { title: string; subtitle: string } {
  const { title, kind, value, maxDiscountPaise, minOrderPaise, validTo } = offer;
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
  return {
    title: title ?? saving,
    subtitle: [offer.code, title && saving, minimum, until].filter(Boolean).join(' · '),
  };
}

export function CouponCard({ quote, pricing }: { quote: Quote; pricing: Pricing }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const asked = useAppSelector((state) => state.cart.couponCode);
  const typed = useAppSelector((state) => asked ?? state.cart.typedCoupon);
  const offers = useListOffersQuery().data?.items ?? [];

  const apply = (text: string): void => {
    const code = cleanPasted(text);
    if (code === asked) pricing.refetch();
    else if (code) dispatch(couponApplied(code));
  };
  const edit = (text: string): unknown => dispatch(couponTyped(text));

  if (asked && quote.couponCode && !pricing.couponRefusal) {
    return (
      <Card>
        {/* A code is one long word, so the button gives way to it. */}
        <TitleRow
          aside={
            <Button compact variant="plain" label={t('checkout.remove')} onPress={() => edit('')} />
          }
        >
          <Text variant="strong">{t('checkout.coupon.applied', { code: quote.couponCode })}</Text>
          {pricing.current && (
            <Text variant="small" color="success">
              {t('checkout.coupon.saved', { amount: formatPaise(quote.discountPaise) })}
            </Text>
          )}
        </TitleRow>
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
            busy={asked !== null && pricing.pending}
            disabled={!online || !cleanPasted(typed)}
            onPress={() => apply(typed)}
          />
        }
      />
      {offers.map((offer) => (
        <ListRow
          key={offer.code}
          {...describeOffer(offer)}
          trailing={
            <Button
              compact
              variant="soft"
              label={t('checkout.coupon.use')}
              spokenLabel={t('checkout.coupon.useSpoken', { code: offer.code })}
              disabled={!online}
              onPress={() => apply(offer.code)}
            />
          }
        />
      ))}
    </Card>
  );
}
