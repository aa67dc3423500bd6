import { awaitsUpi } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { headlineOf } from '@/components/my-order/headline';
import { ClaimForm } from '@/components/payment/ClaimForm';
import { PayByUpi } from '@/components/payment/PayByUpi';
import { EmptyState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useMyOrder } from '@/hooks/my-orders/useMyOrder';
import { usePayable } from '@/hooks/my-orders/usePayable';

export default function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMyOrder();
  const order = query.currentData;
  const payable = usePayable(order);
  const backTo = `/order/${query.id}`;
  const goBack = useGoBack(backTo);
  const [step, setStep] = useState<'pay' | 'claim'>(order?.paymentClaimedAt ? 'claim' : 'pay');
  const header = (
    <StackHeader
      title={t('checkout.pay.header')}
      subtitle={order && t('orders.number', { number: order.number })}
      backTo={backTo}
    />
  );

  if (order && awaitsUpi(order)) {
    const { payeeUpiId } = order;
    return step === 'pay' && payable && payeeUpiId ? (
      <PayByUpi
        header={header}
        order={{ ...order, payeeUpiId }}
        onMaybePaid={() => setStep('claim')}
      />
    ) : (
      <ClaimForm header={header} order={order} onNotPaid={() => setStep('pay')} />
    );
  }
  const toOrder = { label: t('checkout.order.open'), onPress: goBack };
  return (
    <Screen header={header}>
      <Loaded query={query}>
        {(settled) =>
          settled.refund ? (
            <EmptyState
              {...headlineOf(settled)}
              tone="warning"
              message={t('checkout.pay.toRefund')}
              action={toOrder}
            />
          ) : (
            <EmptyState
              icon="checkmark-circle"
              tone="success"
              title={t(`checkout.pay.settled.${settled.paymentMethod}`)}
              action={toOrder}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
