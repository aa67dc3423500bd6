import { formatPaise, productInput, type Product } from '@water/core';
import { t } from 'i18next';
import { z } from 'zod';
import { parseVolume, rupeesText, typed, typedNumber, typedRupees } from './typed-fields';

const CAN_ML = 20_000;
const rules = productInput.shape;

export const typedStock = typedNumber(rules.inStock);

const shared = z.object({
  brand: rules.brand,
  unitPricePaise: typedRupees(rules.unitPricePaise),
  inStock: typedStock,
  active: z.boolean(),
});

export const productForm = z.discriminatedUnion('kind', [
  shared.extend({ kind: z.literal('can20l'), sizeMl: z.string().transform(() => CAN_ML) }),
  shared.extend({ kind: z.literal('bottle'), sizeMl: typed(parseVolume, rules.sizeMl) }),
]);

const sizeText = (sizeMl: number): string =>
  sizeMl < 1000 ? `${sizeMl} ml` : `${sizeMl / 1000} L`;

/** The fields that two people's edits can disagree on, in words, by label. */
export function describeProduct({
  brand = '',
  sizeMl = 0,
  unitPricePaise = 0,
}: Partial<Product>): Record<string, string> {
  return {
    [t('catalogue.brand')]: brand,
    [t('catalogue.size')]: sizeText(sizeMl),
    [t('catalogue.price')]: formatPaise(unitPricePaise),
  };
}

export function productDraft(product?: Product): z.input<typeof productForm> {
  if (!product) {
    return { kind: 'can20l', brand: '', sizeMl: '', unitPricePaise: '', inStock: '', active: true };
  }
  const { kind, brand, sizeMl, unitPricePaise, inStock, active } = product;
  return {
    kind,
    brand,
    sizeMl: kind === 'bottle' ? sizeText(sizeMl) : '',
    unitPricePaise: rupeesText(unitPricePaise),
    inStock: String(inStock),
    active,
  };
}
