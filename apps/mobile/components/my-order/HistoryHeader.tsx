import { formatPaise } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { useListSchedulesInfiniteQuery } from '@/store/api/schedules';
import { useGetMonthQuery } from '@/store/api/usual';

/** This month's figures and the way to schedules, for whoever has either. */
export function HistoryHeader(): ReactElement | null {
  const { t } = useTranslation();
  const month = useGetMonthQuery().data;
  const hasSchedules = Boolean(useListSchedulesInfiniteQuery({}).data?.pages[0]?.items.length);
  if (!month?.orders && !hasSchedules) return null;
  const cans = month?.cans ? [t('live.inbox.cans', { count: month.cans })] : [];
  return (
    <Card gap="xs">
      {month?.orders ? (
        <ListRow
          icon="water"
          title={[...cans, formatPaise(month.totalPaise)].join(' · ')}
          subtitle={t('schedules.month')}
        />
      ) : null}
      {hasSchedules && (
        <ListRow
          icon="calendar"
          title={t('schedules.mine')}
          onPress={() => router.push('/schedules')}
        />
      )}
    </Card>
  );
}
