import { indianDay, mondayOf, startOfIndianDay } from '@water/core';
import { and, eq, max, ne, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { hasStatus, type OrderRow, orders } from '../orders/tables';
import { type Figures, tallies } from './tables';

const value = sql.placeholder;

const selectLastDelivery = prepared((db) =>
  db
    .select({ at: max(orders.closedAt) })
    .from(orders)
    .where(
      and(
        eq(orders.customerId, value('customerId')),
        ne(orders.id, value('id')),
        hasStatus('delivered'),
      ),
    ),
);

/** Adds to today's figures. */
export async function tally({ db, now }: Tx, amounts: Figures): Promise<void> {
  await db.insert(tallies).values({ day: indianDay(now), amounts, at: now });
}

async function customerFigure({ db, now }: Tx, { id, customerId }: OrderRow): Promise<Figures> {
  if (!customerId) return {};
  // Of two deliveries at once, the second waits here and then sees the first.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${customerId}, 0))`);
  const { at } = only(await selectLastDelivery(db).execute({ id, customerId }));
  if (!at) return { newCustomers: 1 };
  return at < startOfIndianDay(mondayOf(indianDay(now))) ? { returningCustomers: 1 } : {};
}

export async function tallyDelivered(tx: Tx, order: OrderRow): Promise<void> {
  await tally(tx, {
    orders: 1,
    salesPaise: order.totalPaise,
    feesPaise: order.platformFeePaise,
    discountsPaise: order.discountPaise,
    ...(await customerFigure(tx, order)),
  });
}

export function tallyUndelivered(tx: Tx, { closeCause, status }: OrderRow): Promise<void> {
  return tally(tx, { [`undelivered:${closeCause ?? status}`]: 1 });
}
