import { cansIn, formatPaise, type Quote } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptiesStepper } from '@/components/orders';
import { Card, Text } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { useAppDispatch } from '@/hooks/state/useStore';
import { emptiesCounted } from '@/store/slices/cart';

export function EmptiesCard({
  quote,
  disabled,
}: {
  quote: Quote;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lines, emptiesReturned } = useCart();
  return (
    <Card gap="sm">
      <EmptiesStepper
        label={t('cans.toReturn')}
        value={emptiesReturned ?? cansIn(lines)}
        disabled={disabled}
        onChange={(count) => dispatch(emptiesCounted(count))}
      />
      <Text variant="small" color="muted">
        {t('cans.terms', { rate: formatPaise(quote.depositRatePaise) })}
      </Text>
    </Card>
  );
}
