import {
  formatPaise,
  hasOpenClaim,
  isOpenStatus,
  isUnpaidDelivery,
  isUnderWay,
  type Order,
} from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadPill } from '@/components/chat/ChatButton';
import { OrderSlip, PaymentPill } from '@/components/orders';
import { ProblemPill } from '@/components/problems/ProblemPill';
import { Button, Icon, Pill, Row, Text } from '@/components/ui';
import { describeFloor } from '@/utils/orders';
import { problemHref } from '@/utils/problems';
import { orderHref } from '@/utils/routes';
import { customerOf, needOf } from '@/utils/shop-orders';
import { DoorPill } from './DoorNotices';
import { OrderActions } from './OrderActions';
import { TimeLeft } from './TimeLeft';

function Flags({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { deadlineAt, refund, driverId, driverName } = order;
  return (
    <Row wrap gap="xs">
      {deadlineAt && <TimeLeft until={deadlineAt} />}
      {hasOpenClaim(order) ? (
        <Pill tone="warning" icon="phone-portrait-outline" label={t('shop.credit.claimed')} />
      ) : (
        <PaymentPill order={order} />
      )}
      {driverId && <Pill icon="bicycle" label={driverName || t('common.roles.driver')} />}
      <DoorPill order={order} />
      <UnreadPill order={order} />
      {order.stalled && <Pill tone="danger" icon="hourglass-outline" label={t('shop.stalled')} />}
      {order.lockAlert && !order.codeLocked && (
        <Pill tone="danger" icon="lock-open" label={t('shop.lock.earlier')} />
      )}
      {order.problem && <ProblemPill problem={order.problem} side="supplier" />}
      {refund && (
        <Pill
          tone={refund.status === 'due' ? 'warning' : 'neutral'}
          icon="return-down-back"
          label={t(`shop.refund.status.${refund.status}`, {
            amount: formatPaise(refund.amountPaise),
          })}
        />
      )}
    </Row>
  );
}

interface Props {
  order: Order;
  /** Offers what the order needs next. */
  withActions?: boolean;
}

export const ShopOrderCard = memo(function ShopOrderCard({
  order,
  withActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const open = (): void => router.push(orderHref('supplier_staff', order.id));
  const need = withActions && needOf(order);
  const address = isOpenStatus(order.status) && order.addressSnapshot;
  const actions =
    need === 'lock' ? (
      <Button compact variant="danger" label={t('shop.lock.review')} onPress={open} />
    ) : need === 'problem' ? (
      <Button
        compact
        variant="solid"
        label={t('problems.answer.action')}
        onPress={() => router.push(problemHref('supplier', order.id))}
      />
    ) : (
      (need || (withActions && isUnpaidDelivery(order))) && <OrderActions order={order} inList />
    );
  return (
    <OrderSlip
      order={order}
      title={customerOf(order)}
      onPress={open}
      actions={actions}
      steps={isUnderWay(order) && !need}
    >
      {address && (
        <Row gap="xs">
          <Icon name="location-outline" size="sm" color="muted" />
          <Text variant="small" color="muted" numberOfLines={2} grow>
            {describeFloor(address)} · {address.line}
          </Text>
        </Row>
      )}
      <Flags order={order} />
    </OrderSlip>
  );
});
