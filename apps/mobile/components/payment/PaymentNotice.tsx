import { awaitsUpi, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { describeReason } from '@/utils/reasons';

type Stage = 'claimed' | 'claimedLate' | 'missed' | 'dismissed';

function stageOf({ status, paymentClaimedAt, claimDismissed }: Order): Stage | null {
  if (claimDismissed) return 'dismissed';
  if (status === 'placed') return paymentClaimedAt ? 'claimed' : null;
  return paymentClaimedAt ? 'claimedLate' : 'missed';
}

/** Where an unconfirmed UPI payment stands. */
export function PaymentNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const stage = awaitsUpi(order) && stageOf(order);
  if (!stage) return null;
  return (
    <Notice
      testID="payment-notice"
      title={t(`checkout.payment.${stage}.title`)}
      message={t(`checkout.payment.${stage}.message`)}
    >
      {stage === 'dismissed' && order.dismissalReason ? (
        <Text variant="small">
          {t('checkout.refund.reason', { reason: describeReason(order.dismissalReason) })}
        </Text>
      ) : null}
      <Button
        compact
        variant="outline"
        label={t(`checkout.payment.${stage}.action`)}
        onPress={() =>
          router.push(stage === 'dismissed' ? '/account/help' : `/order/${order.id}/pay`)
        }
      />
    </Notice>
  );
}
