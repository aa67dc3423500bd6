import { api } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, FailureNotice, Sheet, useAppForm } from '@/components/ui';
import { useInviteMemberMutation } from '@/store/api/team';
import { asFailure } from '@/utils/failures';

export const TEAM_ROLES = ['driver', 'supplier_staff'] as const;

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [invite, { error }] = useInviteMemberMutation();
  const alreadyIn = asFailure(error).code === 'already_exists';
  const form = useAppForm({
    defaultValues: { phone: '', role: 'driver' as (typeof TEAM_ROLES)[number] },
    validators: { onSubmit: api.inviteMember.body },
    async onSubmit({ value }): Promise<void> {
      if ((await invite(value)).data) onClose();
    },
  });
  return (
    <Sheet open title={t('business.team.invite')} onClose={onClose}>
      <form.AppField name="role">
        {({ state, handleChange }) => (
          <ChoiceGroup
            label={t('business.team.role')}
            options={TEAM_ROLES.map((value) => ({
              value,
              label: t(`business.team.roles.${value}`),
              description: t(`business.team.duties.${value}`),
            }))}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(input) => (
          <input.Text
            label={t('business.team.phone')}
            hint={t('business.team.phoneHint')}
            invalid={t('business.team.phoneInvalid')}
            error={alreadyIn ? t('business.team.alreadyIn') : undefined}
            prefix="+91"
            inputMode="tel"
            autoComplete="off"
          />
        )}
      </form.AppField>
      {!alreadyIn && <FailureNotice error={error} />}
      <form.AppForm>
        <form.Submit label={t('business.team.send')} />
      </form.AppForm>
    </Sheet>
  );
}
