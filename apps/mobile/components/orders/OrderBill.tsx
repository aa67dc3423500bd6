import type { Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '@/components/ui';
import { ItemisedBill } from './Bill';

export function OrderBill({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ItemisedBill bill={order} />
      <Divider />
      <ListRow
        icon="document-text"
        title={t('checkout.invoice.title')}
        subtitle={order.invoiceNumber ?? undefined}
        onPress={() => router.push(`/invoice/${order.id}`)}
      />
    </Card>
  );
}
