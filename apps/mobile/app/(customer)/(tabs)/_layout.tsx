import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function CustomerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: t('common.tabs.home'), icon: 'water' },
        { name: 'cart', title: t('common.tabs.cart'), icon: 'cart' },
        { name: 'history', title: t('common.tabs.history'), icon: 'receipt' },
        { name: 'profile', title: t('common.tabs.profile'), icon: 'person' },
      ]}
    />
  );
}
