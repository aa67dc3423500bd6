import { countCans, formatPaise, type Bill, type OrderItem } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, Text } from '@/components/ui';
import { productName } from '@/utils/orders';

interface LineProps {
  label: string;
  /** How the amount comes about. */
  working?: string | null;
  paise: number;
  testID?: string;
}

function AmountLine({ label, working, paise, testID }: LineProps): ReactElement {
  return (
    <Row align="start" gap="md">
      <Column gap="none" grow>
        <Text>{label}</Text>
        {working ? (
          <Text variant="small" color="muted">
            {working}
          </Text>
        ) : null}
      </Column>
      <Text variant="strong" color={paise < 0 ? 'success' : 'ink'} testID={testID}>
        {formatPaise(paise)}
      </Text>
    </Row>
  );
}

function ItemLines({ items }: { items: OrderItem[] }): ReactElement {
  useTranslation();
  return (
    <Column gap="sm">
      {items.map((item) => (
        <AmountLine
          key={item.productId}
          label={productName(item)}
          working={`${item.qty} × ${formatPaise(item.unitPricePaise)}`}
          paise={item.qty * item.unitPricePaise}
        />
      ))}
    </Column>
  );
}

export function PriceBreakdown({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const climb = [
    t('orders.floors', { count: bill.chargedFloors }),
    formatPaise(bill.floorRatePaise),
    t('orders.cans', { count: countCans(bill.items) }),
  ].join(' × ');
  return (
    <Column gap="sm" testID="price-breakdown">
      <AmountLine testID="price-base" label={t('orders.base')} paise={bill.basePaise} />
      <AmountLine
        testID="price-floor"
        label={t('orders.floorCharge')}
        working={bill.floorChargePaise > 0 ? climb : null}
        paise={bill.floorChargePaise}
      />
      <AmountLine
        testID="price-fee"
        label={t('orders.platformFee')}
        paise={bill.platformFeePaise}
      />
      <AmountLine
        testID="price-discount"
        label={t('orders.discount')}
        working={bill.couponCode}
        paise={-bill.discountPaise}
      />
      <Divider />
      <Row>
        <Text variant="price" grow>
          {t('orders.total')}
        </Text>
        <Text variant="price" testID="price-total">
          {formatPaise(bill.totalPaise)}
        </Text>
      </Row>
    </Column>
  );
}

/** Each item, then the charges. Its parts take the spacing of the card or sheet around them. */
export function ItemisedBill({ bill }: { bill: Bill }): ReactElement {
  return (
    <>
      <ItemLines items={bill.items} />
      <Divider />
      <PriceBreakdown bill={bill} />
    </>
  );
}
