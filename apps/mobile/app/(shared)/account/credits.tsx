import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen, StackHeader } from '@/components/ui';
import { useGetServedAreaQuery } from '@/store/api/served-area';

export default function Credits(): ReactElement {
  const { t } = useTranslation();
  const boundary = useGetServedAreaQuery().data?.credit;
  return (
    <Screen header={<StackHeader title={t('account.credits.title')} />}>
      <Card gap="lg">
        <ListRow
          icon="location"
          title={t('account.credits.places')}
          subtitle={t('account.credits.placesBy')}
        />
        {boundary ? (
          <ListRow icon="map" title={t('account.credits.boundary')} subtitle={boundary} />
        ) : null}
        <ListRow
          icon="text"
          title={t('account.credits.design')}
          subtitle={t('account.credits.designBy')}
        />
        <ListRow
          icon="language"
          title={t('account.credits.hindi')}
          subtitle={t('account.credits.hindiBy')}
        />
      </Card>
    </Screen>
  );
}
