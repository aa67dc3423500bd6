import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { Column, EmptyState } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { UnseenAnswers } from './CodeNotices';
import { SharingNotice } from './SharingNotice';
import { TaskCard } from './TaskCard';

export function TaskList({
  tasks,
  refetch,
}: {
  tasks: Order[];
  refetch: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(refetch);
  return (
    <FlatList
      tabIndex={0}
      data={tasks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TaskCard order={item} />}
      initialNumToRender={4}
      ListHeaderComponent={
        <Column>
          <UnseenAnswers />
          <SharingNotice />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="bicycle"
          title={t('live.task.emptyTitle')}
          message={t('live.task.emptyMessage')}
          action={{ label: t('live.task.refresh'), onPress: refetch }}
        />
      }
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: space.md, padding: space.lg } });
