import { formatPhone } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import {
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  Notice,
  Pill,
  Screen,
  Section,
  TabHeader,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useUser } from '@/hooks/account/useUser';
import { holds, outbox } from '@/services/outbox/outbox';
import { confirm } from '@/services/feedback/dialogs';
import { openPublicPage } from '@/services/account/public-pages';
import { signOut } from '@/store/session-flow';
import { describeReason } from '@/utils/reasons';
import { DownloadRows } from './DownloadRows';
import { LeaveTeamButton } from './LeaveTeamButton';
import { OpenInvitations } from './OpenInvitations';
import { MyCans } from './MyCans';

function DataRows({ deletionPending }: { deletionPending: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <ListRow
        icon="shield-checkmark"
        title={t('auth.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
      <Divider />
      <ListRow
        icon="document-text"
        title={t('auth.terms')}
        onPress={() => openPublicPage('terms')}
      />
      <Divider />
      <DownloadRows />
      <Divider />
      <ListRow
        destructive
        icon="trash"
        title={deletionPending ? t('account.deletion.statusTitle') : t('account.deletion.title')}
        onPress={() => router.push('/account/deletion')}
      />
    </Card>
  );
}

/** The Profile tab of all three roles. */
export function ProfileTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name, phone, role, supplierId, isOwner, deletionRequestedAt, suspensionReason } =
    useUser();
  const leave = async (): Promise<void> => {
    const losses = [
      holds(outbox.get(), 'start') && t('account.signOutLosesStart'),
      holds(outbox.get(), 'code') && t('account.signOutLosesCode'),
      holds(outbox.get(), 'cash') && t('account.signOutLosesCash'),
    ];
    const sure = await confirm({
      title: t('account.signOutTitle'),
      message: losses.filter(Boolean).join(' ') || t('account.signOutMessage'),
      confirmLabel: t('common.signOut'),
    });
    if (sure) await dispatch(signOut());
  };
  const editName = (
    <IconButton
      icon="pencil"
      variant="glass"
      label={t('account.editName')}
      onPress={() => router.push('/account/name')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title={name} subtitle={formatPhone(phone)} actions={editName}>
          <Pill
            tone="info"
            icon="person"
            label={isOwner ? t('account.owner') : t(`common.roles.${role}`)}
          />
        </TabHeader>
      }
    >
      {deletionRequestedAt ? (
        <Notice
          tone="warning"
          title={t('account.deletion.scheduled')}
          message={t('account.deletion.canWithdraw')}
        >
          <Button
            compact
            variant="outline"
            label={t('account.deletion.see')}
            onPress={() => router.push('/account/deletion')}
          />
        </Notice>
      ) : null}
      {suspensionReason ? (
        <Notice
          tone="danger"
          title={t('trust.suspended.title')}
          message={`${describeReason(suspensionReason)}\n${t('trust.suspended.effects')}`}
        />
      ) : null}
      <OpenInvitations />
      <MyCans />
      <Card gap="sm">
        {role === 'customer' && (
          <>
            <ListRow
              icon="location"
              title={t('account.addresses')}
              onPress={() => router.push('/addresses')}
            />
            <Divider />
            <ListRow
              icon="eye-off"
              title={t('trust.hidden.title')}
              onPress={() => router.push('/hidden')}
            />
            <Divider />
            <ListRow
              icon="storefront"
              title={t('trust.sell.title')}
              onPress={() => router.push('/sell')}
            />
            <Divider />
          </>
        )}
        <ListRow icon="mail" title={t('live.inbox.title')} onPress={() => router.push('/inbox')} />
        <Divider />
        <ListRow
          icon="notifications"
          title={t('account.notifications.title')}
          onPress={() => router.push('/account/notifications')}
        />
        <Divider />
        <ListRow
          icon="call"
          title={t('account.number.title')}
          onPress={() => router.push('/account/number')}
        />
        <Divider />
        <ListRow
          icon="help-circle"
          title={t('account.help.title')}
          onPress={() => router.push('/account/help')}
        />
        <Divider />
        <ListRow
          icon="map"
          title={t('account.credits.title')}
          onPress={() => router.push('/account/credits')}
        />
      </Card>
      <Section title={t('common.language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('account.yourData')}>
        <DataRows deletionPending={deletionRequestedAt !== null} />
      </Section>
      {supplierId !== null && !isOwner && <LeaveTeamButton />}
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('common.signOut')}
        onPress={leave}
      />
    </Screen>
  );
}
