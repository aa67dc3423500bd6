import { after, DAY, startOfIndianDay } from '@water/core';
import type { Period, Statement } from '@water/core/admin';
import { and, between, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { dailySales } from './tables';

/** Enough for every row of a download. */
export const ALL = 2 ** 31 - 1;

const total = (column: PgColumn, name: string): SQL.Aliased<number> =>
  sql`coalesce(sum(${column}), 0)`.mapWith(Number).as(name);

/** One row for each supplier, in the order that they joined. */
export async function selectStatements(
  db: Db,
  { from, to }: Period,
  which: SQL | undefined,
  limit: number,
): Promise<(Statement & { sequence: number })[]> {
  const sums = db
    .select({
      orders: total(dailySales.orders, 'orders'),
      salesPaise: total(dailySales.salesPaise, 'sales'),
      feesPaise: total(dailySales.feesPaise, 'fees'),
      discountsPaise: total(dailySales.discountsPaise, 'discounts'),
    })
    .from(dailySales)
    .where(and(eq(dailySales.supplierId, suppliers.id), between(dailySales.day, from, to)))
    .as('sums');
  const rows = await db
    .select({
      id: suppliers.id,
      sequence: suppliers.sequence,
      supplierName: suppliers.name,
      orders: sums.orders,
      salesPaise: sums.salesPaise,
      feesPaise: sums.feesPaise,
      discountsPaise: sums.discountsPaise,
    })
    .from(suppliers)
    .crossJoinLateral(sums)
    .where(which)
    .orderBy(suppliers.sequence)
    .limit(limit);
  return rows.map((row) => ({ ...row, owedPaise: row.feesPaise - row.discountsPaise }));
}

export interface InvoiceLine extends Omit<Statement, 'orders'> {
  number: number;
  invoiceNumber: string | null;
  deliveredAt: Date | null;
}

/** A supplier's delivered orders, oldest first. */
export function selectInvoiceLines(
  db: Db,
  supplierId: string,
  { from, to }: Period,
  which: SQL | undefined,
  limit: number,
): Promise<InvoiceLine[]> {
  return db
    .select({
      id: orders.id,
      number: orders.number,
      supplierName: orders.supplierName,
      invoiceNumber: orders.invoiceNumber,
      deliveredAt: orders.closedAt,
      salesPaise: orders.totalPaise,
      feesPaise: orders.platformFeePaise,
      discountsPaise: orders.discountPaise,
      owedPaise: sql<number>`${orders.platformFeePaise} - ${orders.discountPaise}`,
    })
    .from(orders)
    .where(
      and(
        eq(orders.supplierId, supplierId),
        eq(orders.status, 'delivered'),
        gte(orders.closedAt, startOfIndianDay(from)),
        lt(orders.closedAt, after(startOfIndianDay(to), DAY)),
        which,
      ),
    )
    .orderBy(orders.closedAt, orders.number)
    .limit(limit);
}
