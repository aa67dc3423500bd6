import { indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { statementCsv } from './csv';
import { listInvoiceLines, listStatements } from './queries';

export const statements: Feature = {
  routes: [
    route(adminApi.listStatements, ({ db, query }) => listStatements(db, query)),

    route(adminApi.downloadStatements, ({ db, query: { from, to } }) =>
      statementCsv(
        `statements-${from}-to-${to}.csv`,
        async (paging) => {
          const { items, nextCursor } = await listStatements(db, { from, to, ...paging });
          return { items: items.filter((row) => row.orders > 0), nextCursor };
        },
        {
          Supplier: (row) => row.supplierName,
          'Supplier id': (row) => row.id,
          From: () => from,
          To: () => to,
          Orders: (row) => row.orders,
        },
      ),
    ),

    route(adminApi.listStatementInvoices, ({ db, params, query }) =>
      listInvoiceLines(db, params.id, query),
    ),

    route(adminApi.downloadStatementInvoices, ({ db, params, query }) =>
      statementCsv(
        `invoices-${query.from}-to-${query.to}.csv`,
        (paging) => listInvoiceLines(db, params.id, { ...query, ...paging }),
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
