import { isAbandoned, isOpenStatus, type Order, type OrderStatus } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'warning',
  accepted: 'info',
  out_for_delivery: 'info',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
  failed: 'danger',
};

interface StatusProps {
  order: Pick<Order, 'status'> & Partial<Pick<Order, 'codeLocked' | 'driverId'>>;
}

export function OrderStatusPill({
  order: { status, codeLocked, driverId },
}: StatusProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'out_for_delivery' && driverId === null && !codeLocked)
    return (
      <Pill
        testID="order-status"
        tone="warning"
        label={t('checkout.order.headline.needs_driver')}
      />
    );
  return codeLocked && isOpenStatus(status) ? (
    <Pill testID="order-status" tone="danger" icon="lock-closed" label={t('orders.locked')} />
  ) : (
    <Pill testID="order-status" tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />
  );
}

interface PaymentProps {
  order: Pick<Order, 'status' | 'paymentMethod' | 'paymentStatus'>;
}

export function PaymentPill({ order }: PaymentProps): ReactElement {
  const { t } = useTranslation();
  const { paymentMethod: method, paymentStatus } = order;
  const state = isAbandoned(order) && paymentStatus === 'pending' ? 'failed' : paymentStatus;
  const unpaidTone = method === 'upi' && state === 'pending' ? 'warning' : 'neutral';
  return (
    <Pill
      icon={method === 'cash' ? 'cash-outline' : 'phone-portrait-outline'}
      tone={state === 'paid' ? 'success' : unpaidTone}
      label={t(`orders.payment.${method}.${state}`)}
    />
  );
}
