import { type NotificationFacts, notificationKinds, roles } from '@water/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    subjectId: uuid(),
    /** The recipient's role and supplier at the time. */
    role: text({ enum: roles }),
    teamId: uuid(),
    /** No foreign key, which would lock this person's row at every checkout. */
    fromUserId: uuid(),
    fromSupplierId: uuid(),
    facts: jsonb().$type<NotificationFacts>().notNull().default({}),
    /** False where the user's settings keep it to the inbox. */
    pushed: boolean().notNull(),
    /** When it goes by SMS, unless the app shows it first. */
    smsDueAt: moment(),
    createdAt: moment().notNull(),
    readAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index()
      .on(table.userId, table.orderId)
      .where(sql`${table.readAt} is null`),
    index()
      .on(table.orderId)
      .where(sql`${table.readAt} is null`),
    index()
      .on(table.fromUserId)
      .where(sql`${table.fromUserId} is not null`),
    index().on(table.createdAt),
    index()
      .on(table.smsDueAt)
      .where(sql`${table.smsDueAt} is not null`),
  ],
);
