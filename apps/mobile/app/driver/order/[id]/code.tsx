import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSteps } from '@/components/driver/CodeSteps';
import { MissingTask } from '@/components/driver/MissingTask';
import { StackHeader } from '@/components/ui';
import { useTask } from '@/hooks/driving/useTasks';
import { orderHref } from '@/utils/routes';

export default function Code(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const order = query.currentData;
  const whose = order && [t('orders.number', { number: order.number }), order.customerName];
  const header = (
    <StackHeader
      title={t('live.code.title')}
      subtitle={whose?.filter(Boolean).join(' · ')}
      backTo={orderHref('driver', id)}
    />
  );
  if (order) return <CodeSteps key={id} header={header} order={order} />;
  return <MissingTask header={header} query={query} />;
}
