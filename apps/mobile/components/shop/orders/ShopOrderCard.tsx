import { formatPaise, hasOpenClaim, isOpenStatus, isUnpaidDelivery, type Order } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemPill } from '@/components/problems/ProblemPill';
import { problemHref } from '@/utils/problems';
import { OrderStatusPill, PaymentPill } from '@/components/orders';
import { Button, Chip, Pill, Row, Tappable, Text, TitleRow } from '@/components/ui';
import { describeFloor, describeItems } from '@/utils/orders';
import { orderHref } from '@/utils/routes';
import { customerOf, needOf } from '@/utils/shop-orders';
import { DoorPill } from './DoorNotices';
import { OrderActions } from './OrderActions';
import { TimeLeft } from './TimeLeft';
import { StyleSheet, View } from 'react-native';
import { cardSurface, space } from '@/constants/theme';
import { formatWhen } from '@/utils/dates';
import { UnreadPill } from '@/components/chat/ChatButton';
import { BookedWindow } from '@/components/schedules/BookedWindow';

function Flags({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { deadlineAt, refund, driverId, driverName } = order;
  const isUsual =
    isOpenStatus(order.status) &&
    order.paymentMethod === 'cash' &&
    order.paymentStatus === 'pending';
  return (
    <Row wrap gap="xs" style={styles.flags}>
      {deadlineAt && <TimeLeft until={deadlineAt} />}
      {hasOpenClaim(order) ? (
        <Pill tone="warning" icon="phone-portrait-outline" label={t('shop.credit.claimed')} />
      ) : (
        !isUsual && <PaymentPill order={order} />
      )}
      {driverId && <Pill icon="bicycle" label={driverName || t('common.roles.driver')} />}
      <BookedWindow order={order} />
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
  /** Given, a tick box takes the buttons' place. */
  ticked?: boolean;
  onTick?: (id: string) => void;
}

export const ShopOrderCard = memo(function ShopOrderCard({
  order,
  withActions,
  ticked,
  onTick,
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
  const number = t('orders.number', { number: order.number });
  return (
    <View style={styles.card} testID="order-card">
      <Tappable onPress={open}>
        <TitleRow aside={<OrderStatusPill order={order} />}>
          <Text variant="strong" color="brand" numberOfLines={1}>
            {customerOf(order)} · {formatPaise(order.totalPaise)}
          </Text>
        </TitleRow>
        <Text variant="small" numberOfLines={2}>
          {number} · {describeItems(order.items)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {address ? `${describeFloor(address)} · ${address.line}` : formatWhen(order.placedAt)}
        </Text>
      </Tappable>
      <Row wrap justify="between">
        <Flags order={order} />
        {ticked === undefined ? (
          actions && <View style={styles.actions}>{actions}</View>
        ) : (
          <Chip
            icon={ticked ? 'checkbox' : 'square-outline'}
            label={number}
            selected={ticked}
            onPress={() => onTick?.(order.id)}
          />
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  flags: { flexShrink: 1 },
  actions: { flexGrow: 1, flexBasis: '60%' },
});
