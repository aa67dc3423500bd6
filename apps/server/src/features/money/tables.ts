import { openRefundStatuses, refundStatuses } from '@water/core';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isOneOf, moment } from '../../platform/database/columns';
import { orders } from '../orders/tables';

export const refunds = pgTable(
  'refunds',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    status: text({ enum: refundStatuses }).notNull(),
    amountPaise: integer().notNull(),
    upiId: text(),
    utr: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('refunds_open_index').on(table.orderId).where(isOneOf(table.status, openRefundStatuses)),
  ],
);

export const isOpenRefund = isOneOf(refunds.status, openRefundStatuses);
/** Starts from the short list of open refunds, never from the whole history of orders. */
export const ordersAwaitingRefund = sql`select ${refunds.orderId} from ${refunds} where ${isOpenRefund}`;
