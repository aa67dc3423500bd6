import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDeposit, ItemisedBill } from '@/components/orders';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';

export function PriceChangeSheet({ placing }: { placing: Placing }): ReactElement | null {
  const { t } = useTranslation();
  if (!placing.priceChange) return null;
  const { terms, quote } = placing.priceChange;
  const total = formatPaise(quote.totalPaise);
  return (
    <Sheet open title={t('checkout.priceChange.title')} onClose={placing.dismissPriceChange}>
      {quote.depositPaise !== (terms.expectedDepositPaise ?? quote.depositPaise) && (
        <Notice
          tone="warning"
          title={t('cans.changed')}
          message={describeDeposit(quote.depositPaise)}
        />
      )}
      {quote.totalPaise !== terms.expectedTotalPaise && (
        <Text color="muted">
          {t('checkout.priceChange.message', {
            before: formatPaise(terms.expectedTotalPaise),
            total,
          })}
        </Text>
      )}
      <ItemisedBill bill={quote} />
      <Button
        label={t('checkout.priceChange.confirm', { total })}
        onPress={() =>
          placing.place({
            ...terms,
            expectedTotalPaise: quote.totalPaise,
            expectedDepositPaise: quote.depositPaise,
          })
        }
      />
    </Sheet>
  );
}
