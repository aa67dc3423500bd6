import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskList } from '@/components/driver/TaskList';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Loaded, Screen, TabHeader } from '@/components/ui';
import { useTasks } from '@/hooks/driving/useTasks';

export default function Tasks(): ReactElement {
  const { t } = useTranslation();
  const query = useTasks();
  const count = query.currentData?.length;
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.tasks')}
          subtitle={count ? t('live.task.count', { count }) : undefined}
          actions={<InboxBell />}
        />
      }
    >
      <Loaded query={query}>{(tasks) => <TaskList tasks={tasks} refetch={query.refetch} />}</Loaded>
    </Screen>
  );
}
