import { openRanges, type ProductKind } from '@water/core';
import { and, desc, eq, gt, inArray, lt } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../platform/services';
import { products } from './tables';
import { maskBrand } from '../suppliers/mask';
import { termsOf } from '../suppliers/search-terms';
import { type Offer, type SupplierRow, suppliers } from '../suppliers/tables';
import { type Listing, saveListings } from '../suppliers/writes';

const BRANDS_ON_A_CARD = 4;

/** Raise it when what is derived here changes: the next start then derives every listing again. */
const LISTING_VERSION = 1;
const UPGRADE_BATCH = 200;

interface Stocked {
  brand: string;
  kind: ProductKind;
  sizeMl: number;
  pricePaise: number;
}

const offerOf = ({ brand, kind, sizeMl, pricePaise }: Stocked): Offer => [
  brand,
  kind,
  sizeMl,
  pricePaise,
];

/** `stocked` comes cheapest first. */
function listingOf(
  supplier: Pick<SupplierRow, 'id' | 'name' | 'hours'>,
  stocked: Stocked[],
): Listing {
  const cheapest = (kind: ProductKind): Stocked | undefined =>
    stocked.find((product) => product.kind === kind);
  const [can, bottle] = [cheapest('can20l'), cheapest('bottle')];
  const brands = [...new Map(stocked.map(({ brand }) => [brand.toLowerCase(), brand])).values()];
  const ranges = openRanges(supplier.hours);
  return {
    id: supplier.id,
    can: can?.pricePaise ?? null,
    bottle: bottle?.pricePaise ?? null,
    minutes: `{${ranges.map((range) => `[${range.join()})`).join()}}`,
    terms: termsOf([supplier.name, ...brands]),
    ranges,
    brands: brands.slice(0, BRANDS_ON_A_CARD),
    offers: stocked.map(offerOf),
    cheapest: stocked.filter((product) => product === can || product === bottle).map(offerOf),
    version: LISTING_VERSION,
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
  const { supplierId, brand, kind, sizeMl, unitPricePaise: pricePaise } = products;
  const stocked = await db
    .selectDistinctOn([supplierId, brand, kind], { supplierId, brand, kind, sizeMl, pricePaise })
    .from(products)
    .where(
      and(
        inArray(products.supplierId, supplierIds),
        eq(products.active, true),
        gt(products.inStock, 0),
      ),
    )
    .orderBy(supplierId, brand, kind, pricePaise, desc(sizeMl));
  const shelves = new Map(rows.map(({ id }): [string, Stocked[]] => [id, []]));
  for (const product of stocked.sort((a, b) => a.pricePaise - b.pricePaise))
    shelves.get(product.supplierId)?.push(maskBrand(product));
  await saveListings(
    db,
    rows.map((row) => listingOf(row, shelves.get(row.id) ?? [])),
  );
}

/** Derives again the listings that an earlier release wrote. */
export async function upgradeListings({ db, transact }: Services): Promise<void> {
  const old = await db
    .select({ id: suppliers.id })
    .from(suppliers)
    .where(lt(suppliers.listingVersion, LISTING_VERSION));
  for (let start = 0; start < old.length; start += UPGRADE_BATCH) {
    const ids = old.slice(start, start + UPGRADE_BATCH).map(({ id }) => id);
    await transact((tx) => refreshListings(tx.db, ids));
  }
}
