import { notificationKinds } from '@water/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: notificationKinds }).notNull(),
    orderId: uuid(),
    orderNumber: bigint({ mode: 'number' }),
    /** False where the user's settings keep it to the inbox. */
    pushed: boolean().notNull(),
    /** When it goes by SMS, unless a live socket takes it first. */
    smsDueAt: moment(),
    createdAt: moment().notNull(),
    readAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index()
      .on(table.userId, table.orderId)
      .where(sql`${table.readAt} is null`),
    index().on(table.createdAt),
    index()
      .on(table.smsDueAt)
      .where(sql`${table.smsDueAt} is not null`),
  ],
);
