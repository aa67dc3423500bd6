import { mayAct, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { ChatButton } from '@/components/chat/ChatButton';
import { Column, Row } from '@/components/ui';
import { useCashState } from '@/hooks/driving/useCashState';
import { BackToTasks, CashButton, EnterCodeButton, StartButton } from './TaskButtons';

function NextAction({ order, cashDue }: { order: Order; cashDue: boolean }): ReactElement {
  if (mayAct('driver', 'start', order)) return <StartButton order={order} />;
  if (mayAct('driver', 'deliver', order)) return <EnterCodeButton order={order} />;
  return cashDue ? <CashButton order={order} main /> : <BackToTasks main />;
}

/** The next action comes last, nearest to the thumb. */
export function TaskFooter({ order }: { order: Order }): ReactElement {
  const cashDue = useCashState(order) === 'due';
  const chat = <ChatButton order={order} variant="soft" />;
  return (
    <>
      {order.status === 'out_for_delivery' && cashDue ? (
        <Row>
          {chat}
          <Column grow>
            <CashButton order={order} />
          </Column>
        </Row>
      ) : (
        chat
      )}
      <NextAction order={order} cashDue={cashDue} />
    </>
  );
}
