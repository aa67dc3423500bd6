import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import type { QueryState } from '@/components/ui/Loaded';
import { isGone } from '@/utils/failures';
import { CodeResult } from './CodeResult';
import { BackToTasks } from './TaskButtons';

interface Props {
  header: ReactNode;
  query: QueryState<unknown>;
}

/** Stands in for an order that is still loading, or that the supplier has given to someone else. */
export function MissingTask({ header, query }: Props): ReactElement {
  const { t } = useTranslation();
  return isGone(query.error) ? (
    <CodeResult
      header={header}
      icon="swap-horizontal"
      tone="warning"
      title={t('live.task.notYours')}
      message={t('live.task.notYoursHint')}
      footer={<BackToTasks main />}
    />
  ) : (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
