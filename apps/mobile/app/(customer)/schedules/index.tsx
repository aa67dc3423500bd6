import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleCard } from '@/components/schedules/ScheduleCard';
import { EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import { useOpenTab } from '@/hooks/screen/useOpenTab';
import { useListSchedulesInfiniteQuery } from '@/store/api/schedules';

export default function MySchedules(): ReactElement {
  const { t } = useTranslation();
  const query = useListSchedulesInfiniteQuery({});
  const action = { label: t('checkout.findSupplier'), onPress: useOpenTab('/home') };
  return (
    <Screen scroll={false} header={<StackHeader title={t('schedules.mine')} backTo="/history" />}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="calendar"
            title={t('schedules.none')}
            message={t('schedules.howToStart')}
            action={action}
          />
        }
        renderItem={(schedule) => <ScheduleCard opens schedule={schedule} side="customer" />}
      />
    </Screen>
  );
}
