import { type api, indianDay, type OrderItem, type Point, type Reorder } from '@water/core';
import { and, eq, inArray } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Call } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { addresses } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { settings } from '../settings/tables';
import { isAvailable, isInRadius } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { loadOrder } from '../orders/access';
import { requireReach } from './reach';
import type { OrderRow } from '../orders/tables';

type Reordering = Call<typeof api.reorder>;

/** The address asked for, or else the order's own: as saved today, or as it was if since deleted. */
async function findDoor(
  { db, user, body }: Reordering,
  order: OrderRow,
): Promise<Point & { id?: string }> {
  const id = found(body.addressId ?? order.addressId, 'address');
  const [saved] = await db
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, id), eq(addresses.userId, user.id)));
  return found(saved ?? (body.addressId ? null : order.addressSnapshot), 'address');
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
      items.push({ ...product, productId: product.id, qty, previousQty: item.qty });
    }
  }
  return { items, skipped };
}

export async function reorder(call: Reordering): Promise<Reorder> {
  const { order } = await loadOrder(call, call.user, call.params.id, ['customer']);
  const door = await findDoor(call, order);
  const supplier = only(
    await call.db
      .select({
        name: suppliers.name,
        available: isAvailable(indianDay(call.now)),
        inRadius: isInRadius(door.lat, door.lon),
        servedCities: settings.servedCities,
      })
      .from(suppliers)
      .crossJoin(settings)
      .where(eq(suppliers.id, order.supplierId)),
  );
  requireReach(supplier, door);
  const productIds = order.items.map(({ productId }) => productId);
  const shelf = await call.db.select().from(products).where(inArray(products.id, productIds));
  return {
    supplierId: order.supplierId,
    supplierName: supplier.name,
    addressId: door.id ?? null,
    ...restock(order.items, shelf),
  };
}
