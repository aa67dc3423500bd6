import { refundStatuses } from '@water/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isOneOf, moment } from '../../platform/database/columns';
import { orders } from '../orders/tables';

export const openRefundStatuses = ['review', 'due', 'sent'] as const;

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
