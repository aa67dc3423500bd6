import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';

interface Props {
  /** There is one, but nobody to take over from them. */
  noOther?: boolean;
  /** Closes the sheet that this is in, if any, before the team's screen opens. */
  onLeave?: () => void;
}

export function NoDrivers({ noOther, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const invite = (): void => {
    onLeave?.();
    router.push('/shop/team');
  };
  return (
    <EmptyState
      icon="bicycle"
      tight={noOther}
      title={t(noOther ? 'shop.driver.noOther' : 'shop.driver.none')}
      message={t('shop.driver.noneHint')}
      action={isOwner ? { label: t('shop.driver.invite'), onPress: invite } : undefined}
    />
  );
}
