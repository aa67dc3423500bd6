import { formatPaise } from '@water/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/shop/books/FigureRow';
import { Card, EmptyState, PagedList, Screen, StackHeader, Text } from '@/components/ui';
import { useListShopInvoicesInfiniteQuery } from '@/store/api/books';
import { formatDate } from '@/utils/dates';

export default function Invoices(): ReactElement {
  const { t } = useTranslation();
  const { from, to } = useLocalSearchParams<{ from: string; to: string }>();
  const query = useListShopInvoicesInfiniteQuery({ from, to });
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('books.invoices.title')} backTo="/shop/books" />}
    >
      <PagedList
        query={query}
        empty={<EmptyState icon="receipt" title={t('books.invoices.none')} />}
        renderItem={({
          id,
          number,
          invoiceNumber,
          deliveredAt,
          salesPaise,
          feesPaise,
          discountsPaise,
        }) => (
          <Card onPress={() => router.push(`/invoice/${id}`)}>
            <FigureRow
              strong
              label={invoiceNumber ?? `#${number}`}
              note={deliveredAt ? formatDate(deliveredAt) : undefined}
              paise={salesPaise}
            />
            <Text variant="small" color="muted">
              {t('books.invoices.parts', {
                fee: formatPaise(feesPaise),
                discount: formatPaise(discountsPaise),
              })}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
