import { mayAct, type Order } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/chat/ChatButton';
import { Button } from '@/components/ui';
import { useCodeEntry } from '@/hooks/driving/useCodeEntry';
import { useSocketConnected } from '@/hooks/live/useSocket';
import { describeClosing } from '@/utils/orders';
import { AmountToCollect } from './AmountToCollect';
import { CodeKeypad } from './CodeKeypad';
import { CodeResult } from './CodeResult';
import { RingShopButton } from './DoorActions';
import { BackToTasks, StartButton } from './TaskButtons';
import { AfterCode } from './AfterCode';

interface Props {
  header: ReactNode;
  order: Order;
}

function NotOnTheRoad({ header, order }: Props): ReactElement {
  const { t } = useTranslation();
  if (mayAct('driver', 'start', order)) {
    const state = { icon: 'bicycle', tone: 'info', title: t('live.code.startFirst') } as const;
    return <CodeResult header={header} {...state} footer={<StartButton order={order} />} />;
  }
  return (
    <CodeResult
      header={header}
      title={t(`orders.status.${order.status}`)}
      icon="close-circle"
      tone="danger"
      message={describeClosing(order)}
      footer={<BackToTasks main />}
    >
      <AmountToCollect order={order} />
    </CodeResult>
  );
}

export function CodeSteps({ header, order }: Props): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(order);
  const connected = useSocketConnected();
  // Returned from here as the saved step is, so that a count in hand outlives the code's answer.
  if (order.status === 'delivered')
    return (
      <AfterCode
        header={header}
        order={order}
        icon="checkmark-circle"
        tone="success"
        title={t('orders.status.delivered')}
        message={t('live.code.right')}
      />
    );
  if (order.status !== 'out_for_delivery' || order.awaitsStart)
    return <NotOnTheRoad header={header} order={order} />;
  if (entry.stage === 'typing' || entry.stage === 'checking')
    return <CodeKeypad header={header} entry={entry} />;

  if (entry.stage === 'saved') {
    const change = (
      <Button grow variant="outline" label={t('live.code.change')} onPress={entry.retype} />
    );
    return (
      <AfterCode
        header={header}
        order={order}
        icon="time"
        tone="warning"
        title={t('live.code.saved')}
        message={t('live.code.savedHint')}
        aside={change}
      />
    );
  }
  const locked = entry.stage === 'locked';
  const lockedTitle = entry.final ? 'door.takeBack' : 'live.code.locked';
  const unlockable = locked && !entry.final;
  return (
    <CodeResult
      header={header}
      icon="lock-closed"
      tone="danger"
      title={t(locked ? lockedTitle : 'live.code.unavailable')}
      message={t(unlockable ? 'live.code.lockedHint' : 'live.code.deadEndHint')}
      footer={
        <>
          <RingShopButton order={order} />
          {unlockable && !connected ? (
            <Button icon="keypad" label={t('live.code.enterNew')} onPress={entry.retype} />
          ) : (
            <ChatButton order={order} variant="main" />
          )}
        </>
      }
    />
  );
}
