import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '@/components/ui';

/** Not needed for approval, but no order can be delivered without them. */
export function GettingReady(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('approval.ready.title')}>
      <Card>
        <ListRow
          icon="cube"
          title={t('approval.ready.products')}
          onPress={() => router.dismissTo('/shop/catalogue')}
        />
        <ListRow
          icon="time"
          title={t('approval.ready.hours')}
          onPress={() => router.push('/shop/settings')}
        />
        <ListRow
          icon="bicycle"
          title={t('approval.ready.drivers')}
          onPress={() => router.push('/shop/team')}
        />
      </Card>
    </Section>
  );
}
