import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeOffer, InvitationSheet } from '@/components/auth/InvitationSheet';
import { Card, ListRow } from '@/components/ui';
import { useListMyInvitationsQuery } from '@/store/api/account';

export function OpenInvitations(): ReactElement | null {
  const { t } = useTranslation();
  const invitations = useListMyInvitationsQuery().data?.items ?? [];
  const [openId, setOpenId] = useState<string>();
  const open = invitations.find(({ id }) => id === openId);
  if (invitations.length === 0) return null;
  return (
    <Card gap="sm">
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          icon="person-add"
          title={t('auth.invitation.title')}
          subtitle={describeOffer(invitation)}
          onPress={() => setOpenId(invitation.id)}
        />
      ))}
      {open && <InvitationSheet invitation={open} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
