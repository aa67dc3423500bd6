import { mayReportProblem, MINUTE, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Loaded, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { useListMyOrdersQuery } from '@/store/api/my-orders';
import { formatWhen } from '@/utils/dates';
import { problemHref } from '@/utils/problems';
import { ProblemPill } from './ProblemPill';

function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { id, number, supplierName, deliveredAt, placedAt, problem } = order;
  return (
    <ListRow
      icon={problem ? 'flag' : 'receipt'}
      title={t('orders.number', { number })}
      subtitle={`${formatWhen(deliveredAt ?? placedAt)} · ${supplierName}`}
      status={problem && <ProblemPill problem={problem} side="customer" />}
      onPress={() => router.push(problemHref('customer', id))}
    />
  );
}

/** For Help: a customer's unclosed problems, then the deliveries that still take a report. */
export function OrdersToReport(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const troubled = useListMyOrdersQuery({ view: 'problems' }).currentData?.items ?? [];
  const recent = useListMyOrdersQuery({ view: 'closed' });
  return (
    <Section title={t('problems.report.title')}>
      <Loaded query={recent}>
        {({ items }) => {
          const others = items.filter(({ id }) => !troubled.some((order) => order.id === id));
          const shown = [...troubled, ...others.filter((order) => mayReportProblem(order, now))];
          return (
            <Card>
              {shown.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
              {shown.length === 0 && (
                <Text variant="small" color="muted">
                  {t('problems.report.noOrders')}
                </Text>
              )}
            </Card>
          );
        }}
      </Loaded>
    </Section>
  );
}
