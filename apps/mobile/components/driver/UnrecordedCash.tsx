import { awaitsCash, isUnpaidDelivery, limits } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useObservable } from '@/hooks/state/useObservable';
import { holds, outbox } from '@/services/outbox/outbox';
import { useListOrdersInfiniteQuery } from '@/store/api/orders';

/** A delivered order leaves the task list, also when its cash was never recorded. */
export function UnrecordedCash(): ReactElement | null {
  const { t } = useTranslation();
  const waiting = useObservable(outbox);
  const { data } = useListOrdersInfiniteQuery({ view: 'money', limit: limits.pageSize });
  const unpaid = data?.pages[0]?.items.filter(isUnpaidDelivery).filter(awaitsCash) ?? [];
  const count = unpaid.filter(({ id }) => !holds(waiting, 'cash', id)).length;
  if (count === 0) return null;
  return (
    <Notice tone="warning" icon="cash" title={t('live.task.unrecorded', { count })}>
      <Button
        compact
        variant="outline"
        label={t('live.task.seeDone')}
        onPress={() => router.navigate('/driver/done')}
      />
    </Notice>
  );
}
