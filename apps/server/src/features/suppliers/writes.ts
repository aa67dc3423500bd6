import { OUTSIDE, pincodeIn } from '@water/core';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Scope } from '../../platform/services';
import { cityAt } from '../places/geography';
import { type Offer, type SupplierRow, suppliers } from './tables';

// Every write to the suppliers' table is here, with the columns that follow from it.

type NewSupplier = typeof suppliers.$inferInsert;
export type SupplierEdit = Partial<NewSupplier>;

/** A supplier outside every city is listed nowhere. Near the border, its address's PIN code decides. */
function cityCodeOf({
  lat,
  lon,
  addressLine,
}: Pick<NewSupplier, 'lat' | 'lon' | 'addressLine'>): string {
  return cityAt({ lat, lon, pincode: pincodeIn(addressLine ?? '') }) ?? OUTSIDE;
}

export async function insertSupplier(
  { db, now }: Scope,
  fields: Omit<NewSupplier, 'cityCode' | 'createdAt'>,
): Promise<string> {
  const rows = await db
    .insert(suppliers)
    .values({ ...fields, cityCode: cityCodeOf(fields), createdAt: now })
    .returning({ id: suppliers.id });
  return only(rows).id;
}

/** `before` is the row as it was locked. */
export async function updateSupplier(
  db: Db,
  before: SupplierRow,
  edit: SupplierEdit,
): Promise<void> {
  const next = { ...before, ...edit };
  const moved = (['lat', 'lon', 'addressLine'] as const).some(
    (part) => next[part] !== before[part],
  );
  await db
    .update(suppliers)
    .set({
      ...edit,
      ...(next.upiId !== before.upiId && { upiLinkWorks: false }),
      ...(moved && { cityCode: cityCodeOf(next) }),
      ...(next.fssaiExpiresOn !== before.fssaiExpiresOn && { licenceNoticesSent: 0 }),
      ...(next.labReport?.testedOn !== before.labReport?.testedOn && { labNoticesSent: 0 }),
    })
    .where(eq(suppliers.id, before.id));
}

/** Whatever points to it must have gone first. */
export async function deleteSupplier(db: Db, id: string): Promise<void> {
  await db.delete(suppliers).where(eq(suppliers.id, id));
}

/** After the boundary has changed: puts every supplier in the city that now holds it. */
export async function resettleSuppliers(db: Db): Promise<void> {
  const { id, lat, lon, addressLine, cityCode } = suppliers;
  const rows = await db.select({ id, lat, lon, addressLine, cityCode }).from(suppliers);
  for (const row of rows.filter((each) => cityCodeOf(each) !== each.cityCode))
    await db
      .update(suppliers)
      .set({ cityCode: cityCodeOf(row) })
      .where(eq(id, row.id));
}

/** Stars before and after a change. Undefined is a rating that does not count. */
type StarMove = [from: number | undefined, to: number | undefined];

/** Moves one rating between bars of the histogram, and its author's one say in the ranking. */
export async function moveStarCount(
  db: Db,
  id: string,
  [from, to]: StarMove,
  [said = 0, says = 0]: StarMove,
): Promise<void> {
  if (from === to && said === says) return;
  const counts = [1, 2, 3, 4, 5].map(
    (stars) =>
      sql`${suppliers.starCounts}[${stars}] + ${Number(stars === to) - Number(stars === from)}`,
  );
  await setStarCounts(db, [id], {
    starCounts: sql`array[${sql.join(counts, sql`, `)}]`,
    raters: sql`${suppliers.raters} + ${Math.sign(says) - Math.sign(said)}`,
    raterStars: sql`${suppliers.raterStars} + ${says - said}`,
  });
}

/** Each count speaks of the row of `suppliers` in hand. */
export async function setStarCounts(
  db: Db,
  ids: string[],
  counts: Record<'starCounts' | 'raters' | 'raterStars', SQL>,
): Promise<void> {
  await db.update(suppliers).set(counts).where(inArray(suppliers.id, ids));
}

/**
 * Never waits for a row, since an order that is closing may hold it while it waits for the track record.
 * Returns the suppliers that it had to pass over.
 */
export async function copyTypicalMinutes(db: Db, ids: string[], minutes: SQL): Promise<string[]> {
  const isBehind = and(
    inArray(suppliers.id, ids),
    sql`${suppliers.typicalMinutes} is distinct from ${minutes}`,
  );
  const free = db
    .select({ id: suppliers.id })
    .from(suppliers)
    .where(isBehind)
    .for('no key update', { skipLocked: true });
  await db.update(suppliers).set({ typicalMinutes: minutes }).where(inArray(suppliers.id, free));
  const passed = await db.select({ id: suppliers.id }).from(suppliers).where(isBehind);
  return passed.map(({ id }) => id);
}

/** What search keeps of a supplier's name, hours and products. */
export interface Listing {
  id: string;
  can: number | null;
  bottle: number | null;
  minutes: string;
  terms: string[];
  ranges: SupplierRow['openRanges'];
  brands: string[];
  offers: Offer[];
  cheapest: Offer[];
  version: number;
}

export async function saveListings(db: Db, listings: Listing[]): Promise<void> {
  const supplierIds = listings.map(({ id }) => id);
  await db.execute(sql`
    update ${suppliers} set can_price_paise = fresh.can, bottle_price_paise = fresh.bottle,
      open_minutes = fresh.minutes, search_terms = array_to_tsvector(fresh.terms),
      open_ranges = fresh.ranges, brands = fresh.brands, offers = fresh.offers,
      cheapest_offers = fresh.cheapest, listing_version = fresh.version
    from json_to_recordset(${JSON.stringify(listings)}::text::json) as fresh
      (id uuid, can int, bottle int, minutes int4multirange, terms text[], ranges json, brands json,
        offers json, cheapest json, version int)
    where ${suppliers.id} = fresh.id and ${inArray(suppliers.id, supplierIds)}`);
}
