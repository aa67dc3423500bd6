import {
  type AddressSnapshot,
  type api,
  indianDay,
  type OrderItem,
  type Reorder,
} from '@water/core';
import { eq, inArray } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Call } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { type AddressRow, addresses } from '../accounts/tables';
import { isAvailableTo } from '../blocks/conditions';
import { products } from '../catalogue/tables';
import { settings } from '../settings/tables';
import { maskBrand } from '../suppliers/mask';
import { isInRadius } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { loadOrder } from '../orders/access';
import { isInRange, requireReach } from './reach';
import type { OrderRow } from '../orders/tables';

type Reordering = Call<typeof api.reorder>;

type Door = AddressSnapshot & { id?: string };

/** The address asked for. Or else the order's own, as saved today or as it was, and then the default. */
function doorsToTry({ body }: Reordering, order: OrderRow, saved: AddressRow[]): [Door, ...Door[]] {
  const withId = (wanted: string | null): Door | undefined => saved.find(({ id }) => id === wanted);
  if (body.addressId) return [found(withId(body.addressId), 'address')];
  const own = found(withId(order.addressId) ?? order.addressSnapshot, 'address');
  return [own, ...saved.filter(({ isDefault }) => isDefault)];
}

/** The first of the doors that the supplier delivers to. */
async function findReachable(
  call: Reordering,
  supplierId: string,
  [door, next]: [Door, ...Door[]],
): Promise<{ door: Door; supplierName: string }> {
  const supplier = only(
    await call.db
      .select({
        name: suppliers.name,
        available: isAvailableTo(call.user.id, indianDay(call.now)),
        inRadius: isInRadius(door.lat, door.lon),
        servedCities: settings.servedCities,
      })
      .from(suppliers)
      .crossJoin(settings)
      .where(eq(suppliers.id, supplierId)),
  );
  if (next && !isInRange(supplier, door)) return findReachable(call, supplierId, [next]);
  requireReach(supplier, door);
  return { door, supplierName: supplier.name };
}

function restock(
  previous: OrderItem[],
  shelf: (typeof products.$inferSelect)[],
): Pick<Reorder, 'items' | 'skipped'> {
  const items: Reorder['items'] = [];
  const skipped: Reorder['skipped'] = [];
  for (const item of previous) {
    const product = shelf.find(({ id }) => id === item.productId);
    if (!product?.active) skipped.push({ ...item, reason: 'inactive' });
    else if (product.inStock === 0) skipped.push({ ...item, reason: 'out_of_stock' });
    else {
      const qty = Math.min(item.qty, product.inStock);
      items.push({
        ...product,
        productId: product.id,
        qty,
        previousQty: item.qty,
        previousUnitPricePaise: item.unitPricePaise,
      });
    }
  }
  return { items, skipped };
}

export async function reorder(call: Reordering): Promise<Reorder> {
  const { db, user } = call;
  const { order } = await loadOrder(call, user, call.params.id, ['customer']);
  const saved = await db.select().from(addresses).where(eq(addresses.userId, user.id));
  const doors = doorsToTry(call, order, saved);
  const { door, supplierName } = await findReachable(call, order.supplierId, doors);
  const productIds = order.items.map(({ productId }) => productId);
  const shelf = await db.select().from(products).where(inArray(products.id, productIds));
  return {
    supplierId: order.supplierId,
    supplierName,
    addressId: door.id ?? null,
    previousAddressId: saved.find(({ id }) => id === order.addressId)?.id ?? null,
    ...restock(order.items, shelf.map(maskBrand)),
  };
}
