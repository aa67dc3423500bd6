import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingTask } from '@/components/driver/MissingTask';
import { TaskDetails } from '@/components/driver/TaskDetails';
import { TaskFooter } from '@/components/driver/TaskFooter';
import { Screen, StackHeader } from '@/components/ui';
import { useTask } from '@/hooks/driving/useTasks';

export default function Task(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const order = query.currentData;
  if (!order)
    return <MissingTask header={<StackHeader title={t('common.tabs.tasks')} />} query={query} />;
  return (
    <Screen
      header={<StackHeader title={t('orders.number', { number: order.number })} />}
      footer={<TaskFooter order={order} />}
      onRefresh={query.refetch}
    >
      <TaskDetails order={order} />
    </Screen>
  );
}
