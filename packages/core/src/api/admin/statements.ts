import { z } from 'zod';
import { DAY } from '../../time';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';

const LONGEST_PERIOD_DAYS = 366;

/** Calendar days in India, both included. */
const period = z
  .object({ from: field.calendarDay, to: field.calendarDay })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before from' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < LONGEST_PERIOD_DAYS * DAY, {
    path: ['to'],
    error: `must be within ${LONGEST_PERIOD_DAYS} days of from`,
  });
export type Period = z.output<typeof period>;

const amounts = z.object({
  /** What customers paid the supplier. */
  salesPaise: z.int(),
  feesPaise: z.int(),
  discountsPaise: z.int(),
  /** Fees less discounts. Below zero, the platform owes the supplier. */
  owedPaise: z.int(),
});

export const statementSchema = amounts.extend({
  id: field.id,
  supplierName: z.string(),
  orders: z.int(),
});
export type Statement = z.output<typeof statementSchema>;

const read = { method: 'GET', access: 'admin' } as const;

export const statementEndpoints = defineEndpoints({
  listStatements: {
    ...read,
    path: '/admin/statements',
    summary: "Each supplier's delivered orders in a period; `id` is the supplier's",
    query: period.safeExtend({ ...field.pageQuery.shape, supplierId: field.id.optional() }),
    reply: field.pageOf(statementSchema),
  },
  downloadStatements: {
    ...read,
    path: '/admin/statements.csv',
    summary: "Every supplier's statement, as CSV",
    query: period,
  },
  listStatementInvoices: {
    ...read,
    path: '/admin/statements/:id/invoices',
    summary: "The invoices behind one supplier's statement; `id` in a row is the order's",
    params: field.idParam,
    query: period.safeExtend(field.pageQuery.shape),
    reply: field.pageOf(
      amounts.extend({
        id: field.id,
        number: z.int(),
        invoiceNumber: z.string().nullable(),
        deliveredAt: field.instant.nullable(),
      }),
    ),
  },
  downloadStatementInvoices: {
    ...read,
    path: '/admin/statements/:id/invoices.csv',
    summary: "The invoices behind one supplier's statement, as CSV",
    params: field.idParam,
    query: period,
  },
});
