import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, TabHeader } from '@/components/ui';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.catalogue')} />}>
      <Skeleton />
    </Screen>
  );
}
