import { formatPaise, type MoneyEntry } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '@/components/ui';
import { useListOrderMoneyQuery } from '@/store/api/shop-orders';
import { formatWhen } from '@/utils/dates';

function Entry({ kind, amountPaise, party, personName, at }: MoneyEntry): ReactElement {
  const { t } = useTranslation();
  const what = amountPaise < 0 ? 'reversed' : kind;
  const role = party === 'driver' || party === 'admin' ? party : 'supplier_staff';
  return (
    <ListRow
      icon={kind === 'refund_sent' ? 'return-down-back' : 'cash'}
      title={t(`shop.money.${what}`, { amount: formatPaise(Math.abs(amountPaise)) })}
      subtitle={`${personName || t(`common.roles.${role}`)} · ${formatWhen(at)}`}
    />
  );
}

/** Who took or sent each amount of an order. */
export function MoneyTrail({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const entries = useListOrderMoneyQuery({ id: orderId }).currentData?.items;
  if (!entries?.length) return null;
  return (
    <Section title={t('shop.money.title')}>
      <Card testID="money-trail">
        {entries.map((entry) => (
          <Entry key={entry.id} {...entry} />
        ))}
      </Card>
    </Section>
  );
}
