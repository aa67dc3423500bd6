import { api, indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { amountColumns, rupees, statementCsv } from './csv';
import { listPayments, recordPayment, reversePayment } from './payments';
import { listInvoiceLines, listStatements, readStatement } from './queries';
import { readBalance, readTotals } from './totals';

export const statements: Feature = {
  routes: [
    route(api.getBalance, (call) => readBalance(call, call.user.supplierId)),
    route(api.getShopStatement, ({ db, user, query }) => readStatement(db, user.supplierId, query)),
    route(api.listShopInvoices, ({ db, user, query }) =>
      listInvoiceLines(db, user.supplierId, query),
    ),
    route(api.listShopPayments, ({ db, user, query }) => listPayments(db, user.supplierId, query)),

    route(adminApi.listPlatformPayments, ({ db, params, query }) =>
      listPayments(db, params.id, query),
    ),
    route(adminApi.recordPlatformPayment, ({ transact, params, body }) =>
      transact((tx) => recordPayment(tx, params.id, body)),
    ),
    route(adminApi.reversePlatformPayment, ({ transact, params, body }) =>
      transact((tx) => reversePayment(tx, params.id, params.paymentId, body.reference)),
    ),

    route(adminApi.getStatementTotals, ({ db, query: { supplierId, ...period } }) =>
      supplierId ? readStatement(db, supplierId, period) : readTotals(db, period),
    ),
    route(adminApi.listStatements, ({ db, query }) => listStatements(db, query)),

    route(adminApi.downloadStatements, ({ db, query: { from, to, supplierId } }) =>
      statementCsv(
        `statements-${from}-to-${to}.csv`,
        async (paging) => {
          const { items, nextCursor } = await listStatements(db, {
            from,
            to,
            supplierId,
            ...paging,
          });
          const busy = items.filter((row) => row.orders || row.paidPaise || row.outstandingPaise);
          return { items: busy, nextCursor };
        },
        {
          Supplier: (row) => row.supplierName,
          'Supplier id': (row) => row.id,
          From: () => from,
          To: () => to,
          Orders: (row) => row.orders,
          ...amountColumns,
          'Paid (₹)': (row) => rupees(row.paidPaise),
          'Outstanding now (₹)': (row) => rupees(row.outstandingPaise),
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
          ...amountColumns,
        },
      ),
    ),
  ],
};
