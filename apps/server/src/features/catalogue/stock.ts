import { mergeLines, type RequestedLine } from '@water/core';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { refreshListings } from './listing';
import { products } from './tables';

const value = sql.placeholder;

/** Every writer locks products in the order of their ids, and their supplier after them. */
const lockProducts = prepared((db) =>
  db
    .select({ id: products.id, inStock: products.inStock })
    .from(products)
    .where(
      and(
        eq(products.supplierId, value('supplierId')),
        sql`${products.id} = any(${value('ids')}::uuid[])`,
      ),
    )
    .orderBy(products.id)
    .for('no key update'),
);

const addToStock = prepared((db) =>
  db
    .update(products)
    .set({
      inStock: sql`${products.inStock} + (${value('amounts')}::int[])[array_position(${value('ids')}::uuid[], ${products.id})]`,
    })
    .where(sql`${products.id} = any(${value('ids')}::uuid[])`),
);

async function moveStock(
  { db }: Tx,
  supplierId: string,
  items: readonly RequestedLine[],
  sign: 1 | -1,
): Promise<void> {
  const lines = mergeLines(items);
  const locked = await lockProducts(db).execute({
    supplierId,
    ids: lines.map((line) => line.productId),
  });
  const moves = lines.flatMap(({ productId, qty }) => {
    const product = locked.find(({ id }) => id === productId);
    const inStock = product?.inStock ?? 0;
    if (inStock + sign * qty < 0) {
      const details = {
        productId,
        inStock,
        cause: product ? undefined : ('product_deleted' as const),
      };
      throw new Refusal(
        'out_of_stock',
        product ? `Only ${inStock} in stock` : 'This product was deleted',
        details,
      );
    }
    return product ? [{ ...product, amount: sign * qty }] : [];
  });
  await addToStock(db).execute({
    ids: moves.map(({ id }) => id),
    amounts: moves.map(({ amount }) => amount),
  });
  const crossesZero = moves.some(({ inStock, amount }) => inStock === 0 || inStock + amount === 0);
  if (crossesZero) await refreshListings(db, [supplierId]);
}

/** Takes stock for all lines, or refuses `out_of_stock` and takes none. */
export function takeStock(
  tx: Tx,
  supplierId: string,
  items: readonly RequestedLine[],
): Promise<void> {
  return moveStock(tx, supplierId, items, -1);
}

/** Puts stock back, passing over products that have been deleted since. */
export function returnStock(
  tx: Tx,
  supplierId: string,
  items: readonly RequestedLine[],
): Promise<void> {
  return moveStock(tx, supplierId, items, 1);
}
