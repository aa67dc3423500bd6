import { isLiveSchedule, type Schedule } from '@water/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Screen, StackHeader } from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import { useEndScheduleMutation, useGetScheduleQuery } from '@/store/api/schedules';
import type { Side } from '@/utils/schedules';
import { ScheduleCard } from './ScheduleCard';
import { ScheduleDays } from './ScheduleDays';

function EndButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [end, { isLoading }] = useEndScheduleMutation();
  const ask = async (): Promise<unknown> =>
    (await confirm({
      title: t('schedules.end.title'),
      message: t('schedules.end.message'),
      confirmLabel: t('schedules.end.confirm'),
      destructive: true,
    })) && end({ id });
  return (
    <Button
      variant="dangerOutline"
      label={t('schedules.end.action')}
      busy={isLoading}
      onPress={ask}
    />
  );
}

interface Props {
  side: Side;
  /** This side's part of a live schedule's screen, above its days and below them. */
  above: (schedule: Schedule) => ReactNode;
  below: (schedule: Schedule) => ReactNode;
}

export function ScheduleScreen({ side, above, below }: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetScheduleQuery({ id });
  const backTo = side === 'customer' ? '/schedules' : '/shop/schedules';
  return (
    <Screen
      header={<StackHeader title={t('schedules.one')} backTo={backTo} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(schedule) => (
          <>
            <ScheduleCard schedule={schedule} side={side} />
            {schedule.obstacle && (
              <Notice
                tone="warning"
                message={t('schedules.atRisk', {
                  reason: t(`schedules.reasons.${schedule.obstacle}`),
                })}
              />
            )}
            {isLiveSchedule(schedule) && above(schedule)}
            <ScheduleDays schedule={schedule} side={side} />
            {isLiveSchedule(schedule) && (
              <>
                {below(schedule)}
                <EndButton id={id} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
