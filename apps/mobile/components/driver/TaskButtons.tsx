import { cashAtDoor, type Order } from '@water/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { useCodeState } from '@/hooks/driving/useCodeState';
import { post } from '@/services/outbox/outbox';
import { toast } from '@/services/feedback/toast';
import { codeHref } from '@/utils/code-entry';
import { homeHref } from '@/utils/routes';
import { useDoorMoney } from '@/hooks/driving/useDoorMoney';
import { DoorMoneyFields } from './DoorMoneyFields';

interface Props {
  order: Order;
  /** On a list's card, where yellow would repeat. */
  inList?: boolean;
}

export function StartButton({ order, inList }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('live.task.start')}
      icon="bicycle"
      variant={inList ? 'outline' : 'main'}
      onPress={() =>
        post(order, { kind: 'start' }).catch(() => toast.error(t('live.task.notStored')))
      }
    />
  );
}

/** Nothing once no code can deliver the order. */
export function EnterCodeButton({ order, inList }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useCodeState(order).final) return null;
  return (
    <Button
      label={t('live.task.enterCode')}
      icon="keypad"
      variant={inList ? 'solid' : 'main'}
      onPress={() => router.push(codeHref(order.id))}
    />
  );
}

function CashSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useDoorMoney(order, onClose);
  return (
    <Sheet open title={t('orders.number', { number: order.number })} onClose={onClose}>
      <DoorMoneyFields order={order} money={money} />
      <Button
        label={cashAtDoor(order, money.empties) > 0 ? t('live.task.cashYes') : money.label}
        onPress={() => money.record()}
      />
    </Sheet>
  );
}

/** For money taken before the code, or remembered later. */
export function CashButton({ order, main }: { order: Order; main?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t(cashAtDoor(order) > 0 ? 'live.task.cashCollected' : 'cans.confirmEmpties')}
        icon="cash"
        variant={main ? 'main' : 'outline'}
        onPress={() => setOpen(true)}
      />
      {open && <CashSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}

export function BackToTasks({ main, grow }: { main: boolean; grow?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      grow={grow}
      label={t('live.task.backToTasks')}
      variant={main ? 'main' : 'soft'}
      onPress={() => router.dismissTo(homeHref('driver'))}
    />
  );
}
