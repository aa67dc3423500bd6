import { isOpenStatus, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressBlock, OrderStatusPill } from '@/components/orders';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { Card, Divider, IconTile, Notice, Row, Text } from '@/components/ui';
import { cashDue } from '@/utils/code-entry';
import { describeClosing, describeItems } from '@/utils/orders';
import { AmountToCollect } from './AmountToCollect';
import { CodeStanding } from './CodeNotices';
import { SharingNotice } from './SharingNotice';
import { SimulateDrive } from './SimulateDrive';
import { BackToTasks, CashButton, EnterCodeButton, StartButton } from './TaskButtons';

export function TaskDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const open = isOpenStatus(order.status);
  return (
    <>
      <CodeStanding order={order} />
      {order.status === 'out_for_delivery' && <SharingNotice />}
      <SimulateDrive order={order} />
      {!open && order.status !== 'delivered' && (
        <Notice
          tone="danger"
          title={t('live.task.doNotDeliver')}
          message={describeClosing(order)}
        />
      )}
      <Card>
        <Row align="start">
          <Text variant="heading" grow>
            {order.customerName ?? t('common.roles.customer')}
          </Text>
          <OrderStatusPill order={order} />
        </Row>
        <AddressBlock address={open ? order.addressSnapshot : null} />
        <Divider />
        <Row gap="md">
          <IconTile name="water" />
          <Text variant="strong" grow>
            {describeItems(order.items)}
          </Text>
        </Row>
      </Card>
      <AmountToCollect order={order} />
      <LiveDeliveryMap order={order} />
    </>
  );
}

/** The next action comes last, nearest to the thumb. */
export function TaskFooter({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  if (order.status === 'accepted') {
    return (
      <>
        <Text variant="small" color="muted" align="center">
          {t('live.task.startHint')}
        </Text>
        <StartButton order={order} />
      </>
    );
  }
  if (order.status !== 'out_for_delivery')
    return cashDue(order) ? <CashButton order={order} main /> : <BackToTasks main />;
  return (
    <>
      {cashDue(order) && <CashButton order={order} />}
      <EnterCodeButton order={order} />
    </>
  );
}
