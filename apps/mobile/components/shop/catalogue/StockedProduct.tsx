import { formatPaise, type Product } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPicture } from '@/components/supplier/ProductPicture';
import { Card, Column, Pill, Row, Text, TitleRow } from '@/components/ui';
import { brandMarks } from '@/utils/brand-marks';
import { productName } from '@/utils/orders';

export function StockedProduct({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { id, brand, kind, inStock, active } = product;
  return (
    <Card testID="product" onPress={() => router.push(`/shop/product/${id}`)}>
      <Row gap="md">
        <ProductPicture kind={kind} mark={brandMarks([brand])(brand)} />
        <Column gap="xs" grow>
          <TitleRow aside={<Text variant="price">{formatPaise(product.unitPricePaise)}</Text>}>
            <Text variant="strong" color={active ? 'ink' : 'muted'}>
              {productName(product)}
            </Text>
          </TitleRow>
          <Row wrap gap="xs">
            {inStock > 0 ? (
              <Pill
                tone={active ? 'success' : 'neutral'}
                label={t('catalogue.inStock', { number: inStock })}
              />
            ) : (
              <Pill tone="danger" label={t('catalogue.soldOut')} />
            )}
            {!active && <Pill icon="eye-off-outline" label={t('catalogue.hidden')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
