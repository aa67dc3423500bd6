import {
  billLines,
  type Charge,
  countCans,
  formatPaise,
  type Bill,
  type OrderItem,
} from '@water/core';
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
  const details: Record<Charge, Pick<LineProps, 'working' | 'testID'>> = {
    base: { testID: 'price-base' },
    floorCharge: { testID: 'price-floor', working: bill.floorChargePaise > 0 ? climb : null },
    platformFee: { testID: 'price-fee' },
    discount: { testID: 'price-discount', working: bill.couponCode },
  };
  return (
    <Column gap="sm" testID="price-breakdown">
      {billLines(bill).map(({ charge, paise }) => (
        <AmountLine key={charge} label={t(`orders.${charge}`)} paise={paise} {...details[charge]} />
      ))}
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
