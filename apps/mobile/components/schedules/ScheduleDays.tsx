import { indianDay, MINUTE, type Schedule, type ScheduleDay } from '@water/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Section } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { useRestoreScheduleDayMutation, useSkipScheduleDayMutation } from '@/store/api/schedules';
import { formatDay } from '@/utils/dates';
import { orderHref } from '@/utils/routes';
import type { Side } from '@/utils/schedules';
import { Calendar, OUTCOME_LOOKS } from './Calendar';

const FIRST_SHOWN = 3;

interface RowProps {
  id: string;
  side: Side;
  entry: ScheduleDay;
}

function SkipButton({ id, side, entry: { day, outcome, reason } }: RowProps): ReactElement | null {
  const { t } = useTranslation();
  const [skip, skipping] = useSkipScheduleDayMutation();
  const [restore, restoring] = useRestoreScheduleDayMutation();
  const skips = outcome === 'planned';
  if (!skips && reason !== side) return null;
  const label = t(skips ? 'schedules.days.skip' : 'schedules.days.restore');
  return (
    <Button
      compact
      variant="soft"
      label={label}
      spokenLabel={`${label}: ${formatDay(day)}`}
      busy={skipping.isLoading || restoring.isLoading}
      onPress={() => (skips ? skip : restore)({ id, day })}
    />
  );
}

function DayRow(props: RowProps): ReactElement {
  const { t } = useTranslation();
  const { day, outcome, reason, orderId, settled } = props.entry;
  const role = props.side === 'customer' ? 'customer' : 'supplier_staff';
  const why = reason ? [t(`schedules.reasons.${reason}`)] : [];
  return (
    <ListRow
      icon={OUTCOME_LOOKS[outcome].icon}
      title={formatDay(day)}
      subtitle={[t(`schedules.outcomes.${outcome}`), ...why].join(': ')}
      onPress={orderId ? () => router.push(orderHref(role, orderId)) : undefined}
      trailing={settled ? undefined : <SkipButton {...props} />}
    />
  );
}

function DayList({
  days,
  ...row
}: Omit<RowProps, 'entry'> & { days: ScheduleDay[] }): ReactElement {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const shown = all ? days : days.slice(0, FIRST_SHOWN);
  return (
    <>
      {shown.map((entry) => (
        <DayRow key={entry.day} entry={entry} {...row} />
      ))}
      {shown.length < days.length && (
        <Button
          compact
          variant="outline"
          label={t('common.showMore')}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

export function ScheduleDays({ schedule, side }: { schedule: Schedule; side: Side }): ReactElement {
  const { t } = useTranslation();
  const today = indianDay(new Date(useNow(MINUTE)));
  const { id, days } = schedule;
  const ahead = days.filter(({ settled }) => !settled);
  const past = days.filter(({ settled }) => settled).reverse();
  return (
    <>
      {ahead.length > 0 && (
        <Section title={t('schedules.days.ahead')}>
          <Card gap="sm">
            <DayList id={id} side={side} days={ahead} />
            <Calendar days={days} today={today} />
          </Card>
        </Section>
      )}
      {past.length > 0 && (
        <Section title={t('schedules.days.past')}>
          <Card gap="sm">
            <DayList id={id} side={side} days={past} />
          </Card>
        </Section>
      )}
    </>
  );
}
