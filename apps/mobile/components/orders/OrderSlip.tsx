import { formatPaise, isOpenStatus, type Order } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookedWindow } from '@/components/schedules/BookedWindow';
import { Card, Column, Row, Text, TitleRow } from '@/components/ui';
import { formatWhen } from '@/utils/dates';
import { describeItems } from '@/utils/orders';
import { OrderStatusPill } from './OrderPills';
import { OrderSteps } from './OrderSteps';

interface Props {
  order: Order;
  title: string;
  onPress: () => void;
  /** Buttons under the card's content. */
  actions?: ReactNode;
  /** More about the order, with no controls. */
  children?: ReactNode;
}

export function OrderSlip({ order, title, onPress, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} actions={actions} testID="order-card">
      <Column gap="none">
        <TitleRow aside={<OrderStatusPill order={order} />}>
          <Text variant="strong" color="brand" numberOfLines={2}>
            {title}
          </Text>
        </TitleRow>
        <Text variant="small" color="muted">
          {t('orders.number', { number: order.number })} · {formatWhen(order.placedAt)}
        </Text>
      </Column>
      <BookedWindow order={order} />
      <Row align="end" gap="md">
        <Text variant="small" numberOfLines={2} grow>
          {describeItems(order.items)}
        </Text>
        <Text variant="price">{formatPaise(order.totalPaise)}</Text>
      </Row>
      {isOpenStatus(order.status) && <OrderSteps order={order} direction="row" />}
      {children}
    </Card>
  );
}
