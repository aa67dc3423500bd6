import type { Product } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useCreateProductMutation, useUpdateProductMutation } from '@/store/api/catalogue';
import { asFailure } from '@/utils/failures';
import { changedFields } from '@/utils/typed-fields';

type Fields = Omit<Product, 'id' | 'supplierId'>;

/** The stock went from `before` to `now` while its editor was typing `typed`. */
export interface StockClash {
  before: number;
  now: number;
  typed: number;
}

interface ProductSave {
  save: (fields: Fields) => Promise<boolean>;
  clash?: StockClash;
}

/** Saves only what was edited. A stock edit names the count it was made from, so it undoes no accept. */
export function useProductSave(opened: Product | undefined): ProductSave {
  const [create] = useCreateProductMutation();
  const [update] = useUpdateProductMutation();
  const seen = useRef(opened);
  // Saving again after a lost reply then makes no second product.
  const [draftId] = useState(randomUUID);
  const [clash, setClash] = useState<StockClash>();

  async function save(fields: Fields): Promise<boolean> {
    const product = seen.current;
    if (!product) return !(await create({ ...fields, draftId })).error;
    const { id, inStock: before } = product;
    const { error } = await update({
      id,
      expectedInStock: before,
      ...changedFields<Fields>(product, fields),
    });
    const { code, inStock: now } = asFailure(error);
    if (code === 'stock_changed' && now !== undefined) {
      seen.current = { ...product, inStock: now };
      setClash({ before, now, typed: fields.inStock });
    }
    return !error;
  }
  return { save, clash };
}
