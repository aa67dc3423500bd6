import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function ShopTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'orders', title: t('common.tabs.orders'), icon: 'receipt' },
        { name: 'catalogue', title: t('common.tabs.catalogue'), icon: 'cube' },
        { name: 'business', title: t('common.tabs.business'), icon: 'storefront' },
        { name: 'profile', title: t('common.tabs.profile'), icon: 'person' },
      ]}
    />
  );
}
