import { mayReportProblem, MINUTE, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { useConfirmReceiptMutation } from '@/store/api/my-orders';
import { problemHref } from '@/utils/problems';

function Question({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const [confirmReceipt, { isLoading }] = useConfirmReceiptMutation();
  if (!mayReportProblem(order, useNow(MINUTE))) return null;
  return (
    <Notice
      tone="warning"
      icon="location"
      title={t('door.didItCome')}
      message={t('door.didItComeWhy')}
    >
      <Row align="fill">
        <Button
          grow
          compact
          variant="solid"
          label={t('door.itCame')}
          busy={isLoading}
          onPress={() => confirmReceipt({ id: order.id })}
        />
        <Button
          grow
          compact
          variant="dangerOutline"
          label={t('door.itDidNot')}
          onPress={() => router.push(`${problemHref('customer', order.id)}?kind=not_delivered`)}
        />
      </Row>
    </Notice>
  );
}

/** Asked when the code was typed far from the door, for as long as a problem can be reported. */
export function DidWaterCome({ order }: { order: Order }): ReactElement | null {
  return order.farDelivery === 'asked' ? <Question order={order} /> : null;
}
