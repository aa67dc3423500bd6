import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Column, EmptyState, useCardList } from '@/components/ui';
import { OutboxNotices } from './OutboxNotices';
import { SharingNotice } from './SharingNotice';
import { TaskCard } from './TaskCard';
import { UnrecordedCash } from './UnrecordedCash';
import { UnseenAnswers } from './UnseenAnswers';

export function TaskList({
  tasks,
  refetch,
}: {
  tasks: Order[];
  refetch: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const list = useCardList(refetch);
  return (
    <FlatList
      {...list}
      data={tasks}
      renderItem={({ item }) => <TaskCard order={item} />}
      initialNumToRender={4}
      ListHeaderComponent={
        <Column>
          <OutboxNotices />
          <UnseenAnswers />
          <UnrecordedCash />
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
    />
  );
}
