import { HOUR, type Shop } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SummaryCard, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { useUser } from '@/hooks/account/useUser';
import { standingOf, type Standing } from '@/utils/approval';
import { formatDate } from '@/utils/dates';
import { describeReason } from '@/utils/reasons';

const LOOKS = {
  draft: { tone: 'warning', icon: 'document-text' },
  pending: { tone: 'info', icon: 'hourglass' },
  rejected: { tone: 'danger', icon: 'create' },
  approved: { tone: 'success', icon: 'shield-checkmark' },
  expiring: { tone: 'warning', icon: 'alarm' },
  lapsed: { tone: 'danger', icon: 'eye-off' },
  outside: { tone: 'danger', icon: 'map' },
  ownerErased: { tone: 'danger', icon: 'person-remove' },
  suspended: { tone: 'danger', icon: 'ban' },
} as const;

function useStanding(shop: Shop): { standing: Standing; title: string; message: string } {
  const { t } = useTranslation();
  const standing = standingOf(shop, useNow(HOUR));
  const date = shop.fssaiExpiresOn && formatDate(shop.fssaiExpiresOn);
  return {
    standing,
    title: t(`approval.standing.${standing}.title`),
    message: t(`approval.standing.${standing}.message`, { date }),
  };
}

/** For the tabs. `onlyProblems` keeps it off a screen where all being well needs no saying. */
export function StandingNotice({
  shop,
  onlyProblems,
}: {
  shop: Shop;
  onlyProblems?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const { standing, ...wording } = useStanding(shop);
  if (onlyProblems && standing === 'approved') return null;
  const label = isOwner && standing === 'draft' ? t('approval.carryOn') : t('approval.seeMore');
  return (
    <Notice testID="standing" {...LOOKS[standing]} {...wording}>
      {standing !== 'approved' && (
        <Button
          compact
          variant="outline"
          label={label}
          onPress={() => router.push('/shop/approval')}
        />
      )}
    </Notice>
  );
}

/** Tops the approval screen, with the admin's reason and the way out. */
export function StandingSummary({
  shop,
  children,
}: {
  shop: Shop;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const { standing, title, message } = useStanding(shop);
  const barred = shop.status === 'rejected' || shop.status === 'suspended';
  const needsRenewal = standing === 'expiring' || standing === 'lapsed';
  return (
    <>
      <SummaryCard icon={LOOKS[standing].icon} title={title} subtitle={shop.name}>
        <Text color="onBrand">{message}</Text>
        {children}
        {needsRenewal && isOwner && (
          <Button
            label={t('approval.renew')}
            onPress={() => router.push('/shop/approval/licence')}
          />
        )}
        {shop.status === 'suspended' && (
          <Button
            variant="soft"
            label={t('approval.contact')}
            onPress={() => router.push('/account/help')}
          />
        )}
      </SummaryCard>
      {shop.statusReason ? (
        <Notice
          testID="status-reason"
          tone={barred ? 'danger' : 'warning'}
          title={barred ? t('approval.reason') : t('approval.changesRefused')}
          message={describeReason(shop.statusReason)}
        />
      ) : null}
    </>
  );
}
