import type { Quote } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceBreakdown } from '@/components/orders';
import { Card, Loaded, Text } from '@/components/ui';
import type { QueryState } from '@/components/ui/Loaded';
import { describeItems } from '@/utils/orders';

export function PricedBasket({ query }: { query: QueryState<Quote> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded query={query}>
      {(quote) => (
        <Card gap="sm">
          <Text variant="strong">{describeItems(quote.items)}</Text>
          <PriceBreakdown bill={quote} />
          <Text variant="small" color="muted">
            {t('schedules.book.terms')}
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
