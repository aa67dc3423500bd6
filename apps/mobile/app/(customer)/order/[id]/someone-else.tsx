import { isOpenStatus, type Order } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PassOnCode } from '@/components/my-order/PassOnCode';
import { EmptyState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useDeliveryCode } from '@/hooks/my-orders/useDeliveryCode';
import { useMyOrder } from '@/hooks/my-orders/useMyOrder';
import { useGoBack } from '@/hooks/screen/useGoBack';

function OrderCode({ header, order }: { header: ReactNode; order: Order }): ReactElement {
  const { t } = useTranslation();
  const code = useDeliveryCode(order);
  const goBack = useGoBack(`/order/${order.id}`);
  if (code && isOpenStatus(order.status) && !order.codeLocked)
    return <PassOnCode header={header} order={order} code={code} />;
  return (
    <Screen header={header}>
      {code !== undefined && (
        <EmptyState
          icon="key"
          title={t('door.noCodeNow')}
          action={{ label: t('checkout.order.open'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}

export default function SomeoneElseScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMyOrder();
  const order = query.currentData;
  const header = <StackHeader title={t('door.someoneElse')} backTo={`/order/${query.id}`} />;
  if (order) return <OrderCode key={order.id} header={header} order={order} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
