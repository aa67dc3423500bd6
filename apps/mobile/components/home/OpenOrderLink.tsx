import { type OrderStage, stageOf, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { headlineOf } from '@/components/my-order/headline';
import { ListRow } from '@/components/ui';

const MOST_PRESSING_FIRST: OrderStage[] = [
  'locked',
  'arrived',
  'setback',
  'out_for_delivery',
  'unpaid',
  'new_driver',
  'needs_driver',
  'accepted',
  'placed',
];
const rankOf = (order: Order): number => MOST_PRESSING_FIRST.indexOf(stageOf(order));

/** With the driver at the door, the code is one tap from opening the app. */
export function OpenOrderLink({ orders }: { orders: Order[] }): ReactElement {
  const { t } = useTranslation();
  const order = orders.reduce((first, other) => (rankOf(other) < rankOf(first) ? other : first));
  return (
    <ListRow
      {...headlineOf(order)}
      subtitle={t('checkout.order.seeWithCode')}
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}
