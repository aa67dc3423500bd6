import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleCard } from '@/components/schedules/ScheduleCard';
import { Plan } from '@/components/shop/schedules/Plan';
import { EmptyState, Loaded, PagedList, Screen, StackHeader } from '@/components/ui';
import { useGetSchedulePlanQuery, useListSchedulesInfiniteQuery } from '@/store/api/schedules';

export default function ShopSchedules(): ReactElement {
  const { t } = useTranslation();
  const plan = useGetSchedulePlanQuery();
  const query = useListSchedulesInfiniteQuery({});
  return (
    <Screen scroll={false} header={<StackHeader title={t('schedules.shop.title')} />}>
      <PagedList
        query={query}
        header={
          query.currentData && <Loaded query={plan}>{(loaded) => <Plan {...loaded} />}</Loaded>
        }
        empty={
          <EmptyState
            tight
            icon="calendar"
            title={t('schedules.none')}
            message={t('schedules.windows.hint')}
          />
        }
        renderItem={(schedule) => <ScheduleCard opens schedule={schedule} side="supplier" />}
      />
    </Screen>
  );
}
