import { chatParties } from '@water/core';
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
