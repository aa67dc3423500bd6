import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskDetails, TaskFooter } from '@/components/driver/TaskDetails';
import { IconButton, Loaded, Screen, StackHeader } from '@/components/ui';
import { useTask } from '@/hooks/useTasks';
import { isGone } from '@/utils/failures';

export default function Task(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const order = isGone(query.error) ? undefined : query.currentData;
  const chat = (
    <IconButton
      icon="chatbubble-ellipses"
      variant="glass"
      label={t('live.chat.title')}
      onPress={() => router.push(`/chat/${id}`)}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={order ? t('orders.number', { number: order.number }) : t('common.tabs.tasks')}
          actions={order && chat}
        />
      }
      footer={order && <TaskFooter order={order} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(task) => <TaskDetails order={task} />}</Loaded>
    </Screen>
  );
}
