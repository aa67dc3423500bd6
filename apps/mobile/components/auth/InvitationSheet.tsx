import type { Invitation } from '@water/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button, FailureNotice, Sheet, SummaryCard, Text } from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import { useAcceptInvitationMutation, useDeclineInvitationMutation } from '@/store/api/account';
import { formatDate } from '@/utils/dates';

export function describeOffer({ role, isOwner, supplierName: supplier }: Invitation): string {
  return t(`auth.invitation.${isOwner || role === 'customer' ? 'owner' : role}`, { supplier });
}

interface Props {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: Props): ReactElement {
  const [accept, acceptance] = useAcceptInvitationMutation();
  const [decline, refusal] = useDeclineInvitationMutation();
  const { id, role, expiresAt } = invitation;
  const error = acceptance.error ?? refusal.error;
  const answer = async (send: typeof accept | typeof decline): Promise<void> => {
    if (!(await send({ id })).error) onClose();
  };
  const askToDecline = async (): Promise<void> => {
    const sure = await confirm({
      title: t('auth.invitation.declineTitle'),
      message: t('auth.invitation.declineMessage'),
      confirmLabel: t('auth.invitation.declineConfirm'),
      destructive: true,
    });
    if (sure) await answer(decline);
  };
  return (
    <Sheet open title={t('auth.invitation.title')} onClose={onClose}>
      <SummaryCard
        icon={role === 'driver' ? 'bicycle' : 'storefront'}
        title={describeOffer(invitation)}
        subtitle={t('auth.invitation.expires', { date: formatDate(expiresAt) })}
      />
      <Text color="muted">{t('auth.invitation.consequence')}</Text>
      <FailureNotice error={error} />
      <Button
        label={t('auth.invitation.accept')}
        busy={acceptance.isLoading}
        disabled={refusal.isLoading}
        onPress={() => answer(accept)}
      />
      <Button
        variant="plain"
        label={t('auth.invitation.decline')}
        busy={refusal.isLoading}
        disabled={acceptance.isLoading}
        onPress={askToDecline}
      />
    </Sheet>
  );
}
