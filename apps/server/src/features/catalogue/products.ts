import { cleanTyped, type Edit, limits, type Page, type Product } from '@water/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import { drafted, found, Refusal } from '../../platform/refusal';
import { changesOf } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { refreshListings } from './listing';
import { suppliers } from '../suppliers/tables';
import { products } from './tables';

type ProductFields = Omit<Product, 'id' | 'supplierId'>;

function ownProduct(supplierId: string, id: string): SQL | undefined {
  return and(eq(products.id, id), eq(products.supplierId, supplierId));
}

export async function listProducts(
  db: Db,
  supplierId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Product>> {
  const after = readCursor(cursor, z.int()) ?? 0;
  const rows = await db
    .select()
    .from(products)
    .where(and(eq(products.supplierId, supplierId), gt(products.sequence, after)))
    .orderBy(products.sequence)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.sequence);
}

export async function readProduct(db: Db, supplierId: string, id: string): Promise<Product> {
  const [product] = await db.select().from(products).where(ownProduct(supplierId, id));
  return found(product, 'product');
}

/** Under this lock, two changes can neither make twins nor both take the last place. */
async function lockCatalogue(db: Db, supplierId: string): Promise<void> {
  await db
    .select({ id: suppliers.id })
    .from(suppliers)
    .where(eq(suppliers.id, supplierId))
    .for('no key update');
}

function identityOf({ brand, kind, sizeMl }: ProductFields): string {
  const spelling = cleanTyped(brand).normalize().toLowerCase();
  return `${kind} ${sizeMl} ${spelling.replace(/[\s\p{Pd}.]/gu, '')}`;
}

/** Call it with the catalogue locked. */
async function refuseTwin(
  db: Db,
  supplierId: string,
  product: ProductFields & { id?: string },
): Promise<void> {
  const ofItsSize = await db
    .select()
    .from(products)
    .where(and(eq(products.supplierId, supplierId), eq(products.sizeMl, product.sizeMl)));
  const identity = identityOf(product);
  const twin = ofItsSize.find((other) => other.id !== product.id && identityOf(other) === identity);
  if (twin)
    throw new Refusal('already_exists', `${twin.brand} in this size is already in the catalogue`, {
      cause: 'same_product',
      field: 'brand',
      productId: twin.id,
    });
}

/** Orders may have taken stock since the draft's first send, so only its correction is applied. */
async function saveOverDraft(
  tx: Tx,
  saved: typeof products.$inferSelect,
  fields: ProductFields,
): Promise<Product> {
  const correction = fields.inStock - (saved.draftStock ?? saved.inStock);
  const inStock = Math.min(Math.max(saved.inStock + correction, 0), limits.stock);
  await tx.db.update(products).set({ draftStock: fields.inStock }).where(eq(products.id, saved.id));
  return updateProduct(tx, saved.supplierId, saved.id, { ...fields, inStock });
}

export async function createProduct(
  tx: Tx,
  supplierId: string,
  { draftId, ...fields }: ProductFields & { draftId?: string },
): Promise<Product> {
  const { db } = tx;
  const [saved] = draftId
    ? await db.select().from(products).where(ownProduct(supplierId, draftId)).for('no key update')
    : [];
  if (saved) return saveOverDraft(tx, saved, fields);
  await lockCatalogue(db, supplierId);
  await refuseTwin(db, supplierId, { ...fields, id: draftId });
  if ((await db.$count(products, eq(products.supplierId, supplierId))) >= limits.products) {
    throw new Refusal('limit_reached', `A supplier has at most ${limits.products} products`, {
      cause: 'products',
      limit: limits.products,
    });
  }
  const rows = await db
    .insert(products)
    .values({ ...fields, id: draftId, supplierId, draftStock: fields.inStock })
    .onConflictDoNothing()
    .returning();
  await refreshListings(db, [supplierId]);
  return drafted(rows);
}

export async function updateProduct(
  tx: Tx,
  supplierId: string,
  id: string,
  { expectedInStock, ...edit }: Edit<ProductFields> & { expectedInStock?: number },
): Promise<Product> {
  const { db } = tx;
  const isOwn = ownProduct(supplierId, id);
  const [row] = await db.select().from(products).where(isOwn).for('no key update');
  const product = found(row, 'product');
  const changes = changesOf(tx, product, edit);
  if (!changes) return product;
  const { inStock } = product;
  if (changes.inStock !== undefined && (expectedInStock ?? inStock) !== inStock) {
    throw new Refusal('stock_changed', `The stock has changed to ${inStock} since you looked`, {
      productId: id,
      inStock,
    });
  }
  const edited = { ...product, ...changes };
  if (identityOf(edited) !== identityOf(product)) {
    await lockCatalogue(db, supplierId);
    await refuseTwin(db, supplierId, edited);
  }
  await db.update(products).set(changes).where(isOwn);
  await refreshListings(db, [supplierId]);
  return edited;
}

export async function deleteProduct(db: Db, supplierId: string, id: string): Promise<Product> {
  const [row] = await db.delete(products).where(ownProduct(supplierId, id)).returning();
  const product = found(row, 'product');
  await refreshListings(db, [supplierId]);
  return product;
}
