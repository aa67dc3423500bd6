import { productInput, type Product } from '@water/core';
import { z } from 'zod';
import { parseVolume, rupeesText, typed, typedNumber, typedRupees } from './typed-fields';

const CAN_ML = 20_000;
const rules = productInput.shape;

const shared = z.object({
  brand: rules.brand,
  unitPricePaise: typedRupees(rules.unitPricePaise),
  inStock: typedNumber(rules.inStock),
  active: z.boolean(),
});

export const productForm = z.discriminatedUnion('kind', [
  shared.extend({ kind: z.literal('can20l'), sizeMl: z.string().transform(() => CAN_ML) }),
  shared.extend({ kind: z.literal('bottle'), sizeMl: typed(parseVolume, rules.sizeMl) }),
]);

export function productDraft(product?: Product): z.input<typeof productForm> {
  if (!product) {
    return { kind: 'can20l', brand: '', sizeMl: '', unitPricePaise: '', inStock: '', active: true };
  }
  const { kind, brand, sizeMl, unitPricePaise, inStock, active } = product;
  const size = sizeMl < 1000 ? `${sizeMl} ml` : `${sizeMl / 1000} L`;
  return {
    kind,
    brand,
    sizeMl: kind === 'bottle' ? size : '',
    unitPricePaise: rupeesText(unitPricePaise),
    inStock: String(inStock),
    active,
  };
}
