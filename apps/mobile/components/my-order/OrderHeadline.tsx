import { cashAtDoor, formatPaise, isUnderWay, stageOf, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusPill, PaymentPill } from '@/components/orders';
import { BookedWindow } from '@/components/schedules/BookedWindow';
import { Icon, Row, SummaryCard, Text } from '@/components/ui';
import { describeClosing } from '@/utils/orders';
import { inMyLanguage } from '@/utils/set-phrases';
import { headlineOf } from './headline';
import { TimeLeft } from './TimeLeft';

function needsCashSoon(order: Order): boolean {
  return cashAtDoor(order) > 0 && isUnderWay(order) && !order.codeLocked;
}

export function OrderHeadline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { driverName, deadlineAt } = order;
  const driver = driverName ? t('checkout.order.driver', { name: driverName }) : undefined;
  return (
    <SummaryCard {...headlineOf(order)} subtitle={describeClosing(order) ?? driver}>
      {stageOf(order) === 'setback' && (
        <Text variant="label" color="onBrand">
          {t('door.setbackHelp', { reason: inMyLanguage(order.setbackReason ?? '') })}
        </Text>
      )}
      <Row wrap>
        <OrderStatusPill order={order} />
        <PaymentPill order={order} />
        <BookedWindow order={order} />
      </Row>
      {deadlineAt ? <TimeLeft order={order} deadlineAt={deadlineAt} /> : null}
      {needsCashSoon(order) && (
        <Row>
          <Icon name="cash-outline" color="action" />
          <Text variant="label" color="onBrand" grow>
            {t('checkout.order.cashReady', { total: formatPaise(cashAtDoor(order)) })}
          </Text>
        </Row>
      )}
    </SummaryCard>
  );
}
