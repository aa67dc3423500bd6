import { mayReportProblem, MINUTE, reportDeadline, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { formatWhen } from '@/utils/dates';
import { problemHref, type Side } from '@/utils/problems';
import { ProblemPill } from './ProblemPill';

/** On an order's screen: the way to its problem, if it has one. */
export function ProblemLink({ order, side }: { order: Order; side: Side }): ReactElement | null {
  const { t } = useTranslation();
  const { id, problem } = order;
  if (!problem) return null;
  return (
    <Card gap="xs">
      <ListRow
        icon="flag"
        title={t(`problems.kinds.${problem.kind}`)}
        subtitle={t('problems.see')}
        onPress={() => router.push(problemHref(side, id))}
      />
      <ProblemPill problem={problem} side={side} />
    </Card>
  );
}

/** On a customer's order, for as long as it takes a report. */
export function ReportLink({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (!mayReportProblem(order, now)) return null;
  return (
    <ListRow
      icon="flag"
      title={t('problems.report.title')}
      subtitle={t('problems.report.until', { when: formatWhen(reportDeadline(order) ?? now) })}
      onPress={() => router.push(problemHref('customer', order.id))}
    />
  );
}
