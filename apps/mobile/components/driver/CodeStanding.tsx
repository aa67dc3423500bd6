import { deliveryCodeRules, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useCodeState } from '@/hooks/driving/useCodeState';
import { useWaiting } from '@/hooks/driving/useWaiting';
import { useSocketConnected } from '@/hooks/live/useSocket';

/** Where an open order's Start or code stands, if there is anything to say. */
export function CodeStanding({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { waiting, tries, final } = useCodeState(order);
  const startWaits = useWaiting('start', order.id);
  const connected = useSocketConnected();
  if (order.status !== 'out_for_delivery') return null;
  if (final)
    return (
      <Notice
        tone="danger"
        icon="lock-closed"
        title={t('door.takeBack')}
        message={t('door.takeBackHint')}
      />
    );
  if (waiting) return <Notice tone="warning" icon="time" title={t('live.code.saved')} />;
  if (startWaits && !connected) return <Notice icon="time" message={t('live.task.startSaved')} />;
  if (tries === 0) return <Notice tone="danger" icon="lock-closed" title={t('live.code.locked')} />;
  if (tries === undefined || tries === deliveryCodeRules.tries) return null;
  return (
    <Notice
      tone="warning"
      title={`${t('live.code.wrong')} · ${t('live.code.triesLeft', { count: tries })}`}
    />
  );
}
