import { dayAfter, formatPaise, indianDay, MINUTE, type Schedule } from '@water/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Sheet } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import {
  useAgreeToTotalMutation,
  usePauseScheduleMutation,
  useResumeScheduleMutation,
} from '@/store/api/schedules';
import { formatDay, formatWhen } from '@/utils/dates';
import { awaitsAgreement } from '@/utils/schedules';
import { DayChoice } from './Choices';

/** Each day of a fortnight, and then some longer absences. */
const PAUSE_DAYS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 21, 30, 45, 60, 90];

export function MyNotices({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const [agree, agreeing] = useAgreeToTotalMutation();
  const [resume, resuming] = useResumeScheduleMutation();
  const { id, lapsesAt, pausedUntil, totalPaise } = schedule;
  const total = formatPaise(totalPaise);
  return (
    <>
      {lapsesAt ? (
        <Notice icon="time" message={t('schedules.awaited', { when: formatWhen(lapsesAt) })} />
      ) : null}
      {awaitsAgreement(schedule) && (
        <Notice
          tone="warning"
          title={t('schedules.rise.title', {
            total,
            before: formatPaise(schedule.agreedTotalPaise),
          })}
          message={t('schedules.rise.message')}
        >
          <Button
            label={t('schedules.rise.agree', { total })}
            busy={agreeing.isLoading}
            onPress={() => agree({ id, expectedTotalPaise: totalPaise })}
          />
        </Notice>
      )}
      {pausedUntil ? (
        <Notice icon="pause" message={t('schedules.pause.until', { day: formatDay(pausedUntil) })}>
          <Button
            compact
            variant="outline"
            label={t('schedules.pause.resume')}
            busy={resuming.isLoading}
            onPress={() => resume({ id })}
          />
        </Notice>
      ) : null}
    </>
  );
}

export function MyButtons({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const today = indianDay(new Date(useNow(MINUTE)));
  const [pause] = usePauseScheduleMutation();
  const [choosing, setChoosing] = useState(false);
  const { id, status, change, everyDays, weekdays } = schedule;
  if (status !== 'active') return null;
  return (
    <Row>
      {(everyDays !== null || weekdays !== null) && (
        <Button
          grow
          variant="outline"
          label={t('schedules.pause.action')}
          onPress={() => setChoosing(true)}
        />
      )}
      {!change && (
        <Button
          grow
          variant="outline"
          label={t('schedules.change.action')}
          onPress={() => router.push(`/schedules/${id}/change`)}
        />
      )}
      <Sheet open={choosing} title={t('schedules.pause.title')} onClose={() => setChoosing(false)}>
        <DayChoice
          label={t('schedules.pause.title')}
          offered={PAUSE_DAYS.map((count) => dayAfter(today, count))}
          value={schedule.pausedUntil ?? undefined}
          onChange={(until) => {
            setChoosing(false);
            return pause({ id, until });
          }}
        />
      </Sheet>
    </Row>
  );
}
