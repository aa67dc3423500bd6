import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { customerOf } from '@/utils/shop-orders';

/** Several orders may be for the same amount. */
export function WhoseOrder({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="strong">
      {t('orders.number', { number: order.number })} · {customerOf(order)}
    </Text>
  );
}
