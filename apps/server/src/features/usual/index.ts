import { api, firstOfMonth, indianDay, startOfIndianDay } from '@water/core';
import { and, count, desc, eq, gte, sql } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Feature } from '../../platform/feature';
import { type Answer, type Call, route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { quoteBasket } from '../checkout/quote';
import { hasStatus, type OrderRow, orders } from '../orders/tables';

const RECENT_ORDERS = 10;

function basketOf({ items }: OrderRow): string {
  return items
    .map(({ productId, qty }) => `${productId} ${qty}`)
    .sort()
    .join();
}

/** Of baskets that came equally often, the latest. */
function mostFrequent(newestFirst: OrderRow[]): OrderRow | undefined {
  const times = (order: OrderRow): number =>
    newestFirst.filter((other) => basketOf(other) === basketOf(order)).length;
  return [...newestFirst].sort((one, other) => times(other) - times(one))[0];
}

async function findUsual(call: Call<typeof api.getUsual>): Promise<Answer<typeof api.getUsual>> {
  const { db, user, query } = call;
  const last = mostFrequent(
    await db
      .select()
      .from(orders)
      .where(and(eq(orders.customerId, user.id), hasStatus('delivered')))
      .orderBy(desc(orders.number))
      .limit(RECENT_ORDERS),
  );
  if (!last) return { usual: null };
  const usual = { orderId: last.id, supplierName: last.supplierName, items: last.items };
  try {
    const basket = { supplierId: last.supplierId, addressId: query.addressId, items: last.items };
    const { items, totalPaise, basePaise } = await quoteBasket(call, user.id, basket);
    const rise =
      last.addressId === query.addressId
        ? totalPaise - (last.totalPaise + last.discountPaise)
        : basePaise - last.basePaise;
    return { usual: { ...usual, items, totalPaise, risePaise: Math.max(rise, 0), refusal: null } };
  } catch (error) {
    if (!(error instanceof Refusal) || error.body.code === 'not_found') throw error;
    return { usual: { ...usual, totalPaise: null, risePaise: 0, refusal: error.body.code } };
  }
}

const cansOfOrder = sql`(select sum((item->>'qty')::int) from jsonb_array_elements(${orders.items}) as item
  where item->>'kind' = 'can20l')`;

export const usual: Feature = {
  routes: [
    route(api.getUsual, findUsual),
    route(api.getMonth, async ({ db, user, now }) => {
      const began = startOfIndianDay(firstOfMonth(indianDay(now)));
      const rows = await db
        .select({
          orders: count(),
          cans: sql<number>`coalesce(sum(${cansOfOrder}), 0)::int`,
          totalPaise: sql<number>`coalesce(sum(${orders.totalPaise}), 0)::int`,
        })
        .from(orders)
        .where(
          and(eq(orders.customerId, user.id), hasStatus('delivered'), gte(orders.closedAt, began)),
        );
      return only(rows);
    }),
  ],
};
