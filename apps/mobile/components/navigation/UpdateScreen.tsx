import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { getUpdate } from '@/services/update/get-update';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="download"
      title={t('common.updateTitle')}
      message={t('common.updateMessage')}
      action={{ label: t('common.update'), onPress: getUpdate }}
    />
  );
}
