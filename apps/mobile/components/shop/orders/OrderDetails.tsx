import { formatPaise, mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockCustomerButton } from '@/components/blocking/BlockCustomerButton';
import {
  AddressBlock,
  OrderBill,
  OrderStatusPill,
  OrderSteps,
  PaymentPill,
} from '@/components/orders';
import { ProblemLink } from '@/components/problems/ProblemLink';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { BookedWindow } from '@/components/schedules/BookedWindow';
import { Card, ListRow, Row, Section, SummaryCard, Text } from '@/components/ui';
import { describeItems } from '@/utils/orders';
import { customerOf } from '@/utils/shop-orders';
import { CodeAttempts } from './CodeAttempts';
import { MoneyTrail } from './MoneyTrail';
import { OrderNotices } from './OrderNotices';
import { TimeLeft } from './TimeLeft';

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { id, driverId, driverName, goodsReturned } = order;
  const attempts = order.startedAt && <CodeAttempts orderId={id} />;
  const lockMatters = order.codeLocked || order.lockAlert;
  return (
    <>
      <SummaryCard
        icon="person"
        title={customerOf(order)}
        subtitle={describeItems(order.items)}
        aside={
          <Text variant="price" color="onBrand">
            {formatPaise(order.totalPaise)}
          </Text>
        }
      >
        <Row wrap gap="xs">
          <OrderStatusPill order={order} />
          <PaymentPill order={order} />
          <BookedWindow order={order} />
          {order.deadlineAt && <TimeLeft until={order.deadlineAt} />}
        </Row>
      </SummaryCard>
      <ProblemLink order={order} side="supplier" />
      <OrderNotices order={order} />
      {lockMatters && attempts}
      <Card>
        <AddressBlock address={order.addressSnapshot} />
        {(driverId || mayAct('supplier', 'assign', order)) && (
          <ListRow
            icon="bicycle"
            title={driverId ? driverName || t('common.roles.driver') : t('shop.noDriver')}
          />
        )}
        {goodsReturned !== null && (
          <ListRow icon="cube" title={goodsReturned ? t('shop.fail.back') : t('shop.fail.gone')} />
        )}
      </Card>
      {order.paymentStatus === 'paid' && <MoneyTrail orderId={id} />}
      <LiveDeliveryMap order={order} />
      <Section title={t('shop.items')}>
        <OrderBill order={order} />
      </Section>
      <Section title={t('shop.progress')}>
        <Card>
          <OrderSteps order={order} />
        </Card>
      </Section>
      {!lockMatters && attempts}
      {order.customerId && <BlockCustomerButton order={order} />}
    </>
  );
}
