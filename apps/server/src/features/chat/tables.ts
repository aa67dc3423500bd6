import { chatParties } from '@water/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    sequence: sequence(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    party: text({ enum: chatParties }).notNull(),
    clientId: uuid(),
    text: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId, table.sequence),
    mentionsIndex('message', table.text),
    uniqueIndex().on(table.senderId, table.orderId, table.clientId),
  ],
);

export const chatReports = pgTable(
  'chat_reports',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Null once erased. The report stays, and with it the chat's notice. */
    reporterId: uuid().references(() => users.id),
    party: text({ enum: chatParties }).notNull(),
    reason: text(),
    at: moment().notNull(),
    handledAt: moment(),
  },
  (table) => [
    index().on(table.orderId),
    uniqueIndex().on(table.reporterId, table.orderId),
    index('chat_reports_unhandled_index')
      .on(table.orderId)
      .where(sql`${table.handledAt} is null`),
    mentionsIndex('chat_report', table.reason),
  ],
);

export const isUnhandledReport = sql`(${chatReports.handledAt} is null)`;
