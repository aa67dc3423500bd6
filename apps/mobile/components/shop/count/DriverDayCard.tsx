import { type DriverDay, formatPaise } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Notice, Row, Text } from '@/components/ui';
import { askReason } from '@/services/feedback/dialogs';
import { useReverseHandoverMutation } from '@/store/api/cans-and-cash';
import { formatTime } from '@/utils/dates';
import { describeReason } from '@/utils/reasons';
import { orderHref } from '@/utils/routes';

function Figure({
  label,
  value,
  leads,
}: {
  label: string;
  value: string | number;
  leads?: boolean;
}): ReactElement {
  return (
    <Row accessible>
      <Text variant={leads ? 'strong' : 'body'} grow>
        {label}
      </Text>
      <Text variant={leads ? 'price' : 'strong'}>{value}</Text>
    </Row>
  );
}

function Handover({
  id,
  amountPaise,
  at,
  reversed,
  reason,
}: DriverDay['handovers'][number]): ReactElement {
  const { t } = useTranslation();
  const [reverse, { isLoading }] = useReverseHandoverMutation();
  const amount = formatPaise(amountPaise);
  const title = t('cans.sheet.reverseTitle', { amount });
  const ask = async (): Promise<void> => {
    const why = await askReason({
      title,
      confirmLabel: t('cans.sheet.reverseIt'),
      destructive: true,
    });
    if (why) await reverse({ id, reason: why });
  };
  return (
    <Row>
      <Text variant="small" color="muted" grow>
        {[
          amount,
          formatTime(at),
          reversed && t('cans.sheet.reversed'),
          reason && describeReason(reason),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {!reversed && (
        <Button
          compact
          variant="plain"
          label={t('cans.sheet.reverse')}
          spokenLabel={title}
          busy={isLoading}
          onPress={ask}
        />
      )}
    </Row>
  );
}

interface Props {
  line: DriverDay;
  /** Left out for a past day. */
  onHandover?: () => void;
}

export function DriverDayCard({ line, onHandover }: Props): ReactElement {
  const { t } = useTranslation();
  const carried = line.holdingPaise + line.handedOverPaise - line.cashTakenPaise;
  return (
    <Card gap="xs" testID="driver-day">
      <Text variant="heading">{line.driverName || t('common.roles.driver')}</Text>
      {line.unpaid.length > 0 && (
        <Notice
          tone="danger"
          icon="cash"
          title={t('cans.sheet.unpaid', { count: line.unpaid.length })}
        >
          {line.unpaid.map(({ orderId, number, amountPaise }) => (
            <Button
              key={orderId}
              compact
              variant="dangerOutline"
              label={`${t('orders.number', { number })} · ${formatPaise(amountPaise)}`}
              onPress={() => router.push(orderHref('supplier_staff', orderId))}
            />
          ))}
        </Notice>
      )}
      <Figure label={t('cans.sheet.delivered')} value={line.delivered} />
      <Figure label={t('cans.sheet.cansOut')} value={line.cansOut} />
      <Figure label={t('cans.sheet.emptiesBack')} value={line.emptiesBack} />
      <Figure label={t('cans.sheet.upi')} value={formatPaise(line.upiAtDoorPaise)} />
      <Divider />
      {carried > 0 && <Figure label={t('cans.sheet.carried')} value={formatPaise(carried)} />}
      <Figure label={t('cans.sheet.cashTaken')} value={formatPaise(line.cashTakenPaise)} />
      <Figure label={t('cans.sheet.handedOver')} value={formatPaise(line.handedOverPaise)} />
      {line.handovers.map((handover) => (
        <Handover key={handover.id} {...handover} />
      ))}
      <Figure
        leads
        label={t(line.holdingPaise < 0 ? 'cans.sheet.owed' : 'cans.sheet.holds')}
        value={formatPaise(Math.abs(line.holdingPaise))}
      />
      {onHandover && line.holdingPaise > 0 && (
        <Button variant="solid" label={t('cans.sheet.record')} onPress={onHandover} />
      )}
    </Card>
  );
}
