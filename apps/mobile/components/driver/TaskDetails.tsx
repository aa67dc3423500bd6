import { isAbandoned, isOpenStatus, mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusPill } from '@/components/orders';
import { LiveDeliveryMap } from '@/components/tracking/LiveDeliveryMap';
import { Card, Notice, Text, TitleRow } from '@/components/ui';
import { describeClosing } from '@/utils/orders';
import { AmountToCollect } from './AmountToCollect';
import { CodeStanding } from './CodeStanding';
import { DoorActions } from './DoorActions';
import { SharingNotice } from './SharingNotice';
import { SimulateDrive } from './SimulateDrive';
import { Door, Load } from './TaskFacts';
import { NavigateButton } from './NavigateButton';

export function TaskDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const open = isOpenStatus(order.status);
  return (
    <>
      <CodeStanding order={order} />
      {order.status === 'out_for_delivery' && !order.awaitsStart && <SharingNotice />}
      {mayAct('driver', 'start', order) && (
        <Notice icon="navigate" message={t('live.task.startHint')} />
      )}
      <SimulateDrive order={order} />
      {isAbandoned(order) && (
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
        <Load items={order.items} />
        {open && order.addressSnapshot && <NavigateButton door={order.addressSnapshot} />}
        {open && <DoorActions order={order} />}
      </Card>
      <AmountToCollect order={order} />
      <LiveDeliveryMap order={order} />
    </>
  );
}
