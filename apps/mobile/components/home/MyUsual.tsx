import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useReorder } from '@/hooks/checkout/useReorder';
import { useRecentOrders } from '@/hooks/my-orders/useKeptOrders';
import { useGetUsualQuery } from '@/store/api/usual';
import { describeFailure } from '@/utils/failures';
import { describeItems } from '@/utils/orders';

function OrderAgain({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { reorder, busy } = useReorder(orderId);
  return <Button compact label={t('schedules.usual.again')} busy={busy} onPress={reorder} />;
}

/** Asked for only once the history has shown a delivery, so that a first visit starts no slower. */
export function MyUsual({ addressId }: { addressId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRegular = useRecentOrders()?.some(({ status }) => status === 'delivered');
  const usual = useGetUsualQuery({ addressId }, { skip: !isRegular }).currentData?.usual;
  if (!usual) return null;
  const { items, totalPaise, risePaise, refusal } = usual;
  const price = totalPaise === null ? [] : [formatPaise(totalPaise)];
  // A closed shop may still be booked, and checkout offers what is left of a short stock.
  const mayTry = !refusal || refusal === 'supplier_closed' || refusal === 'out_of_stock';
  return (
    <Card gap="xs" testID="my-usual">
      <Row>
        <Column gap="none" grow>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('schedules.usual.title', { name: usual.supplierName })}
          </Text>
          <Text variant="strong" color="brand">
            {[describeItems(items), ...price].join(' · ')}
          </Text>
        </Column>
        {mayTry && <OrderAgain orderId={usual.orderId} />}
      </Row>
      {(refusal !== null || risePaise > 0) && (
        <Text variant="small" color="warning">
          {refusal
            ? describeFailure({ code: refusal })
            : t('schedules.usual.rose', { amount: formatPaise(risePaise) })}
        </Text>
      )}
    </Card>
  );
}
