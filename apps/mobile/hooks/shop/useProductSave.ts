import type { Product } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useEditSave } from '@/hooks/screen/useEditSave';
import { useCreateProductMutation, useUpdateProductMutation } from '@/store/api/catalogue';
import { asFailure, isOutage } from '@/utils/failures';
import { describeProduct } from '@/utils/product-form';
import { useScheduleWarning } from './useScheduleWarning';

type Fields = Omit<Product, 'id' | 'supplierId'>;

/** The stock went from `before` to `now` while it was being edited. */
export interface StockClash {
  before: number;
  now: number;
  /** A save of this form got no answer, so part of that change may be its own. */
  afterLostReply: boolean;
}

interface ProductSave {
  save: (fields: Fields) => Promise<boolean>;
  clash?: StockClash;
  /** Answers the clash: the next save counts from the stock as it is now. */
  acceptStock: () => void;
}

/** Saves only what was edited. A stock edit names the count it was made from, so it undoes no accept. */
export function useProductSave(opened: Product | undefined): ProductSave {
  const [create] = useCreateProductMutation();
  const [update] = useUpdateProductMutation();
  const saveEdits = useEditSave<Omit<Fields, 'inStock'>, Partial<Product>>(
    opened ?? {},
    describeProduct,
  );
  // Saving again after a lost reply then makes no second product.
  const [draftId] = useState(randomUUID);
  const stock = useRef({ seen: opened?.inStock ?? 0, unanswered: [] as number[] });
  const [clash, setClash] = useState<StockClash>();

  const mayTouchSchedules = useScheduleWarning();

  async function maySave(product: Product, fields: Fields): Promise<boolean> {
    const terms = ['unitPricePaise', 'active', 'brand', 'kind', 'sizeMl'] as const;
    const same = terms.every((name) => fields[name] === product[name]);
    return same || mayTouchSchedules({ productId: product.id });
  }

  async function saveFrom(id: string, before: number, fields: Fields): Promise<boolean> {
    const { inStock, ...rest } = fields;
    const { unanswered } = stock.current;
    const isEdited = inStock !== before || unanswered.length > 0;
    let failure: unknown;
    const saved = await saveEdits(rest, async (edit) => {
      const outcome = await update({
        id,
        ...edit,
        ...(isEdited && { inStock, expectedInStock: before }),
      });
      failure = outcome.error;
      return outcome;
    });
    if (failure && isOutage(failure) && isEdited) unanswered.push(inStock);
    const { code, inStock: now } = asFailure(failure);
    if (code !== 'stock_changed' || now === undefined) return saved !== undefined;
    if (unanswered.includes(now)) return saveFrom(id, now, fields);
    setClash({ before, now, afterLostReply: unanswered.length > 0 });
    return false;
  }

  return {
    save: async (fields) =>
      opened
        ? (await maySave(opened, fields)) && saveFrom(opened.id, stock.current.seen, fields)
        : !(await create({ ...fields, draftId })).error,
    clash,
    acceptStock() {
      if (clash) stock.current = { seen: clash.now, unanswered: [] };
      setClash(undefined);
    },
  };
}
