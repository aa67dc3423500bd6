import { formatPhone, type Invitation, type Member } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Pill } from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import { useRemoveMemberMutation, useRevokeInvitationMutation } from '@/store/api/team';
import { formatDate } from '@/utils/dates';
import { describeLoad } from '@/utils/shop-orders';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const [remove, { isLoading }] = useRemoveMemberMutation();
  const { id, role, isOwner, openOrders: count } = member;
  const phone = formatPhone(member.phone);
  const name = member.name || phone;
  const label = t('business.team.remove', { name });
  const ask = async (): Promise<void> => {
    const message = count
      ? t('business.team.removeBusy', { count })
      : t('business.team.removeHint');
    const confirmLabel = t('business.team.removeConfirm');
    if (await confirm({ title: label, message, confirmLabel, destructive: true }))
      await remove({ id });
  };
  return (
    <ListRow
      icon={role === 'driver' ? 'bicycle' : 'person'}
      title={name}
      subtitle={role === 'driver' ? `${phone}\n${describeLoad(count)}` : phone}
      trailing={
        isOwner ? (
          <Pill tone="info" label={t('business.team.owner')} />
        ) : (
          <IconButton
            variant="plain"
            icon="person-remove-outline"
            label={label}
            disabled={isLoading}
            onPress={ask}
          />
        )
      }
    />
  );
}

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const [revoke, { isLoading }] = useRevokeInvitationMutation();
  const name = formatPhone(invitation.phone);
  const role = t(
    `business.team.roles.${invitation.role === 'driver' ? 'driver' : 'supplier_staff'}`,
  );
  return (
    <ListRow
      icon="mail"
      title={name}
      subtitle={t('business.team.until', { role, date: formatDate(invitation.expiresAt) })}
      trailing={
        <IconButton
          variant="plain"
          icon="close"
          label={t('business.team.revoke', { name })}
          disabled={isLoading}
          onPress={() => revoke({ id: invitation.id })}
        />
      }
    />
  );
}
