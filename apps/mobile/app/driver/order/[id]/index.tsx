import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskDetails, TaskFooter } from '@/components/driver/TaskDetails';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useTask } from '@/hooks/useTasks';
import { isGone } from '@/utils/failures';

export default function Task(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const order = isGone(query.error) ? undefined : query.currentData;
  return (
    <Screen
      header={
        <StackHeader
          title={order ? t('orders.number', { number: order.number }) : t('common.tabs.tasks')}
        />
      }
      footer={order && <TaskFooter order={order} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(task) => <TaskDetails order={task} />}</Loaded>
    </Screen>
  );
}
