import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useCart } from '@/hooks/checkout/useCart';

export default function CustomerTabs(): ReactElement {
  const { t } = useTranslation();
  const { count } = useCart();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: t('common.tabs.home'), icon: 'water' },
        { name: 'cart', title: t('common.tabs.cart'), icon: 'cart', badge: count },
        { name: 'history', title: t('common.tabs.history'), icon: 'receipt' },
        { name: 'profile', title: t('common.tabs.profile'), icon: 'person' },
      ]}
    />
  );
}
