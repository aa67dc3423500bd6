import { formatPaise, type Schedule } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Pill, Row, Text, TitleRow } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { formatDay } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';
import { describeFloor, describeItems } from '@/utils/orders';
import { awaitsAgreement, describeRhythm, scheduleHref, type Side } from '@/utils/schedules';

const TONES = {
  requested: 'warning',
  active: 'success',
  paused: 'neutral',
  price_rose: 'warning',
  declined: 'danger',
  lapsed: 'danger',
  ended: 'neutral',
} satisfies Record<string, Tone>;

function standingOf(schedule: Schedule): keyof typeof TONES {
  if (schedule.status !== 'active') return schedule.status;
  if (awaitsAgreement(schedule)) return 'price_rose';
  return schedule.pausedUntil ? 'paused' : 'active';
}

type Terms = NonNullable<Schedule['change']>;

function TermsLines({ terms }: { terms: Terms }): ReactElement {
  const { items, window, address, totalPaise } = terms;
  return (
    <Row align="end" gap="md">
      <Column gap="none" grow>
        <Text variant="label">{describeItems(items)}</Text>
        <Text variant="small">{describeSpan(window)}</Text>
        {address && (
          <Text variant="small" color="muted">
            {address.line} · {describeFloor(address)}
          </Text>
        )}
      </Column>
      <Text variant="price">{formatPaise(totalPaise)}</Text>
    </Row>
  );
}

interface Props {
  schedule: Schedule;
  side: Side;
  /** Makes the card lead to the schedule's screen. */
  opens?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScheduleCard({ schedule, side, opens, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, nextDay, change, ending } = schedule;
  const standing = standingOf(schedule);
  const open = (): void => router.push(scheduleHref(side, id));
  return (
    <Card gap="sm" onPress={opens ? open : undefined} actions={actions} testID="schedule-card">
      <Column gap="none">
        <TitleRow
          aside={<Pill tone={TONES[standing]} label={t(`schedules.standing.${standing}`)} />}
        >
          <Text variant="strong" color="brand" numberOfLines={2}>
            {side === 'customer' ? schedule.supplierName : schedule.customerName}
          </Text>
        </TitleRow>
        <Text variant="small" color="muted">
          {describeRhythm(schedule)}
        </Text>
      </Column>
      <TermsLines terms={schedule} />
      {nextDay ? (
        <Text variant="label" color="brand">
          {t('schedules.next', { day: formatDay(nextDay) })}
        </Text>
      ) : null}
      {ending && <Text variant="small">{t(`schedules.endings.${ending}`)}</Text>}
      {change && (
        <>
          <Text variant="label" color="warning">
            {t(schedule.lapsesAt ? 'schedules.change.waiting' : 'schedules.change.accepted')}
          </Text>
          <TermsLines terms={change} />
        </>
      )}
      {children}
    </Card>
  );
}
