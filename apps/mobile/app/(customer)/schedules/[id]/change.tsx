import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeForm } from '@/components/schedules/ChangeForm';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetScheduleQuery } from '@/store/api/schedules';
import { scheduleHref } from '@/utils/schedules';

export default function ChangeSchedule(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetScheduleQuery({ id });
  return (
    <Screen
      header={
        <StackHeader title={t('schedules.change.title')} backTo={scheduleHref('customer', id)} />
      }
    >
      <Loaded query={query}>{(schedule) => <ChangeForm schedule={schedule} />}</Loaded>
    </Screen>
  );
}
