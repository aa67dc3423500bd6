import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useWorkload } from '@/hooks/shop/useWorkload';

export default function ShopTabs(): ReactElement {
  const { t } = useTranslation();
  const toDo = useWorkload().currentData?.toDo ?? [];
  return (
    <RoleTabs
      tabs={[
        { name: 'orders', title: t('common.tabs.orders'), icon: 'receipt', badge: toDo.length },
        { name: 'catalogue', title: t('common.tabs.catalogue'), icon: 'cube' },
        { name: 'business', title: t('common.tabs.business'), icon: 'storefront' },
        { name: 'profile', title: t('common.tabs.profile'), icon: 'person' },
      ]}
    />
  );
}
