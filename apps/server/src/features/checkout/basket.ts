import { type BasketInput, indianDay, type OrderItem } from '@water/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { packed, packedOrNull } from '../../platform/database/packed';
import { given, prepared } from '../../platform/database/prepared';
import { found } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { addresses, users } from '../accounts/tables';
import { isAvailableTo } from '../blocks/conditions';
import { products } from '../catalogue/tables';
import { coupons } from '../coupons/tables';
import { usesBy } from '../coupons/uses';
import { settings } from '../settings/tables';
import { isInRadius } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { lotsBetween } from '../deposits/tables';

interface Shelved extends Omit<OrderItem, 'qty'> {
  supplierId: string;
  /** Zero for a product that is switched off. */
  inStock: number;
  active: boolean;
}

const value = sql.placeholder;

const shelf = sql<Shelved[]>`(
  select coalesce(json_agg(json_build_object(
    'productId', ${products.id}, 'supplierId', ${products.supplierId}, 'brand', ${products.brand},
    'kind', ${products.kind}, 'sizeMl', ${products.sizeMl}, 'unitPricePaise', ${products.unitPricePaise},
    'inStock', ${products.inStock} * ${products.active}::int, 'active', ${products.active})), '[]')
  from ${products} where ${products.id} = any(${given('productIds', 'uuid[]')}))`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const selectFacts = (db: Db) =>
  db
    .select({
      customer: packed({
        name: users.name,
        role: users.role,
        deletionRequestedAt: users.deletionRequestedAt,
        suspended: sql<boolean>`${users.suspendedAt} is not null`,
      }),
      address: packedOrNull({
        label: addresses.label,
        line: addresses.line,
        lat: addresses.lat,
        lon: addresses.lon,
        floor: addresses.floor,
        hasLift: addresses.hasLift,
        landmark: addresses.landmark,
        pincode: addresses.pincode,
        receiverName: addresses.receiverName,
        note: addresses.note,
      }),
      supplier: packedOrNull({
        name: suppliers.name,
        isOpen: suppliers.isOpen,
        hours: suppliers.hours,
        floorRatePaise: suppliers.floorRatePaise,
        freeFloors: suppliers.freeFloors,
        emptiesTerms: suppliers.emptiesTerms,
        canDepositPaise: suppliers.canDepositPaise,
        carePhone: suppliers.carePhone,
        fssaiNumber: suppliers.fssaiNumber,
        upiId: suppliers.upiId,
      }),
      available: isAvailableTo(value('customerId'), value('today')),
      inRadius: isInRadius(addresses.lat, addresses.lon),
      servedCities: settings.servedCities,
      platformFeePaise: settings.platformFeePaise,
      shelf,
      depositsHeld: lotsBetween(suppliers.id, users.id, sql`${suppliers.canDepositPaise} > 0`),
      coupon: packedOrNull(getTableColumns(coupons)),
      couponUses: usesBy(users.id, coupons.code),
    })
    .from(users)
    // By its key, so that the planner expects one row whatever its statistics say.
    .innerJoin(settings, eq(settings.id, sql`true`))
    .leftJoin(addresses, and(eq(addresses.id, value('addressId')), eq(addresses.userId, users.id)))
    .leftJoin(suppliers, eq(suppliers.id, value('supplierId')))
    .leftJoin(coupons, eq(coupons.code, value('couponCode')))
    .where(eq(users.id, value('customerId')));

export type BasketFacts = Awaited<ReturnType<typeof selectFacts>>[number];

const read = prepared(selectFacts);
const readAndLock = prepared((db) => selectFacts(db).for('no key update', { of: users }));

/** All that a price depends on, in one query. `lockCustomer` makes their placements take turns. */
export async function readBasket(
  { db, now }: Scope,
  customerId: string,
  { supplierId, addressId, items, couponCode }: BasketInput,
  { lockCustomer = false } = {},
): Promise<BasketFacts> {
  const [facts] = await (lockCustomer ? readAndLock : read)(db).execute({
    customerId,
    supplierId,
    addressId,
    couponCode: couponCode || null,
    productIds: items.map(({ productId }) => productId),
    today: indianDay(now),
  });
  return found(facts, 'account');
}
