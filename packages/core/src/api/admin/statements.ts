import { z } from 'zod';
import { limits } from '../../limits';
import {
  periodQuery,
  platformPaymentSchema,
  statementLineSchema,
  statementSchema,
  statementTotalsSchema,
} from '../books';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';

const read = { method: 'GET', access: 'admin' } as const;
const payment = { method: 'POST', access: 'admin', reply: platformPaymentSchema } as const;
const reference = field.text(limits.line);
const supplierId = field.id.optional();

export const statementEndpoints = defineEndpoints({
  listStatements: {
    ...read,
    path: '/admin/statements',
    summary: "Each supplier's delivered orders and payments in a period; `id` is the supplier's",
    query: periodQuery.safeExtend({
      ...field.pageQuery.shape,
      supplierId,
      /** Without it, suppliers come in the order that they joined. */
      sort: z.enum(['outstanding']).optional(),
      ascending: field.ascending,
    }),
    reply: field.pageOf(statementSchema),
  },
  getStatementTotals: {
    ...read,
    path: '/admin/statements/totals',
    summary: "The sums of every supplier's statement, or one supplier's",
    query: periodQuery.safeExtend({ supplierId }),
    reply: statementTotalsSchema,
  },
  downloadStatements: {
    ...read,
    path: '/admin/statements.csv',
    summary: 'The statement of every supplier with orders, payments or a balance, as CSV',
    query: periodQuery.safeExtend({ supplierId }),
  },
  listStatementInvoices: {
    ...read,
    path: '/admin/statements/:id/invoices',
    summary: "The invoices behind one supplier's statement; `id` in a row is the order's",
    params: field.idParam,
    query: periodQuery.safeExtend(field.pageQuery.shape),
    reply: field.pageOf(statementLineSchema),
  },
  downloadStatementInvoices: {
    ...read,
    path: '/admin/statements/:id/invoices.csv',
    summary: "The invoices behind one supplier's statement, as CSV",
    params: field.idParam,
    query: periodQuery,
  },
  listPlatformPayments: {
    ...read,
    path: '/admin/suppliers/:id/payments',
    summary: 'Payments between a supplier and the platform, newest first',
    params: field.idParam,
    query: field.pageQuery,
    reply: field.pageOf(platformPaymentSchema),
  },
  recordPlatformPayment: {
    ...payment,
    path: '/admin/suppliers/:id/payments',
    summary: 'Record what a supplier paid the platform; below zero, what the platform paid it',
    params: field.idParam,
    body: z.object({
      amountPaise: field
        .wholeNumber(-limits.platformPaymentPaise, limits.platformPaymentPaise)
        .refine((paise) => paise !== 0, 'must not be zero'),
      reference,
      /** Made by the sender for each payment. A repeat adds nothing. */
      entryId: field.id,
    }),
  },
  reversePlatformPayment: {
    ...payment,
    path: '/admin/suppliers/:id/payments/:paymentId/reverse',
    summary: 'Undo a payment with an opposite entry; safe to repeat',
    params: field.idParam.extend({ paymentId: field.id }),
    body: z.object({ reference }),
  },
});
