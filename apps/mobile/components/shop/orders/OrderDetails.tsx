import { formatPaise, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddressBlock,
  ItemLines,
  OrderStatusPill,
  OrderSteps,
  PaymentPill,
  PriceBreakdown,
} from '@/components/orders';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { Card, Divider, ListRow, Row, Section, SummaryCard, Text } from '@/components/ui';
import { describeItems } from '@/utils/orders';
import { customerOf, isUnderWay } from '@/utils/shop-orders';
import { CodeAttempts } from './CodeAttempts';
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
          {order.deadlineAt && <TimeLeft until={order.deadlineAt} />}
        </Row>
      </SummaryCard>
      <OrderNotices order={order} />
      {lockMatters && attempts}
      <Card>
        <AddressBlock address={order.addressSnapshot} />
        {(driverId || isUnderWay(order)) && (
          <ListRow
            icon="bicycle"
            title={driverId ? driverName || t('common.roles.driver') : t('shop.noDriver')}
          />
        )}
        {goodsReturned !== null && (
          <ListRow icon="cube" title={goodsReturned ? t('shop.fail.back') : t('shop.fail.gone')} />
        )}
      </Card>
      <LiveDeliveryMap order={order} />
      <Section title={t('shop.items')}>
        <Card>
          <ItemLines items={order.items} />
          <Divider />
          <PriceBreakdown bill={order} />
          <Divider />
          <ListRow
            icon="document-text"
            title={t('shop.invoice')}
            subtitle={order.invoiceNumber ?? undefined}
            onPress={() => router.push(`/invoice/${id}`)}
          />
        </Card>
      </Section>
      <Section title={t('shop.progress')}>
        <Card>
          <OrderSteps order={order} />
        </Card>
      </Section>
      {!lockMatters && attempts}
    </>
  );
}
