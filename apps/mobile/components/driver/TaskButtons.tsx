import { formatPaise, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useCodeState } from '@/hooks/driving/useCodeState';
import { post } from '@/services/outbox/outbox';
import { confirm } from '@/services/feedback/dialogs';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { codeHref } from '@/utils/code-entry';
import { homeHref } from '@/utils/routes';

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

export function CashButton({ order, main }: { order: Order; main?: boolean }): ReactElement {
  const { t } = useTranslation();
  const ask = async (): Promise<void> => {
    const title = t('live.task.cashQuestion', { amount: formatPaise(order.totalPaise) });
    if (!(await confirm({ title, confirmLabel: t('live.task.cashYes') }))) return;
    haptics.success();
    const cash = { kind: 'cash', amountPaise: order.totalPaise } as const;
    await post(order, cash).catch(() => toast.error(t('live.task.notStored')));
  };
  return (
    <Button
      label={t('live.task.cashCollected')}
      icon="cash"
      variant={main ? 'main' : 'outline'}
      onPress={ask}
    />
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
