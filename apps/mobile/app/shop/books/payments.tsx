import type { PlatformPayment } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/shop/books/FigureRow';
import { Card, EmptyState, PagedList, Screen, StackHeader, Text } from '@/components/ui';
import { useListShopPaymentsInfiniteQuery } from '@/store/api/books';
import { formatDate } from '@/utils/dates';

function PaymentCard({ payment }: { payment: PlatformPayment }): ReactElement {
  const { t } = useTranslation();
  const { amountPaise, reference, reverses, reversed, recordedAt } = payment;
  const kind = reverses ? 'reversal' : amountPaise > 0 ? 'byYou' : 'toYou';
  return (
    <Card>
      <FigureRow
        strong
        label={t(`books.payments.${kind}`)}
        note={formatDate(recordedAt)}
        paise={Math.abs(amountPaise)}
      />
      <Text variant="small">{reference}</Text>
      {reversed && (
        <Text variant="label" color="warning">
          {t('books.payments.reversed')}
        </Text>
      )}
    </Card>
  );
}

export default function Payments(): ReactElement {
  const { t } = useTranslation();
  const query = useListShopPaymentsInfiniteQuery();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('books.payments.title')} backTo="/shop/books" />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t('books.payments.none')}
            message={t('books.payments.noneHint')}
          />
        }
        renderItem={(payment) => <PaymentCard payment={payment} />}
      />
    </Screen>
  );
}
