import { mayAct } from '@water/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderActions, sheetsFor } from '@/components/shop/orders/OrderActions';
import { OrderDetails } from '@/components/shop/orders/OrderDetails';
import { IconButton, Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetOrderQuery } from '@/store/api/orders';
import { formatWhen } from '@/utils/dates';

export default function ShopOrder(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetOrderQuery({ id }, { refetchOnMountOrArgChange: true });
  const order = query.currentData;
  const actionable = order && (mayAct('supplier', 'reject', order) || sheetsFor(order).length > 0);
  return (
    <Screen
      header={
        <StackHeader
          title={order ? t('orders.number', { number: order.number }) : t('common.tabs.orders')}
          subtitle={order && formatWhen(order.placedAt)}
          actions={
            order && (
              <IconButton
                variant="glass"
                icon="chatbubble-ellipses"
                label={t('live.chat.title')}
                count={order.unreadMessages}
                onPress={() => router.push(`/chat/${id}`)}
              />
            )
          }
        />
      }
      footer={actionable && <OrderActions order={order} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(loaded) => <OrderDetails order={loaded} />}</Loaded>
    </Screen>
  );
}
