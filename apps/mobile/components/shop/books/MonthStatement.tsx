import { dayAfter, firstOfMonth } from '@water/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconButton, ListRow, Loaded, Row, Section, Text } from '@/components/ui';
import { useGetShopStatementQuery } from '@/store/api/books';
import { formatMonth } from '@/utils/dates';
import { FigureRow } from './FigureRow';

const LONGEST_MONTH_DAYS = 31;

export function MonthStatement({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(() => firstOfMonth(today));
  const next = firstOfMonth(dayAfter(from, LONGEST_MONTH_DAYS));
  const period = { from, to: dayAfter(next, -1) };
  const query = useGetShopStatementQuery(period);
  return (
    <Section title={t('books.statement.title')}>
      <Card>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('books.statement.earlier')}
            onPress={() => setFrom(firstOfMonth(dayAfter(from, -1)))}
          />
          <Text variant="strong" align="center" grow aria-live="polite">
            {formatMonth(from)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('books.statement.later')}
            disabled={next > today}
            onPress={() => setFrom(next)}
          />
        </Row>
        <Loaded query={query}>
          {({ orders, salesPaise, feesPaise, discountsPaise, owedPaise, paidPaise }) => (
            <>
              <FigureRow
                label={t('books.sales')}
                note={t('books.orders', { count: orders })}
                paise={salesPaise}
              />
              <Divider />
              <FigureRow label={t('books.statement.fees')} paise={feesPaise} />
              <FigureRow label={t('books.statement.discounts')} paise={-discountsPaise} />
              <FigureRow
                strong
                label={t(owedPaise < 0 ? 'books.statement.dueToYou' : 'books.statement.due')}
                paise={Math.abs(owedPaise)}
              />
              <FigureRow
                label={t(paidPaise < 0 ? 'books.payments.toYou' : 'books.payments.byYou')}
                paise={Math.abs(paidPaise)}
              />
            </>
          )}
        </Loaded>
        <Divider />
        <ListRow
          icon="receipt"
          title={t('books.invoices.title')}
          onPress={() => router.push({ pathname: '/shop/books/invoices', params: period })}
        />
      </Card>
    </Section>
  );
}
