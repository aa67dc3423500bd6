import { mayAct } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingForm } from '@/components/my-order/RatingForm';
import { EmptyState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useMyOrder } from '@/hooks/my-orders/useMyOrder';

export default function RateScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMyOrder();
  const order = query.currentData;
  const backTo = `/order/${query.id}`;
  const goBack = useGoBack(backTo);
  const header = (
    <StackHeader
      title={t('checkout.rate.title')}
      subtitle={order && t('orders.number', { number: order.number })}
      backTo={backTo}
    />
  );

  if (order && mayAct('customer', 'rate', order)) {
    return <RatingForm key={order.id} order={order} header={header} />;
  }
  return (
    <Screen header={header}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="star"
            title={t('checkout.rate.notDelivered')}
            action={{ label: t('checkout.order.open'), onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
