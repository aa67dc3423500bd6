import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Loaded, Screen, StackHeader, SummaryCard, Text } from '@/components/ui';
import { useGetServiceInfoQuery } from '@/store/api/account';

const TOPICS = [
  { topic: 'order', icon: 'chatbubbles' },
  { topic: 'code', icon: 'keypad' },
  { topic: 'refund', icon: 'cash' },
] as const;

export default function Help(): ReactElement {
  const { t } = useTranslation();
  const service = useGetServiceInfoQuery();
  return (
    <Screen header={<StackHeader title={t('account.help.title')} />}>
      <Loaded query={service}>
        {({ operatorName, grievanceContact }) => (
          <SummaryCard
            icon="headset"
            title={operatorName || t('common.appName')}
            subtitle={t('account.help.operator')}
          >
            <Text selectable color="onBrand">
              {grievanceContact || t('account.help.noContact')}
            </Text>
          </SummaryCard>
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
