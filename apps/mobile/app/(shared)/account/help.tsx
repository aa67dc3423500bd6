import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRows } from '@/components/account/ContactRows';
import { OrdersToReport } from '@/components/problems/OrdersToReport';
import { Card, ListRow, Loaded, Screen, StackHeader, SummaryCard, Text } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { useGetServiceInfoQuery } from '@/store/api/account';

const TOPICS = [
  { topic: 'order', icon: 'chatbubbles' },
  { topic: 'code', icon: 'keypad' },
  { topic: 'refund', icon: 'cash' },
] as const;

export default function Help(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const service = useGetServiceInfoQuery();
  return (
    <Screen header={<StackHeader title={t('account.help.title')} />}>
      {role === 'customer' && <OrdersToReport />}
      <Loaded query={service}>
        {({ operatorName, grievanceContact }) => (
          <>
            <SummaryCard
              icon="headset"
              title={operatorName || t('common.appName')}
              subtitle={t('account.help.operator')}
            >
              <Text selectable color="onBrand">
                {grievanceContact || t('account.help.noContact')}
              </Text>
            </SummaryCard>
            <ContactRows line={grievanceContact} />
          </>
        )}
      </Loaded>
      <Card gap="lg">
        {TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`account.help.questions.${topic}`)}
            subtitle={t(`account.help.answers.${topic}`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
