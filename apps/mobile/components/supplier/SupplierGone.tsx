import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

export function SupplierGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="storefront"
      tone="neutral"
      title={t('browse.gone.title')}
      message={t('browse.gone.message')}
      action={{ label: t('browse.gone.action'), onPress: () => router.dismissTo('/home') }}
    />
  );
}
