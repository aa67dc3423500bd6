import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderButtons } from '@/components/my-order/OrderButtons';
import { OrderDetails } from '@/components/my-order/OrderDetails';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useMyOrder } from '@/hooks/my-orders/useMyOrder';

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMyOrder();
  const order = query.currentData;
  const title = order ? t('orders.number', { number: order.number }) : t('checkout.order.title');
  return (
    <Screen
      header={<StackHeader title={title} subtitle={order?.supplierName} backTo="/history" />}
      footer={order && <OrderButtons order={order} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(loaded) => <OrderDetails key={loaded.id} order={loaded} />}</Loaded>
    </Screen>
  );
}
