import { billLines, formatPaise, type Quote } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

interface Props {
  quote: Quote;
  outdated: boolean;
}

/** Beside the button, so that no charge is out of sight when the order is placed. */
export function PriceRecap({ quote, outdated }: Props): ReactElement {
  const { t } = useTranslation();
  const sum = billLines(quote)
    .filter(({ charge, paise }) => charge !== 'discount' || paise < 0)
    .map(({ charge, paise }) =>
      t(`orders.recap.${charge}`, { amount: formatPaise(Math.abs(paise)) }),
    )
    .join(' ');
  return (
    <Text variant="small" color="muted" align="center">
      {outdated ? t('checkout.cart.pricing') : sum}
    </Text>
  );
}
