import type { Invitation } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Sheet, SummaryCard, Text } from '@/components/ui';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListMyInvitationsQuery,
} from '@/store/api/account';
import { formatDate } from '@/utils/dates';

interface OfferProps {
  invitation: Invitation;
  onClose: () => void;
}

function Offer({ invitation, onClose }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const [accept, acceptance] = useAcceptInvitationMutation();
  const [decline, refusal] = useDeclineInvitationMutation();
  const { id, role, isOwner, supplierName: supplier, expiresAt } = invitation;
  const offered = isOwner || role === 'customer' ? 'owner' : role;
  const error = acceptance.error ?? refusal.error;
  const answer = async (send: typeof accept | typeof decline): Promise<void> => {
    if (!(await send({ id })).error) onClose();
  };
  return (
    <Sheet open title={t('auth.invitation.title')} onClose={onClose}>
      <SummaryCard
        icon={role === 'driver' ? 'bicycle' : 'storefront'}
        title={t(`auth.invitation.${offered}`, { supplier })}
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
        onPress={() => answer(decline)}
      />
    </Sheet>
  );
}

/** Offers each open invitation once; one that is closed unanswered returns at the next start. */
export function InvitationPrompt(): ReactElement | null {
  const [seen, setSeen] = useState<string[]>([]);
  const invitation = useListMyInvitationsQuery().data?.items.find(({ id }) => !seen.includes(id));
  return invitation ? (
    <Offer
      key={invitation.id}
      invitation={invitation}
      onClose={() => setSeen([...seen, invitation.id])}
    />
  ) : null;
}
