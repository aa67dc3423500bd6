import type { Schedule } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleCard } from '@/components/schedules/ScheduleCard';
import { Question } from '@/components/schedules/Choices';
import { Button, Card, ChoiceGroup, Row, Text } from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import {
  useAcceptScheduleMutation,
  useDeclineScheduleMutation,
  useGetSchedulePlanQuery,
  useSetUsualDriverMutation,
} from '@/store/api/schedules';
import { useListTeamQuery } from '@/store/api/team';
import { formatDay, formatWhen } from '@/utils/dates';
import { describeItems } from '@/utils/orders';

function RequestFacts({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const request = useGetSchedulePlanQuery().data?.requests.find(
    (each) => each.schedule.id === schedule.id,
  );
  return (
    <>
      {request && (
        <Text variant="small">
          {t('schedules.shop.booked', { day: formatDay(request.day), count: request.booked.stops })}
          {request.booked.stops > 0 && ` · ${describeItems(request.booked.items)}`}
        </Text>
      )}
      {schedule.lapsesAt ? (
        <Text variant="label" color="warning">
          {t('schedules.shop.answerBy', { when: formatWhen(schedule.lapsesAt) })}
        </Text>
      ) : null}
    </>
  );
}

function AnswerButtons({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [accept, accepting] = useAcceptScheduleMutation();
  const [decline, declining] = useDeclineScheduleMutation();
  const label = t('schedules.shop.decline');
  const ask = async (): Promise<unknown> =>
    (await confirm({
      title: t('schedules.shop.declineTitle'),
      confirmLabel: label,
      destructive: true,
    })) && decline({ id });
  return (
    <Row>
      <Button grow variant="dangerOutline" label={label} busy={declining.isLoading} onPress={ask} />
      <Button
        grow
        label={t('schedules.shop.accept')}
        busy={accepting.isLoading}
        onPress={() => accept({ id })}
      />
    </Row>
  );
}

export function RequestCard({ schedule }: { schedule: Schedule }): ReactElement {
  return (
    <ScheduleCard
      opens
      schedule={schedule}
      side="supplier"
      actions={<AnswerButtons id={schedule.id} />}
    >
      <RequestFacts schedule={schedule} />
    </ScheduleCard>
  );
}

export function RequestAnswer({ schedule }: { schedule: Schedule }): ReactElement | null {
  if (!schedule.lapsesAt) return null;
  return (
    <Card gap="sm">
      <RequestFacts schedule={schedule} />
      <AnswerButtons id={schedule.id} />
    </Card>
  );
}

export function UsualDriver({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const drivers = useListTeamQuery().data?.filter(({ role }) => role === 'driver');
  const [setDriver] = useSetUsualDriverMutation();
  if (!drivers?.length) return null;
  return (
    <Question title={t('schedules.shop.driver')}>
      <ChoiceGroup
        variant="chips"
        label={t('schedules.shop.driver')}
        options={[
          { value: '', label: t('schedules.shop.noDriver') },
          ...drivers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={drivers.find(({ id }) => id === schedule.driverId)?.id ?? ''}
        onChange={(chosen) => setDriver({ id: schedule.id, driverId: chosen || null })}
      />
    </Question>
  );
}
