import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, TabHeader } from '@/components/ui';
import { serverUrl } from '@/constants/server';
import { useAppDispatch } from '@/hooks/state/useStore';
import { signOut } from '@/store/session-flow';

export default function BackOffice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      header={<TabHeader title={t('common.appName')} />}
      footer={
        <Button label={t('auth.openBackOffice')} onPress={() => openURL(`${serverUrl}/office/`)} />
      }
    >
      <EmptyState icon="desktop" title={t('auth.adminTitle')} message={t('auth.adminMessage')}>
        <Button variant="plain" label={t('common.signOut')} onPress={() => dispatch(signOut())} />
      </EmptyState>
    </Screen>
  );
}
