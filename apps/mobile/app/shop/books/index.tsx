import { formatPaise } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/shop/books/FigureRow';
import { MonthStatement } from '@/components/shop/books/MonthStatement';
import {
  Card,
  ListRow,
  Loaded,
  Screen,
  Section,
  StackHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useGetBalanceQuery } from '@/store/api/books';
import { serverApi } from '@/store/api/server';

const SPANS = ['today', 'week', 'month'] as const;

function Balance({ owedPaise }: { owedPaise: number }): ReactElement {
  const { t } = useTranslation();
  const standing = owedPaise === 0 ? 'settled' : owedPaise > 0 ? 'youOwe' : 'owedToYou';
  return (
    <SummaryCard icon="wallet" title={t(`books.balance.${standing}`)}>
      <Text variant="display" color="onBrand" testID="balance">
        {formatPaise(Math.abs(owedPaise))}
      </Text>
      <Text variant="small" color="onBrandMuted">
        {t('books.balance.how')}
      </Text>
    </SummaryCard>
  );
}

export default function Books(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useGetBalanceQuery();
  function refresh(): unknown {
    dispatch(serverApi.util.invalidateTags(['Books']));
    return query.refetch();
  }
  return (
    <Screen
      header={<StackHeader title={t('books.title')} backTo="/shop/business" />}
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {(balance) => (
          <>
            <Balance owedPaise={balance.owedPaise} />
            <Section title={t('books.sales')}>
              <Card>
                {SPANS.map((span) => (
                  <FigureRow
                    key={span}
                    strong
                    label={t(`books.spans.${span}`)}
                    note={t('books.orders', { count: balance[span].orders })}
                    paise={balance[span].salesPaise}
                  />
                ))}
              </Card>
            </Section>
            <MonthStatement today={balance.day} />
            <Card>
              <ListRow
                icon="swap-horizontal"
                title={t('books.payments.title')}
                subtitle={t('books.payments.about')}
                onPress={() => router.push('/shop/books/payments')}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
