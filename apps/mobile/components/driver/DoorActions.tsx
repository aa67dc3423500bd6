import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Column, Notice, Row } from '@/components/ui';
import { useCodeState } from '@/hooks/driving/useCodeState';
import { useWaiting } from '@/hooks/driving/useWaiting';
import { choose } from '@/services/feedback/dialogs';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { post } from '@/services/outbox/outbox';
import { inMyLanguage, setbackChoices } from '@/utils/set-phrases';

interface Props {
  order: Order;
}

/** A call needs no data signal. */
export function RingShopButton({ order: { supplierPhone } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!supplierPhone) return null;
  const ring = (): Promise<unknown> =>
    Linking.openURL(`tel:${supplierPhone}`).catch(() =>
      toast.error(t('browse.area.cannotCall'), { detail: supplierPhone }),
    );
  return <Button compact variant="soft" icon="call" label={t('door.ringShop')} onPress={ring} />;
}

/** What the driver last said from the door, and whether anyone has heard it. */
function DoorStanding({ order }: Props): ReactElement | null {
  const { t } = useTranslation();
  const arrivalWaits = useWaiting('arrived', order.id);
  const setbackWaits = useWaiting('setback', order.id);
  if (order.status !== 'out_for_delivery') return null;
  if (order.setbackReason) {
    return (
      <Notice
        tone="warning"
        testID="door-standing"
        title={t('door.setback', { reason: inMyLanguage(order.setbackReason) })}
        message={t(setbackWaits ? 'door.notToldYet' : 'door.setbackTold')}
      />
    );
  }
  if (!order.arrivedAt) return null;
  return (
    <Notice
      tone={arrivalWaits ? 'warning' : 'success'}
      icon={arrivalWaits ? 'time' : undefined}
      testID="door-standing"
      message={t(arrivalWaits ? 'door.notToldYet' : 'door.arrivalTold')}
    />
  );
}

/** Both wait on the phone when there is no signal. */
export function DoorActions({ order }: Props): ReactElement {
  const { t } = useTranslation();
  const { final, waiting } = useCodeState(order);
  const say = (word: Parameters<typeof post>[1]): Promise<void> => {
    haptics.tap();
    return post(order, word).catch(() => toast.error(t('live.task.notStored')));
  };
  const giveUp = async (): Promise<void> => {
    const reason = await choose({
      title: t('door.whyNot'),
      message: t('door.whyNotHint'),
      choices: setbackChoices(),
    });
    if (reason) await say({ kind: 'setback', reason });
  };
  const isUnderWay =
    order.status === 'out_for_delivery' && !order.awaitsStart && !final && !waiting;
  return (
    <Column>
      {isUnderWay && (
        <Row align="fill">
          <Button
            grow
            compact
            variant="solid"
            label={t('door.arrived')}
            disabled={order.arrivedAt !== null}
            onPress={() => say({ kind: 'arrived' })}
          />
          <Button grow compact variant="dangerOutline" label={t('door.cannot')} onPress={giveUp} />
        </Row>
      )}
      <DoorStanding order={order} />
      <RingShopButton order={order} />
    </Column>
  );
}
