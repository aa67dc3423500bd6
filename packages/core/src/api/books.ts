import { z } from 'zod';
import { DAY } from '../time';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

const LONGEST_PERIOD_DAYS = 366;

/** Calendar days in India, both included. */
export const periodQuery = z
  .object({ from: field.calendarDay, to: field.calendarDay })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before from' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < LONGEST_PERIOD_DAYS * DAY, {
    path: ['to'],
    error: `must be within ${LONGEST_PERIOD_DAYS} days of from`,
  });
export type Period = z.output<typeof periodQuery>;

const amounts = z.object({
  /** What customers paid the supplier. */
  salesPaise: z.int(),
  feesPaise: z.int(),
  discountsPaise: z.int(),
  /** Fees less discounts. Below zero, the platform owes the supplier. */
  owedPaise: z.int(),
});
export type BookedAmounts = z.output<typeof amounts>;

export const statementTotalsSchema = amounts.extend({
  orders: z.int(),
  /** Payments recorded in the period: to the platform, less those from it. */
  paidPaise: z.int(),
  /** The balance now, whatever the period. */
  outstandingPaise: z.int(),
});
export type StatementTotals = z.output<typeof statementTotalsSchema>;

export const statementSchema = statementTotalsSchema.extend({
  id: field.id,
  supplierName: z.string(),
});
export type Statement = z.output<typeof statementSchema>;

export const statementLineSchema = amounts.extend({
  /** The order's. */
  id: field.id,
  number: z.int(),
  invoiceNumber: z.string().nullable(),
  deliveredAt: field.instant.nullable(),
});

export const platformPaymentSchema = z.object({
  id: field.id,
  /** From the supplier to the platform. Below zero, the other way. */
  amountPaise: z.int(),
  reference: z.string(),
  /** The payment that this one undoes. */
  reverses: field.id.nullable(),
  reversed: z.boolean(),
  recordedAt: field.instant,
});
export type PlatformPayment = z.output<typeof platformPaymentSchema>;

const sales = z.object({ orders: z.int(), salesPaise: z.int() });
const read = { method: 'GET', access: 'owner' } as const;

export const bookEndpoints = defineEndpoints({
  getBalance: {
    ...read,
    path: '/supplier/balance',
    summary: 'What we owe the platform now, and our sales today, since Monday and since the 1st',
    reply: z.object({
      owedPaise: z.int(),
      day: z.iso.date(),
      today: sales,
      week: sales,
      month: sales,
    }),
  },
  getShopStatement: {
    ...read,
    path: '/supplier/statement',
    summary: 'Our statement for a period, as admins see it',
    query: periodQuery,
    reply: statementSchema,
  },
  listShopInvoices: {
    ...read,
    path: '/supplier/statement/invoices',
    summary: 'The invoices behind our statement, oldest first',
    query: periodQuery.safeExtend(field.pageQuery.shape),
    reply: field.pageOf(statementLineSchema),
  },
  listShopPayments: {
    ...read,
    path: '/supplier/payments',
    summary: 'Payments between us and the platform, newest first',
    query: field.pageQuery,
    reply: field.pageOf(platformPaymentSchema),
  },
});
