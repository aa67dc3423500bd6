import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskList } from '@/components/driver/TaskList';
import { InboxBell } from '@/components/inbox/InboxBell';
import { IconButton, Loaded, Screen, TabHeader } from '@/components/ui';
import { useTasks } from '@/hooks/driving/useTasks';
import { router } from 'expo-router';
import { TodaysFigures } from '@/components/driver/TodaysFigures';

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
          actions={
            <>
              {count ? (
                <IconButton
                  variant="glass"
                  icon="map"
                  label={t('round.map')}
                  onPress={() => router.push('/driver/map')}
                />
              ) : null}
              <InboxBell />
            </>
          }
        >
          <TodaysFigures />
        </TabHeader>
      }
    >
      <Loaded query={query}>{(tasks) => <TaskList tasks={tasks} refetch={query.refetch} />}</Loaded>
    </Screen>
  );
}
