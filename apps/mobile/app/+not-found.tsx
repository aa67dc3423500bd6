import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, StackHeader } from '@/components/ui';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('common.appName')} />}>
      <EmptyState
        icon="compass"
        title={t('common.notFound')}
        message={t('common.badLink')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
