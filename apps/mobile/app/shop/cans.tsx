import { type CanHolder, formatPaise } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReturnCansSheet } from '@/components/shop/count/ReturnCansSheet';
import { Card, EmptyState, ListRow, PagedList, Screen, StackHeader } from '@/components/ui';
import { useListCanHoldersInfiniteQuery } from '@/store/api/cans-and-cash';

export default function Cans(): ReactElement {
  const { t } = useTranslation();
  const [returning, setReturning] = useState<CanHolder>();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('cans.holders.title')} backTo="/shop/business" />}
    >
      <PagedList
        query={useListCanHoldersInfiniteQuery()}
        renderItem={(holder) => (
          <Card>
            <ListRow
              title={holder.name || t('common.roles.customer')}
              subtitle={`${t('cans.held', { count: holder.cansHeld, amount: formatPaise(holder.depositPaise) })} · ${t('orders.number', { number: holder.orderNumber })}`}
              onPress={() => setReturning(holder)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="water"
            title={t('cans.holders.none')}
            message={t('cans.holders.noneHint')}
          />
        }
      />
      {returning && <ReturnCansSheet holder={returning} onClose={() => setReturning(undefined)} />}
    </Screen>
  );
}
