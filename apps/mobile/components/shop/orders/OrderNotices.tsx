import { awaitsUpi, formatPaise, hasOpenClaim, isUnpaidDelivery, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { useAcknowledgeLockMutation } from '@/store/api/shop-orders';
import { describeReason } from '@/utils/reasons';
import { DoorNotice } from './DoorNotices';

interface Props {
  order: Order;
}

function Utr({ utr }: { utr: string | null }): ReactElement | null {
  const { t } = useTranslation();
  return utr ? (
    <Text variant="label" selectable>
      {t('shop.utr.value', { utr })}
    </Text>
  ) : null;
}

function LockNotice({ order }: Props): ReactElement {
  const { t } = useTranslation();
  const [acknowledge, { isLoading }] = useAcknowledgeLockMutation();
  const { id, codeLocked, codeReissuesLeft: count, lockAlert } = order;
  const wayOut = count > 0 ? t('shop.lock.canUnlock', { count }) : t('shop.lock.final');
  return (
    <Notice
      testID="lock-notice"
      tone={codeLocked ? 'danger' : 'warning'}
      icon={codeLocked ? 'lock-closed' : 'lock-open'}
      title={codeLocked ? t('shop.lock.title') : t('shop.lock.earlier')}
      message={codeLocked ? wayOut : t('shop.lock.earlierHint')}
    >
      {lockAlert && (
        <Button
          compact
          variant="outline"
          label={t('shop.lock.seen')}
          busy={isLoading}
          onPress={() => acknowledge({ id })}
        />
      )}
    </Notice>
  );
}

function CreditNotice({ order }: Props): ReactElement | null {
  const { t } = useTranslation();
  const amount = formatPaise(order.totalPaise);
  if (hasOpenClaim(order)) {
    return (
      <Notice
        tone="warning"
        title={t('shop.credit.claimed')}
        message={t('shop.credit.claimedHint', { amount })}
      >
        <Utr utr={order.upiRef} />
      </Notice>
    );
  }
  return order.status === 'placed' ? (
    <Notice title={t('shop.credit.waiting')} message={t('shop.credit.waitingHint', { amount })} />
  ) : null;
}

function RefundNotice({
  order,
  refund,
}: Props & { refund: NonNullable<Order['refund']> }): ReactElement {
  const { t } = useTranslation();
  const due = refund.status === 'due';
  const noUpiId = t(order.customerId ? 'shop.refund.noUpiId' : 'shop.refund.customerErased');
  return (
    <Notice
      tone={due ? 'warning' : 'info'}
      icon="return-down-back"
      title={t(`shop.refund.status.${refund.status}`, { amount: formatPaise(refund.amountPaise) })}
      message={
        refund.reason
          ? describeReason(refund.reason)
          : (refund.upiId ?? (due ? noUpiId : undefined))
      }
    >
      {refund.cause === 'paid_twice' && <Text variant="small">{t('shop.refund.paidTwice')}</Text>}
      <Utr utr={refund.utr} />
    </Notice>
  );
}

/** What is wrong with an order or waits on someone, and what to do about it. */
export function OrderNotices({ order }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(order.codeLocked || order.lockAlert) && <LockNotice order={order} />}
      <DoorNotice order={order} />
      {order.stalled && (
        <Notice tone="warning" title={t('shop.stalled')} message={t('shop.stalledHint')} />
      )}
      {awaitsUpi(order) && <CreditNotice order={order} />}
      {isUnpaidDelivery(order) && (
        <Notice
          tone="warning"
          icon="cash"
          title={t('shop.cash.none')}
          message={t('shop.cash.noneHint')}
        />
      )}
      {order.refund && <RefundNotice order={order} refund={order.refund} />}
    </>
  );
}
