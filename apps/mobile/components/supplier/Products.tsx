import { formatPaise, limits, type Product, type SupplierPage } from '@water/core';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, Row, Section, Stepper, Text } from '@/components/ui';
import { mostOrderable, useCart } from '@/hooks/checkout/useCart';
import { brandMarks, type BrandMark } from '@/utils/brand-marks';
import { productName } from '@/utils/orders';
import { ProductPicture } from './ProductPicture';

/** A catalogue may hold hundreds, so it is drawn in steps. */
const FIRST_SHOWN = 8;
const THEN_SHOWN = 30;

const soldOut = ({ inStock }: Product): number => Number(inStock === 0);

export function Products({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const cart = useCart();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const products = [...supplier.products].sort((one, other) => soldOut(one) - soldOut(other));
  const markOf = brandMarks(products.map(({ brand }) => brand));
  return (
    <Section title={t('browse.supplier.products')}>
      <Card>
        {products.length === 0 && <Text color="muted">{t('browse.card.nothingInStock')}</Text>}
        {products.slice(0, shown).map((product, index) => (
          <Fragment key={product.id}>
            {index > 0 && <Divider />}
            <ProductRow
              product={product}
              mark={markOf(product.brand)}
              qty={cart.quantityOf(product.id)}
              onChange={(qty) => cart.setQuantity(supplier, product, qty)}
            />
          </Fragment>
        ))}
        {products.length > shown && (
          <Button
            compact
            variant="soft"
            label={t('common.showMore')}
            onPress={() => setShown(shown + THEN_SHOWN)}
          />
        )}
      </Card>
    </Section>
  );
}

interface RowProps {
  product: Product;
  mark: BrandMark;
  qty: number;
  onChange: (qty: number) => unknown;
}

function ProductRow({ product, mark, qty, onChange }: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = productName(product);
  const most = mostOrderable(product);
  return (
    <Row gap="md" testID="product">
      <ProductPicture kind={product.kind} mark={mark} />
      <Column gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Row wrap justify="between">
          <Column gap="none">
            <Text variant="price">{formatPaise(product.unitPricePaise)}</Text>
            <Stock left={product.inStock} />
          </Column>
          {qty > 0 && <Stepper label={name} value={qty} min={0} max={most} onChange={onChange} />}
          {qty === 0 && most > 0 && (
            <Button
              compact
              variant="outline"
              icon="add"
              label={t('browse.supplier.add')}
              spokenLabel={t('browse.supplier.addSpoken', { name })}
              onPress={() => onChange(1)}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

function Stock({ left }: { left: number }): ReactElement {
  const { t } = useTranslation();
  const plenty = left >= limits.quantity;
  const level = left === 0 ? 'none' : plenty ? 'plenty' : 'few';
  return (
    <Text variant="caption" color={plenty ? 'success' : 'warning'}>
      {t(`browse.supplier.stock.${level}`, { number: left })}
    </Text>
  );
}
