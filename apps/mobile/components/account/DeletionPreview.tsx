import { type DataKind, deletionDays, type DeletionPreview as Preview } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  type IconName,
  ListRow,
  Loaded,
  Notice,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { usePreviewDeletionQuery } from '@/store/api/deletion';
import { orderHref } from '@/utils/routes';
import { DownloadRows } from './DownloadRows';

const ICONS: Record<DataKind, IconName> = {
  account: 'person',
  addresses: 'location',
  orders: 'receipt',
  deliveries: 'bicycle',
  shop: 'storefront',
  messages: 'chatbubbles',
  reviews: 'star',
  notes: 'create',
  locations: 'navigate',
  notifications: 'notifications',
  invitations: 'mail',
  signIns: 'key',
  records: 'server',
};

function Line({
  icon,
  text,
  count,
}: {
  icon: IconName;
  text: string;
  count?: number;
}): ReactElement {
  return (
    <Row gap="md" accessible>
      <Icon name={icon} color="brand" />
      <Text grow>{text}</Text>
      {count ? (
        <Text variant="strong" color="brand">
          {count.toLocaleString('en-IN')}
        </Text>
      ) : null}
    </Row>
  );
}

function StillOpen({ open }: Pick<Preview, 'open'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Section title={t('account.deletion.openTitle')}>
      <Card gap="sm">
        <Text variant="small" color="muted">
          {t('account.deletion.openHint')}
        </Text>
        {open.map(({ orderId, number, status, waitsFor }) => (
          <ListRow
            key={orderId}
            icon={waitsFor === 'order' || waitsFor === 'problem' ? 'receipt' : 'cash'}
            title={t('account.deletion.order', { number })}
            subtitle={
              waitsFor === 'order'
                ? t(`orders.status.${status}`)
                : t(`account.deletion.waitsFor.${waitsFor}`)
            }
            onPress={() => router.push(orderHref(role, orderId))}
          />
        ))}
      </Card>
    </Section>
  );
}

function WhatStays({ counts, open, soleOwner }: Preview): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const countOf = (wanted: DataKind): number =>
    counts.find(({ kind }) => kind === wanted)?.count ?? 0;
  const refunds = open.filter(({ waitsFor }) => waitsFor === 'refund').length;
  const works = role !== 'customer' || countOf('deliveries') > 0;
  const buys = role === 'customer' || countOf('orders') > 0;
  return (
    <Section title={t('account.deletion.staysTitle')}>
      <Card>
        {buys && (
          <Line
            icon="document-text"
            text={t('account.deletion.stays.invoices')}
            count={countOf('orders')}
          />
        )}
        {buys && (
          <Line icon="star" text={t('account.deletion.stays.stars')} count={countOf('reviews')} />
        )}
        {refunds > 0 && (
          <Line icon="cash" text={t('account.deletion.stays.refunds')} count={refunds} />
        )}
        {soleOwner && <Line icon="storefront" text={t('account.deletion.stays.business')} />}
        <Line icon="server" text={t('account.deletion.stays.backups', deletionDays)} />
        {works && <Line icon="chatbubble" text={t('account.deletion.stays.words')} />}
      </Card>
    </Section>
  );
}

/** The user's own counts of what goes and what stays, what is still open, and the download. */
export function DeletionPreview(): ReactElement {
  const { t } = useTranslation();
  const query = usePreviewDeletionQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Loaded query={query}>
      {(preview) => (
        <>
          {preview.soleOwner && (
            <Notice
              tone="warning"
              title={t('account.deletion.ownerTitle')}
              message={t('account.deletion.ownerMessage')}
            />
          )}
          {preview.open.length > 0 && <StillOpen open={preview.open} />}
          <Section title={t('account.deletion.goesTitle')}>
            <Card testID="what-goes">
              {preview.counts.map(({ kind, count }) => (
                <Line
                  key={kind}
                  icon={ICONS[kind]}
                  text={t(`account.deletion.goes.${kind}`)}
                  count={kind === 'account' || kind === 'shop' ? undefined : count}
                />
              ))}
            </Card>
          </Section>
          <WhatStays {...preview} />
          <Section title={t('account.deletion.copyTitle')}>
            <Card gap="sm">
              <DownloadRows />
            </Card>
          </Section>
        </>
      )}
    </Loaded>
  );
}
