import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { confirm } from '@/services/feedback/dialogs';
import { useLeaveTeamMutation } from '@/store/api/account';

export function LeaveTeamButton(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [leaveTeam, { isLoading }] = useLeaveTeamMutation();
  const leave = async (): Promise<void> => {
    const sure = await confirm({
      title: t('account.leaveTeam.title'),
      message: t('account.leaveTeam.message'),
      confirmLabel: t('account.leaveTeam.confirm'),
      destructive: true,
    });
    if (sure) await leaveTeam();
  };
  return (
    <Button
      variant="dangerOutline"
      label={t('account.leaveTeam.action')}
      busy={isLoading}
      disabled={!online}
      onPress={leave}
    />
  );
}
