import type { Order, Quote } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceBreakdown } from '@/components/orders';
import { Card, ChoiceGroup, Notice, Section, Skeleton } from '@/components/ui';

interface Props {
  quote: Quote | undefined;
  method: Order['paymentMethod'];
  onMethod: (method: Order['paymentMethod']) => void;
}

const ICONS = { cash: 'cash', upi: 'phone-portrait' } as const;

export function PriceAndPayment({ quote, method, onMethod }: Props): ReactElement {
  const { t } = useTranslation();
  if (!quote) return <Skeleton cards={2} />;
  const methods = quote.acceptsUpi ? (['cash', 'upi'] as const) : (['cash'] as const);
  return (
    <>
      <Section title={t('checkout.cart.bill')}>
        <Card>
          <PriceBreakdown bill={quote} />
        </Card>
      </Section>
      {quote.emptiesTerms ? (
        <Notice icon="repeat" title={t('checkout.cart.empties')} message={quote.emptiesTerms} />
      ) : null}
      <Section title={t('checkout.cart.payment')}>
        <ChoiceGroup
          label={t('checkout.cart.payment')}
          value={method}
          onChange={onMethod}
          options={methods.map((value) => ({
            value,
            icon: ICONS[value],
            label: t(`checkout.methods.${value}.name`),
            description: t(`checkout.methods.${value}.how`),
          }))}
        />
      </Section>
    </>
  );
}
