import { awaitsUpi, isOpenStatus, mayAct, type Order } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadPill } from '@/components/chat/ChatButton';
import { OrderSlip, PaymentPill } from '@/components/orders';
import { RefundPill } from '@/components/payment/RefundPill';
import { ProblemPill } from '@/components/problems/ProblemPill';
import { Button, Row, Stars } from '@/components/ui';
import { ReorderButton } from './ReorderButton';

export const HistoryCard = memo(function HistoryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { id, status, rating, refund, problem } = order;
  const open = isOpenStatus(status);
  const unrated = mayAct('customer', 'rate', order) && !rating && !problem;
  const actions = (
    <Row>
      <Button
        grow
        compact
        variant="outline"
        label={t(unrated ? 'checkout.history.rate' : 'checkout.history.details')}
        onPress={() => router.push(unrated ? `/order/${id}/rate` : `/order/${id}`)}
      />
      <ReorderButton id={id} status={status} onCard />
    </Row>
  );
  return (
    <OrderSlip
      order={order}
      title={order.supplierName}
      actions={!open && actions}
      onPress={() => router.push(open ? `/order/${id}` : `/invoice/${id}`)}
    >
      {open && awaitsUpi(order) && <PaymentPill order={order} />}
      {rating && <Stars value={rating.stars} />}
      {problem && <ProblemPill problem={problem} side="customer" />}
      {refund && <RefundPill refund={refund} />}
      <UnreadPill order={order} />
    </OrderSlip>
  );
});
