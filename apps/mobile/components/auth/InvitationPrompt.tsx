import { useState, type ReactElement } from 'react';
import { useListMyInvitationsQuery } from '@/store/api/account';
import { InvitationSheet } from './InvitationSheet';

/** Offers each open invitation once. One that is closed unanswered waits in the Profile tab. */
export function InvitationPrompt(): ReactElement | null {
  const [seen, setSeen] = useState<string[]>([]);
  const invitation = useListMyInvitationsQuery().data?.items.find(({ id }) => !seen.includes(id));
  return invitation ? (
    <InvitationSheet
      key={invitation.id}
      invitation={invitation}
      onClose={() => setSeen([...seen, invitation.id])}
    />
  ) : null;
}
