import { wasApproved } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxBell } from '@/components/inbox/InboxBell';
import { StarHistogram } from '@/components/reviews/StarHistogram';
import { StandingNotice } from '@/components/shop/approval/Standing';
import { TrackRecord } from '@/components/supplier/TrackRecord';
import { Card, ListRow, Loaded, Screen, TabHeader } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { useGetShopQuery } from '@/store/api/shop';
import { useListCanHoldersInfiniteQuery } from '@/store/api/cans-and-cash';

export default function Business(): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const query = useGetShopQuery();
  const holders = useListCanHoldersInfiniteQuery().data?.pages[0]?.items;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.business')}
          subtitle={query.data?.name}
          actions={<InboxBell />}
        />
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(shop) => (
          <>
            <StandingNotice shop={shop} />
            <StarHistogram of={shop} />
          </>
        )}
      </Loaded>
      <Card>
        {isOwner && (
          <ListRow
            icon="wallet"
            title={t('books.title')}
            subtitle={t('books.about')}
            onPress={() => router.push('/shop/books')}
          />
        )}
        <ListRow
          icon="cash"
          title={t('cans.sheet.title')}
          subtitle={t('cans.sheet.about')}
          onPress={() => router.push('/shop/day-sheet')}
        />
        {query.data?.canDepositPaise || holders?.length ? (
          <ListRow
            icon="water"
            title={t('cans.holders.title')}
            subtitle={t('cans.holders.about')}
            onPress={() => router.push('/shop/cans')}
          />
        ) : null}
        <ListRow
          icon="options"
          title={t('business.settings.title')}
          subtitle={t('business.settings.about')}
          onPress={() => router.push('/shop/settings')}
        />
        <ListRow
          icon="calendar"
          title={t('schedules.shop.title')}
          subtitle={t('schedules.shop.load')}
          onPress={() => router.push('/shop/schedules')}
        />
        {isOwner && (
          <ListRow
            icon="people"
            title={t('business.team.title')}
            subtitle={t('business.team.about')}
            onPress={() => router.push('/shop/team')}
          />
        )}
        <ListRow
          icon="star"
          title={t('business.reviews.title')}
          subtitle={t('business.reviews.about')}
          onPress={() => router.push('/shop/reviews')}
        />
        <ListRow
          icon="qr-code"
          title={t('trust.share.title')}
          subtitle={t('trust.share.about')}
          onPress={() => router.push('/shop/share')}
        />
        <ListRow
          icon="ban"
          title={t('trust.blocked.title')}
          subtitle={t('trust.blocked.about')}
          onPress={() => router.push('/shop/blocked')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('approval.title')}
          subtitle={t('approval.about')}
          onPress={() => router.push('/shop/approval')}
        />
      </Card>
      {query.data && wasApproved(query.data) && (
        <TrackRecord trackRecord={query.data.trackRecord} />
      )}
    </Screen>
  );
}
