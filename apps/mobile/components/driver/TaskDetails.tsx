import { isOpenStatus, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusPill } from '@/components/orders';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { Card, Column, Notice, Row, Text, TitleRow } from '@/components/ui';
import { cashDue } from '@/utils/code-entry';
import { describeClosing, describeItems } from '@/utils/orders';
import { AmountToCollect } from './AmountToCollect';
import { CodeStanding } from './CodeNotices';
import { Door, Fact } from './Door';
import { SharingNotice } from './SharingNotice';
import { SimulateDrive } from './SimulateDrive';
import { BackToTasks, CashButton, ChatButton, EnterCodeButton, StartButton } from './TaskButtons';

export function TaskDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const open = isOpenStatus(order.status);
  return (
    <>
      <CodeStanding order={order} />
      {order.status === 'out_for_delivery' && <SharingNotice />}
      {order.status === 'accepted' && <Notice icon="navigate" message={t('live.task.startHint')} />}
      <SimulateDrive order={order} />
      {!open && order.status !== 'delivered' && (
        <Notice
          tone="danger"
          title={t('live.task.doNotDeliver')}
          message={describeClosing(order)}
        />
      )}
      <Card>
        <TitleRow aside={<OrderStatusPill order={order} />}>
          <Text variant="heading">{order.customerName ?? t('common.roles.customer')}</Text>
        </TitleRow>
        {open && order.addressSnapshot && <Door address={order.addressSnapshot} />}
        <Fact icon="water" text={describeItems(order.items)} />
      </Card>
      <AmountToCollect order={order} />
      <LiveDeliveryMap order={order} />
    </>
  );
}

function NextAction({ order }: { order: Order }): ReactElement {
  if (order.status === 'accepted') return <StartButton order={order} />;
  if (order.status === 'out_for_delivery') return <EnterCodeButton order={order} />;
  return cashDue(order) ? <CashButton order={order} main /> : <BackToTasks main />;
}

/** The next action comes last, nearest to the thumb. */
export function TaskFooter({ order }: { order: Order }): ReactElement {
  const chat = <ChatButton order={order} variant="soft" />;
  return (
    <>
      {order.status === 'out_for_delivery' && cashDue(order) ? (
        <Row>
          {chat}
          <Column grow>
            <CashButton order={order} />
          </Column>
        </Row>
      ) : (
        chat
      )}
      <NextAction order={order} />
    </>
  );
}
