import { formatPaise, mayAct, type Order } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadPill } from '@/components/chat/ChatButton';
import { OrderStatusPill, PaymentPill } from '@/components/orders';
import { BookedWindow } from '@/components/schedules/BookedWindow';
import { Card, Column, Pill, Row, Text, TitleRow } from '@/components/ui';
import { useCashPaise, useCashState } from '@/hooks/driving/useCashState';
import { useCodeState } from '@/hooks/driving/useCodeState';
import { formatWhen } from '@/utils/dates';
import { orderHref } from '@/utils/routes';
import { CodeStanding } from './CodeStanding';
import { CashButton, EnterCodeButton, StartButton } from './TaskButtons';
import { Door, Load } from './TaskFacts';
import { NavigateButton } from './NavigateButton';
import { describeSavedCash } from '@/utils/round';

function nextAction(order: Order, cashDue: boolean): ReactElement | undefined {
  if (mayAct('driver', 'start', order)) return <StartButton order={order} inList />;
  if (mayAct('driver', 'deliver', order)) return <EnterCodeButton order={order} inList />;
  return cashDue ? <CashButton order={order} /> : undefined;
}

interface Props {
  order: Order;
  /** In a round of several stops. */
  place?: number;
}

/** Unlike other roles' cards, it leads with the door and leaves out the steps. */
export const TaskCard = memo(function TaskCard({ order, place }: Props): ReactElement {
  const { t } = useTranslation();
  const cash = useCashState(order);
  const pending = useCashPaise(order);
  const inCash = order.paymentMethod === 'cash' && order.paymentStatus === 'paid';
  const paise = pending || (inCash ? order.totalPaise + order.depositPaise : 0);
  const { final } = useCodeState(order);
  const nothingOwed = (order.status === 'failed' || final) && order.paymentStatus !== 'paid';
  const action = final ? undefined : nextAction(order, cash === 'due');
  return (
    <Card
      onPress={() => router.push(orderHref('driver', order.id))}
      actions={
        action && (
          <Row align="fill">
            {order.addressSnapshot && <NavigateButton door={order.addressSnapshot} />}
            <Column grow>{action}</Column>
          </Row>
        )
      }
      gap="sm"
      testID="task-card"
    >
      <Column gap="none">
        <TitleRow aside={<OrderStatusPill order={order} />}>
          <Text variant="price" numberOfLines={2}>
            {place && `${place}. `}
            {order.customerName ?? t('common.roles.customer')}
          </Text>
        </TitleRow>
        <Text variant="small" color="muted">
          {t('orders.number', { number: order.number })}
          {order.closedAt && ` · ${formatWhen(order.closedAt)}`}
        </Text>
      </Column>
      <BookedWindow order={order} />
      {order.addressSnapshot && <Door address={order.addressSnapshot} />}
      <Load items={order.items} />
      <Row wrap justify="between">
        {cash === 'saved' ? (
          <Pill tone="info" icon="time" label={describeSavedCash(pending)} />
        ) : (
          <PaymentPill order={order} />
        )}
        {/* At a glance, a price on a prepaid or failed order reads as cash to ask for. */}
        {paise !== 0 && !nothingOwed && <Text variant="price">{formatPaise(paise)}</Text>}
      </Row>
      <UnreadPill order={order} />
      <CodeStanding order={order} />
    </Card>
  );
});
