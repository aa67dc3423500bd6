import { stageOf, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Pill } from '@/components/ui';
import { inMyLanguage } from '@/utils/set-phrases';

/** What the supplier must know of an order's last stretch. */
export function DoorNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const stage = stageOf(order);
  if (stage === 'new_driver') return <Notice icon="time" title={t('door.notStarted')} />;
  if (stage === 'setback') {
    const title = t('door.setback', { reason: inMyLanguage(order.setbackReason ?? '') });
    return <Notice tone="warning" title={title} message={t('door.setbackForShop')} />;
  }
  if (!order.farDelivery) return null;
  const asked = order.farDelivery === 'asked';
  return (
    <Notice
      tone={asked ? 'warning' : 'info'}
      icon="location"
      title={t('door.typedFar')}
      message={t(asked ? 'door.farAsked' : 'door.farConfirmed')}
    />
  );
}

/** The same, for its card in a list. */
export function DoorPill({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (stageOf(order) === 'setback')
    return <Pill tone="danger" icon="alert-circle" label={t('door.cannot')} />;
  return order.farDelivery === 'asked' ? (
    <Pill tone="warning" icon="location" label={t('door.typedFar')} />
  ) : null;
}
