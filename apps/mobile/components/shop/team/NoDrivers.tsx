import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

/** `onLeave` closes the sheet that it is in, if any, before the team's screen opens. */
export function NoDrivers({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const invite = (): void => {
    onLeave?.();
    router.push('/shop/team');
  };
  return (
    <EmptyState
      icon="bicycle"
      title={t('shop.driver.none')}
      message={t('shop.driver.noneHint')}
      action={isOwner ? { label: t('shop.driver.invite'), onPress: invite } : undefined}
    />
  );
}
