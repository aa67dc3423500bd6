import { formatPaise, type Order, type Quote } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

interface Props {
  quote: Quote;
  method: Order['paymentMethod'];
  outdated: boolean;
}

/** Beside the button, so that no charge is out of sight when the order is placed. */
export function PriceRecap({ quote, method, outdated }: Props): ReactElement {
  const { t } = useTranslation();
  const sum = t('checkout.cart.recap', {
    base: formatPaise(quote.basePaise),
    floor: formatPaise(quote.floorChargePaise),
    fee: formatPaise(quote.platformFeePaise),
  });
  const discount = quote.discountPaise > 0 ? ` − ${formatPaise(quote.discountPaise)}` : '';
  return (
    <Text variant="small" color="muted" align="center">
      {outdated
        ? t('checkout.cart.pricing')
        : `${sum + discount} · ${t(`checkout.methods.${method}.name`)}`}
    </Text>
  );
}
