import { dayAfter, scheduleRules, type SchedulePlan } from '@water/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  Column,
  ListRow,
  Notice,
  Row,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import {
  useCancelDayOffMutation,
  useGetSchedulePlanQuery,
  useTakeDayOffMutation,
} from '@/store/api/schedules';
import { formatDay } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';
import { describeItems } from '@/utils/orders';
import { RequestCard } from './Answers';

type PlanDay = SchedulePlan['days'][number];

function DayLoad({ day, windows, short }: PlanDay): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text variant="strong" color="brand">
        {formatDay(day)}
      </Text>
      {windows.length === 0 && <Text color="muted">{t('schedules.shop.nothing')}</Text>}
      {windows.map(({ window, stops, items }) => (
        <Column key={window.open + window.close} gap="none">
          <Text variant="label">
            {describeSpan(window)} · {t('schedules.shop.stops', { count: stops })}
          </Text>
          <Text variant="small">{describeItems(items)}</Text>
        </Column>
      ))}
      {short.length > 0 && (
        <Notice
          tone="warning"
          message={t('schedules.shop.short', { items: describeItems(short) })}
        />
      )}
    </Card>
  );
}

function DaysOff({ today, daysOff }: { today: string; daysOff: string[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [take] = useTakeDayOffMutation();
  const [cancel] = useCancelDayOffMutation();
  const toggle = async (day: string): Promise<unknown> => {
    if (daysOff.includes(day)) return cancel({ day });
    setOpen(false);
    const title = t('schedules.shop.dayOffTitle', { day: formatDay(day) });
    const question = { title, message: t('schedules.shop.dayOffHint'), destructive: true };
    return (
      (await confirm({ ...question, confirmLabel: t('schedules.days.skip') })) && take({ day })
    );
  };
  const days = Array.from({ length: scheduleRules.daysAhead + 1 }, (_, count) =>
    dayAfter(today, count),
  );
  const label = t('schedules.shop.daysOff');
  return (
    <>
      <Button
        variant="outline"
        label={daysOff.length > 0 ? `${label}: ${daysOff.map(formatDay).join(', ')}` : label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Text color="muted">{t('schedules.shop.dayOffHint')}</Text>
        <Row wrap gap="xs">
          {days.map((day) => (
            <Chip
              key={day}
              label={formatDay(day)}
              selected={daysOff.includes(day)}
              onPress={() => void toggle(day)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

export function Plan({ requests, days, daysOff }: SchedulePlan): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {requests.length > 0 && (
        <Section title={t('schedules.shop.requests', { count: requests.length })}>
          {requests.map(({ schedule }) => (
            <RequestCard key={schedule.id} schedule={schedule} />
          ))}
        </Section>
      )}
      <Section title={t('schedules.shop.load')}>
        {days.map((day) => (
          <DayLoad key={day.day} {...day} />
        ))}
        {days[0] && <DaysOff today={days[0].day} daysOff={daysOff} />}
      </Section>
      <Text variant="heading" role="heading">
        {t('schedules.shop.all')}
      </Text>
    </Column>
  );
}

/** For the orders' tab: what waits for an answer, or else that stock is short. */
export function PlanLink(): ReactElement {
  const { t } = useTranslation();
  const plan = useGetSchedulePlanQuery().data;
  const count = plan?.requests.length;
  const short = plan?.days.at(-1)?.short;
  const warning = short?.length
    ? t('schedules.shop.short', { items: describeItems(short) })
    : undefined;
  return (
    <Card>
      <ListRow
        icon="calendar"
        title={count ? t('schedules.shop.requests', { count }) : t('schedules.shop.title')}
        subtitle={warning}
        onPress={() => router.push('/shop/schedules')}
      />
    </Card>
  );
}
