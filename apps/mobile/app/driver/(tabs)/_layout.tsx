import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'tasks', title: t('common.tabs.tasks'), icon: 'bicycle' },
        { name: 'done', title: t('common.tabs.done'), icon: 'archive' },
        { name: 'profile', title: t('common.tabs.profile'), icon: 'person' },
      ]}
    />
  );
}
