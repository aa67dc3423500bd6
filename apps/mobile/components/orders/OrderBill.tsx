import { awaitsCash, emptiesOf, isAbandoned, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, Notice, Text } from '@/components/ui';
import { ItemisedBill } from './Bill';
import { describeDeposit, describeDoorSum } from './Deposit';

export function OrderBill({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ItemisedBill bill={order} />
      {order.depositRatePaise > 0 && (order.emptiesConfirmed || !isAbandoned(order)) && (
        <Notice
          testID="deposit"
          icon="repeat"
          title={describeDeposit(order.depositPaise, order.emptiesConfirmed)}
          message={t(order.emptiesConfirmed ? 'cans.counted' : 'cans.expected', {
            number: emptiesOf(order),
          })}
        >
          {!order.emptiesConfirmed && order.depositPaise !== 0 && (
            <Text variant="strong">{describeDoorSum(order, awaitsCash(order))}</Text>
          )}
        </Notice>
      )}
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
