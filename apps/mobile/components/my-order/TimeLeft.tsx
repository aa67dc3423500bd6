import { awaitsUpi, SECOND, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { formatCountdown } from '@/utils/dates';

/** For a summary card. It only informs: the server's clock closes the order. */
export function TimeLeft({
  order,
  deadlineAt,
}: {
  order: Order;
  deadlineAt: string;
}): ReactElement {
  const { t } = useTranslation();
  const end = Date.parse(deadlineAt);
  const now = Math.max(useNow(SECOND), Date.parse(order.placedAt));
  const upiStep = order.paymentClaimedAt
    ? 'checkout.order.leftToConfirm'
    : 'checkout.order.leftToPay';
  return (
    <Row role="timer" testID="time-left">
      <Icon name="time-outline" color="action" />
      <Text variant="label" color="onBrand" grow>
        {t(awaitsUpi(order) ? upiStep : 'checkout.order.leftToAccept', {
          time: formatCountdown(Math.max(0, end - now)),
        })}
      </Text>
    </Row>
  );
}
