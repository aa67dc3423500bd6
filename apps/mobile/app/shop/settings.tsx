import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '@/components/shop/settings/SettingsForm';
import { WithShop } from '@/components/shop/WithShop';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithShop title={t('business.settings.title')}>
      {(shop) => <SettingsForm shop={shop} />}
    </WithShop>
  );
}
