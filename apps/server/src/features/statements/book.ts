import { type Breakdown, indianDay } from '@water/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import type { Scope } from '../../platform/services';
import { balances, dailySales } from './tables';

const value = sql.placeholder;

const addSale = prepared((db) =>
  db
    .insert(dailySales)
    .values({
      supplierId: value('supplierId'),
      day: value('day'),
      orders: 1,
      salesPaise: value('totalPaise'),
      feesPaise: value('platformFeePaise'),
      discountsPaise: value('discountPaise'),
    })
    .onConflictDoUpdate({
      target: [dailySales.supplierId, dailySales.day],
      set: {
        orders: sql`${dailySales.orders} + 1`,
        salesPaise: sql`${dailySales.salesPaise} + excluded.sales_paise`,
        feesPaise: sql`${dailySales.feesPaise} + excluded.fees_paise`,
        discountsPaise: sql`${dailySales.discountsPaise} + excluded.discounts_paise`,
      },
    }),
);

const addOwed = prepared((db) =>
  db
    .insert(balances)
    .values({ supplierId: value('supplierId'), owedPaise: value('paise') })
    .onConflictDoUpdate({
      target: balances.supplierId,
      set: { owedPaise: sql`${balances.owedPaise} + excluded.owed_paise` },
    }),
);

export async function addToBalance(db: Db, supplierId: string, paise: number): Promise<void> {
  await addOwed(db).execute({ supplierId, paise });
}

/** Adds an order that is delivered now to its supplier's statement and balance. */
export async function bookDelivery(
  { db, now }: Scope,
  order: Breakdown & { supplierId: string },
): Promise<void> {
  await addSale(db).execute({ ...order, day: indianDay(now) });
  await addToBalance(db, order.supplierId, order.platformFeePaise - order.discountPaise);
}
