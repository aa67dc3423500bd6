import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, Screen, Section, StackHeader, Text } from '@/components/ui';
import { useListTeamInvitationsQuery, useListTeamQuery } from '@/store/api/team';
import { InviteSheet, TEAM_ROLES } from './InviteSheet';
import { InvitationRow, MemberRow } from './TeamRows';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useListTeamQuery();
  const invitations = useListTeamInvitationsQuery();
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      header={<StackHeader title={t('business.team.title')} backTo="/shop/business" />}
      footer={
        <Button
          icon="person-add"
          label={t('business.team.invite')}
          onPress={() => setInviting(true)}
        />
      }
      onRefresh={() => Promise.all([team.refetch(), invitations.refetch()])}
    >
      {invitations.data?.length ? (
        <Section title={t('business.team.invited')}>
          <Card>
            {invitations.data.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </Card>
        </Section>
      ) : null}
      <Loaded query={team}>
        {(everyone) =>
          TEAM_ROLES.map((role) => {
            const members = everyone.filter((member) => member.role === role);
            return (
              <Section key={role} title={t(`business.team.groups.${role}`)}>
                <Card>
                  {members.map((member) => (
                    <MemberRow key={member.id} member={member} />
                  ))}
                  {members.length === 0 && <Text color="muted">{t('shop.driver.none')}</Text>}
                </Card>
              </Section>
            );
          })
        }
      </Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
