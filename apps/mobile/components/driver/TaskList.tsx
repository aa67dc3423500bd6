import type { Order } from '@water/core';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Column, EmptyState, useCardList } from '@/components/ui';
import { OutboxNotices } from './OutboxNotices';
import { SharingNotice } from './SharingNotice';
import { TaskCard } from './TaskCard';
import { UnrecordedCash } from './UnrecordedCash';
import { UnseenAnswers } from './UnseenAnswers';
import { StopRow } from './StopRow';
import { ToLoad } from './ToLoad';

export function TaskList({
  tasks,
  refetch,
}: {
  tasks: Order[];
  refetch: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const list = useCardList(refetch);
  const scroller = useRef<FlatList<Order>>(null);
  const showTop = useCallback(() => scroller.current?.scrollToOffset({ offset: 0 }), []);
  return (
    <FlatList
      ref={scroller}
      {...list}
      data={tasks}
      renderItem={({ item, index }) =>
        index === 0 ? (
          <TaskCard order={item} place={tasks.length > 1 ? 1 : undefined} />
        ) : (
          <StopRow order={item} place={index + 1} onChosen={showTop} />
        )
      }
      initialNumToRender={8}
      ListHeaderComponent={
        <Column>
          <OutboxNotices />
          <UnseenAnswers />
          <UnrecordedCash />
          <SharingNotice />
          <ToLoad tasks={tasks} />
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
