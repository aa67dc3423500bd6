import { after, DAY, field, type Page, startOfIndianDay } from '@water/core';
import type { Period, Statement } from '@water/core/admin';
import { and, between, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { dailySales } from './tables';

export interface Paging {
  cursor?: string;
  limit: number;
}

const total = (column: PgColumn, name: string): SQL.Aliased<number> =>
  sql`coalesce(sum(${column}), 0)`.mapWith(Number).as(name);

/** One row for each supplier, in the order that they joined. */
export async function listStatements(
  db: Db,
  { from, to, supplierId, cursor, limit }: Period & Paging & { supplierId?: string },
): Promise<Page<Statement>> {
  const which = supplierId
    ? eq(suppliers.id, supplierId)
    : gt(suppliers.sequence, readCursor(cursor, z.int()) ?? 0);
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
      owedPaise: sql`${sums.feesPaise} - ${sums.discountsPaise}`.mapWith(Number),
    })
    .from(suppliers)
    .crossJoinLateral(sums)
    .where(which)
    .orderBy(suppliers.sequence)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.sequence);
}

const lineKey = z.tuple([field.instantInput, z.int()]);

export interface InvoiceLine extends Omit<Statement, 'orders'> {
  number: number;
  invoiceNumber: string | null;
  deliveredAt: Date | null;
}

/** A supplier's delivered orders, oldest first. */
export async function listInvoiceLines(
  db: Db,
  supplierId: string,
  { from, to, cursor, limit }: Period & Paging,
): Promise<Page<InvoiceLine>> {
  const last = readCursor(cursor, lineKey);
  const rows = await db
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
        last && sql`(${orders.closedAt}, ${orders.number}) > (${last[0]}, ${last[1]})`,
      ),
    )
    .orderBy(orders.closedAt, orders.number)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.deliveredAt, row.number]);
}
