import type { Order } from '@water/core';
import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/ui';
import { useCashState } from '@/hooks/driving/useCashState';
import { useDoorMoney } from '@/hooks/driving/useDoorMoney';
import { homeHref } from '@/utils/routes';
import { CodeResult } from './CodeResult';
import { DoorMoneyFields, UpiAtDoor } from './DoorMoneyFields';
import { BackToTasks } from './TaskButtons';

interface Props extends Omit<ComponentProps<typeof CodeResult>, 'footer' | 'children'> {
  order: Order;
  /** A lesser button. */
  aside?: ReactNode;
}

/** The main button appears where Confirm was, and a double tap on that must not record cash. */
const DOUBLE_TAP_MS = 400;

/** The one step after the code: a single tap confirms money and empties, and leads to the next stop. */
export function AfterCode({ order, aside, ...result }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useDoorMoney(order, () => router.dismissTo(homeHref('driver')));
  const isDue = useCashState(order) === 'due';
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <CodeResult
      {...result}
      footer={
        <>
          {aside || isDue ? (
            <Row align="fill">
              {aside}
              {isDue && <BackToTasks grow main={false} />}
            </Row>
          ) : null}
          <Button
            icon={isDue ? 'cash' : undefined}
            label={isDue ? money.label : t('live.task.backToTasks')}
            disabled={!ready}
            onPress={() => money.record()}
          />
        </>
      }
    >
      <DoorMoneyFields order={order} money={money} />
      <UpiAtDoor order={order} money={money} />
    </CodeResult>
  );
}
