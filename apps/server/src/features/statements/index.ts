import { field, indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';
import { statementCsv } from './csv';
import { ALL, selectInvoiceLines, selectStatements } from './queries';

const lineKey = z.tuple([field.instantInput, z.int()]);

export const statements: Feature = {
  routes: [
    route(adminApi.listStatements, async ({ db, query }) => {
      const { supplierId, cursor, limit } = query;
      const which = supplierId
        ? eq(suppliers.id, supplierId)
        : gt(suppliers.sequence, readCursor(cursor, z.int()) ?? 0);
      return toPage(
        await selectStatements(db, query, which, limit + 1),
        limit,
        (row) => row.sequence,
      );
    }),

    route(adminApi.downloadStatements, async ({ db, query }) => {
      const { from, to } = query;
      const rows = await selectStatements(db, query, undefined, ALL);
      return statementCsv(
        `statements-${from}-to-${to}.csv`,
        rows.filter((row) => row.orders > 0),
        {
          Supplier: (row) => row.supplierName,
          'Supplier id': (row) => row.id,
          From: () => from,
          To: () => to,
          Orders: (row) => row.orders,
        },
      );
    }),

    route(adminApi.listStatementInvoices, async ({ db, params, query }) => {
      const last = readCursor(query.cursor, lineKey);
      const later = last && sql`(${orders.closedAt}, ${orders.number}) > (${last[0]}, ${last[1]})`;
      const rows = await selectInvoiceLines(db, params.id, query, later, query.limit + 1);
      return toPage(rows, query.limit, (row) => [row.deliveredAt, row.number]);
    }),

    route(adminApi.downloadStatementInvoices, async ({ db, params, query }) =>
      statementCsv(
        `invoices-${query.from}-to-${query.to}.csv`,
        await selectInvoiceLines(db, params.id, query, undefined, ALL),
        {
          Supplier: (row) => row.supplierName,
          Invoice: (row) => row.invoiceNumber,
          Order: (row) => row.number,
          Delivered: (row) => row.deliveredAt && indianDay(row.deliveredAt),
        },
      ),
    ),
  ],
};
