import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { askToAlert, useAlertPermission } from '@/hooks/alerts/useAlertPermission';

/** What refusing the phone's notifications costs, and the way to allow them. */
export function AlertsOffNotice({ forShop }: { forShop: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  if (permission !== 'denied' && permission !== 'blocked') return null;
  const inSettings = permission === 'blocked';
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('live.alerts.off')}
      message={t(forShop ? 'live.alerts.costsShop' : 'live.alerts.costs')}
    >
      <Button
        compact
        variant="outline"
        label={t(inSettings ? 'live.sharing.openSettings' : 'live.alerts.allow')}
        onPress={inSettings ? openSettings : askToAlert}
      />
    </Notice>
  );
}
