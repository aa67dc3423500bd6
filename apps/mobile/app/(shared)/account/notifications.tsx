import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsOffNotice } from '@/components/inbox/AlertsOffNotice';
import { Card, Notice, Screen, StackHeader, ToggleRow } from '@/components/ui';
import { useStayAwakeChoice } from '@/hooks/alerts/useStayAwake';
import { useOnline } from '@/hooks/live/useOnline';
import { useUser } from '@/hooks/account/useUser';
import { useUpdateMeMutation } from '@/store/api/account';

const SETTINGS = [
  { setting: 'notifyOrders', icon: 'receipt' },
  { setting: 'notifyChat', icon: 'chatbubbles' },
  { setting: 'notifyBySms', icon: 'phone-portrait' },
] as const;

export default function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  const [save, { isLoading, originalArgs }] = useUpdateMeMutation();
  const [awake, setAwake] = useStayAwakeChoice();
  const isStaff = user.role === 'supplier_staff';
  // A switch moves at once, and moves back if the save fails.
  const shown = { ...user, ...(isLoading ? originalArgs : undefined) };
  return (
    <Screen header={<StackHeader title={t('account.notifications.title')} />}>
      <AlertsOffNotice forShop={isStaff} />
      <Card gap="lg">
        {SETTINGS.map(({ setting, icon }) => (
          <ToggleRow
            key={setting}
            icon={icon}
            title={t(`account.notifications.titles.${setting}`)}
            subtitle={t(`account.notifications.hints.${setting}`)}
            value={shown[setting]}
            disabled={!online}
            onChange={(on) => save({ [setting]: on })}
          />
        ))}
      </Card>
      {isStaff && (
        <Card>
          <ToggleRow
            icon="sunny"
            title={t('live.alerts.stayAwake')}
            subtitle={t('live.alerts.stayAwakeHint')}
            value={awake}
            onChange={setAwake}
          />
        </Card>
      )}
      <Notice message={t('account.notifications.always')} />
    </Screen>
  );
}
