import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const goHome = (): Promise<void> => {
    router.replace('/');
    return retry();
  };
  return (
    <EmptyState
      icon="construct"
      tone="warning"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{ label: t('common.retry'), onPress: retry }}
    >
      <Button variant="plain" label={t('common.goHome')} onPress={goHome} />
    </EmptyState>
  );
}
