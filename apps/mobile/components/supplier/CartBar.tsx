import { formatPaise, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useOpenTab } from '@/hooks/screen/useOpenTab';
import { describeFloor } from '@/utils/orders';
import { workOutBill } from '@/utils/suppliers';

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

/** What the cart will cost with every charge in, by the rule that prices checkout. */
export function CartBar({ supplier, doorstep }: Props): ReactElement {
  const { t } = useTranslation();
  const { lines, count } = useCart();
  const openCart = useOpenTab('/cart');
  const door = doorstep ?? { floor: 0, hasLift: false };
  const { totalPaise } = workOutBill(lines, supplier, door);
  return (
    <Row gap="md" testID="cart-bar">
      <Column gap="none" grow>
        <Text variant="price" testID="cart-bar-total">
          {formatPaise(totalPaise)}
        </Text>
        <Text variant="caption" color="muted">
          {doorstep?.address
            ? t('browse.supplier.allIn', { count })
            : t('browse.supplier.pricedFor', { count, floor: describeFloor(door) })}
        </Text>
      </Column>
      <Button icon="cart" label={t('browse.supplier.toCart')} onPress={openCart} />
    </Row>
  );
}
