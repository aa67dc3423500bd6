import {
  after,
  type BookedAmounts,
  DAY,
  field,
  type Page,
  type Period,
  startOfIndianDay,
  type Statement,
} from '@water/core';
import { and, between, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import { byFigure } from '../../platform/database/ranking';
import { found } from '../../platform/refusal';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { balances, dailySales, platformPayments } from './tables';

export interface Paging {
  cursor?: string;
  limit: number;
}

const total = (column: PgColumn, name: string): SQL.Aliased<number> =>
  sql`coalesce(sum(${column}), 0)`.mapWith(Number).as(name);

interface StatementQuery extends Period, Paging {
  supplierId?: string;
  sort?: 'outstanding';
  ascending?: boolean;
}

const outstanding = sql`coalesce(${balances.owedPaise}, 0)`;

/** One row for each supplier: by what is outstanding, or else in the order that they joined. */
export async function listStatements(db: Db, query: StatementQuery): Promise<Page<Statement>> {
  const { from, to, supplierId, sort, cursor, limit } = query;
  const { rest, sorted } = sort
    ? byFigure(outstanding, suppliers.sequence, query)
    : {
        rest: gt(suppliers.sequence, readCursor(cursor, z.int()) ?? 0),
        sorted: [suppliers.sequence],
      };
  // The page is chosen first, so that only its suppliers' days are added up.
  const page = db
    .select({
      id: suppliers.id,
      sequence: suppliers.sequence,
      name: suppliers.name,
      outstanding: outstanding.mapWith(Number).as('outstanding'),
    })
    .from(suppliers)
    .leftJoin(balances, eq(balances.supplierId, suppliers.id))
    .where(supplierId ? eq(suppliers.id, supplierId) : rest)
    .orderBy(...sorted)
    .limit(limit + 1)
    .as('page');
  const paid = db
    .select({ paise: total(platformPayments.amountPaise, 'paid') })
    .from(platformPayments)
    .where(and(eq(platformPayments.supplierId, page.id), between(platformPayments.day, from, to)))
    .as('payments');
  const sums = db
    .select({
      orders: total(dailySales.orders, 'orders'),
      salesPaise: total(dailySales.salesPaise, 'sales'),
      feesPaise: total(dailySales.feesPaise, 'fees'),
      discountsPaise: total(dailySales.discountsPaise, 'discounts'),
    })
    .from(dailySales)
    .where(and(eq(dailySales.supplierId, page.id), between(dailySales.day, from, to)))
    .as('sums');
  const rows = await db
    .select({
      id: page.id,
      sequence: page.sequence,
      supplierName: page.name,
      orders: sums.orders,
      salesPaise: sums.salesPaise,
      feesPaise: sums.feesPaise,
      discountsPaise: sums.discountsPaise,
      owedPaise: sql`${sums.feesPaise} - ${sums.discountsPaise}`.mapWith(Number),
      paidPaise: paid.paise,
      outstandingPaise: page.outstanding,
    })
    .from(page)
    .crossJoinLateral(sums)
    .crossJoinLateral(paid)
    .orderBy(
      ...(sort ? byFigure(sql`${page.outstanding}`, page.sequence, query).sorted : [page.sequence]),
    );
  return toPage(rows, limit, (row) => (sort ? [row.outstandingPaise, row.sequence] : row.sequence));
}

export async function readStatement(
  db: Db,
  supplierId: string,
  period: Period,
): Promise<Statement> {
  const { items } = await listStatements(db, { ...period, supplierId, limit: 1 });
  return found(items[0], 'supplier');
}

const lineKey = z.tuple([field.instantInput, z.int()]);

export interface InvoiceLine extends BookedAmounts {
  id: string;
  supplierName: string;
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
