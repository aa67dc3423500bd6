import { isOpenStatus, stageOf, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressBlock, OrderBill, OrderSteps } from '@/components/orders';
import { PaymentNotice } from '@/components/payment/PaymentNotice';
import { RefundCard } from '@/components/payment/RefundCard';
import { ProblemLink, ReportLink } from '@/components/problems/ProblemLink';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { Card, ListRow, Notice, Section, Stars } from '@/components/ui';
import { wasTurnedDown } from '@/utils/orders';
import { CodeCard } from './CodeCard';
import { DidWaterCome } from './DidWaterCome';
import { LockedCode } from './LockedCode';
import { OrderHeadline } from './OrderHeadline';
import { OtherSuppliers } from './OtherSuppliers';
import { ReplyToMe } from './ReplyToMe';

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { id, status, rating, refund } = order;
  const Code = order.codeLocked ? LockedCode : CodeCard;
  const undeliverable = order.codeLocked && order.codeReissuesLeft === 0;
  // The code, the ETA and the driver then come first, and fit one screen.
  const isComing = stageOf(order) === 'out_for_delivery';
  return (
    <>
      {!isComing && <OrderHeadline order={order} />}
      <DidWaterCome order={order} />
      <PaymentNotice order={order} />
      <ProblemLink order={order} side="customer" />
      {refund && <RefundCard id={id} refund={refund} />}
      {isOpenStatus(status) && <Code order={order} />}
      {!undeliverable && <LiveDeliveryMap order={order} />}
      {isComing && <OrderHeadline order={order} />}
      {order.stalled && <Notice tone="warning" message={t('checkout.order.stalled')} />}
      {status === 'delivered' && (
        <Card>
          <ListRow
            icon="star"
            title={t(rating ? 'checkout.rate.yours' : 'checkout.rate.title')}
            trailing={rating ? <Stars value={rating.stars} size="md" /> : undefined}
            onPress={() => router.push(`/order/${id}/rate`)}
          />
          {rating && <ReplyToMe orderId={id} />}
          <ReportLink order={order} />
        </Card>
      )}
      {wasTurnedDown(status) && <OtherSuppliers except={order.supplierId} />}
      <Card>
        <OrderSteps order={order} />
      </Card>
      <Section title={t('checkout.address.title')}>
        <Card>
          <AddressBlock address={order.addressSnapshot} />
        </Card>
      </Section>
      <Section title={t('checkout.cart.bill')}>
        <OrderBill order={order} />
      </Section>
    </>
  );
}
