import { mayAct, type Order } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/chat/ChatButton';
import { Button, Row } from '@/components/ui';
import { useCashState } from '@/hooks/driving/useCashState';
import { useCodeEntry } from '@/hooks/driving/useCodeEntry';
import { useSocketConnected } from '@/hooks/live/useSocket';
import { describeClosing } from '@/utils/orders';
import { AmountToCollect } from './AmountToCollect';
import { CodeKeypad } from './CodeKeypad';
import { CodeResult } from './CodeResult';
import { RingShopButton } from './DoorActions';
import { BackToTasks, CashButton, StartButton } from './TaskButtons';

interface Props {
  header: ReactNode;
  order: Order;
}

function NotOnTheRoad({ header, order }: Props): ReactElement {
  const { t } = useTranslation();
  const cashDue = useCashState(order) === 'due';
  if (mayAct('driver', 'start', order)) {
    const state = { icon: 'bicycle', tone: 'info', title: t('live.code.startFirst') } as const;
    return <CodeResult header={header} {...state} footer={<StartButton order={order} />} />;
  }
  const delivered = order.status === 'delivered';
  return (
    <CodeResult
      header={header}
      icon={delivered ? 'checkmark-circle' : 'close-circle'}
      tone={delivered ? 'success' : 'danger'}
      title={t(`orders.status.${order.status}`)}
      message={delivered ? t('live.code.right') : describeClosing(order)}
      footer={
        <>
          <BackToTasks main={!cashDue} />
          {cashDue && <CashButton order={order} main />}
        </>
      }
    >
      <AmountToCollect order={order} />
    </CodeResult>
  );
}

export function CodeSteps({ header, order }: Props): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(order);
  const cashDue = useCashState(order) === 'due';
  const connected = useSocketConnected();
  if (order.status !== 'out_for_delivery' || order.awaitsStart)
    return <NotOnTheRoad header={header} order={order} />;
  if (entry.stage === 'typing' || entry.stage === 'checking')
    return <CodeKeypad header={header} entry={entry} />;

  if (entry.stage === 'saved') {
    return (
      <CodeResult
        header={header}
        icon="time"
        tone="warning"
        title={t('live.code.saved')}
        message={t('live.code.savedHint')}
        footer={
          <>
            <Row align="fill">
              <Button grow variant="outline" label={t('live.code.change')} onPress={entry.retype} />
              {cashDue && <BackToTasks grow main={false} />}
            </Row>
            {cashDue ? <CashButton order={order} main /> : <BackToTasks main />}
          </>
        }
      >
        <AmountToCollect order={order} />
      </CodeResult>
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
