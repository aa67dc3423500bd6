import { openRanges, type ProductKind } from '@water/core';
import { and, eq, gt, inArray, min } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { products } from './tables';
import { maskBrand } from '../suppliers/mask';
import { termsOf } from '../suppliers/search-terms';
import { type SupplierRow, suppliers } from '../suppliers/tables';
import { type Listing, saveListings } from '../suppliers/writes';

const BRANDS_ON_A_CARD = 4;

interface Offer {
  brand: string;
  kind: ProductKind;
  pricePaise: number | null;
}

/** `offers` come cheapest first. */
function listingOf(supplier: Pick<SupplierRow, 'id' | 'name' | 'hours'>, offers: Offer[]): Listing {
  const cheapest = (kind: ProductKind): number | null =>
    offers.find((offer) => offer.kind === kind)?.pricePaise ?? null;
  const brands = [...new Map(offers.map(({ brand }) => [brand.toLowerCase(), brand])).values()];
  const ranges = openRanges(supplier.hours);
  return {
    id: supplier.id,
    can: cheapest('can20l'),
    bottle: cheapest('bottle'),
    minutes: `{${ranges.map((range) => `[${range.join()})`).join()}}`,
    terms: termsOf([supplier.name, ...brands]),
    ranges,
    brands: brands.slice(0, BRANDS_ON_A_CARD),
  };
}

/**
 * Rewrites what search keeps on these suppliers. Call it in the transaction that changes a name, hours
 * or products, after the change: the lock makes the last writer see what the others did.
 */
export async function refreshListings(db: Db, supplierIds: string[]): Promise<void> {
  const rows = await db
    .select({ id: suppliers.id, name: suppliers.name, hours: suppliers.hours })
    .from(suppliers)
    .where(inArray(suppliers.id, supplierIds))
    .orderBy(suppliers.id)
    .for('no key update');
  const pricePaise = min(products.unitPricePaise);
  const offers = await db
    .select({ of: products.supplierId, brand: products.brand, kind: products.kind, pricePaise })
    .from(products)
    .where(
      and(
        inArray(products.supplierId, supplierIds),
        eq(products.active, true),
        gt(products.inStock, 0),
      ),
    )
    .groupBy(products.supplierId, products.brand, products.kind)
    .orderBy(pricePaise, products.brand);
  const offersOf = new Map(rows.map(({ id }): [string, Offer[]] => [id, []]));
  for (const offer of offers) offersOf.get(offer.of)?.push(maskBrand(offer));
  const listings = rows.map((row) => listingOf(row, offersOf.get(row.id) ?? []));
  await saveListings(db, listings);
}
