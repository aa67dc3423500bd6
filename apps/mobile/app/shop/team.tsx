import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamScreen } from '@/components/shop/team/TeamScreen';
import { WithShop } from '@/components/shop/WithShop';

export default function Team(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithShop ownerOnly title={t('business.team.title')}>
      {() => <TeamScreen />}
    </WithShop>
  );
}
