import { formatPaise, type Bill } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Row, Stepper, Text } from '@/components/ui';
import { mostOrderable, useCart } from '@/hooks/checkout/useCart';
import type { CartSupplier } from '@/store/slices/cart';
import { productName } from '@/utils/orders';

interface Props {
  supplier: CartSupplier;
  /** Its prices are newer than the cart's. */
  bill: Bill | undefined;
  disabled: boolean;
}

export function CartLines({ supplier, bill, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const { lines, setQuantity } = useCart();
  return (
    <Column gap="xs" testID="cart-lines">
      <ListRow
        icon="storefront"
        title={supplier.name}
        subtitle={t('checkout.cart.addMore')}
        onPress={() => router.push(`/supplier/${supplier.id}`)}
      />
      {lines.map((line) => {
        const quoted = bill?.items.find(({ productId }) => productId === line.productId) ?? line;
        return (
          <Row key={line.productId} gap="md">
            <Column gap="none" grow>
              <Text variant="strong">{productName(quoted)}</Text>
              <Text variant="small" color="muted">
                {line.qty} × {formatPaise(quoted.unitPricePaise)} ={' '}
                {formatPaise(line.qty * quoted.unitPricePaise)}
              </Text>
            </Column>
            <Stepper
              label={productName(quoted)}
              value={line.qty}
              min={0}
              max={mostOrderable(line)}
              disabled={disabled}
              onChange={(qty) => setQuantity(supplier, { ...line, id: line.productId }, qty)}
            />
          </Row>
        );
      })}
    </Column>
  );
}
