import { moderationStates } from '@water/core';
import type { Finding } from '@water/core/admin';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';

export const ratings = pgTable(
  'ratings',
  {
    id: primaryId(),
    sequence: sequence(),
    orderId: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    customerId: uuid().references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    stars: integer().notNull(),
    text: text(),
    edited: boolean().notNull().default(false),
    /** Its author's one say in the ranking: their newest of this supplier that is not void. */
    isLatest: boolean().notNull().default(false),
    reply: text(),
    repliedBy: uuid().references(() => users.id),
    repliedAt: moment(),
    moderation: text({ enum: moderationStates }).notNull().default('visible'),
    moderationReason: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.supplierId, table.sequence),
    index().on(table.supplierId, table.stars, table.sequence),
    index().on(table.sequence),
    index().on(table.customerId),
    mentionsIndex('review', table.text),
    mentionsIndex('review_reply', table.reply),
    mentionsIndex('moderation_reason', table.moderationReason),
    index()
      .on(table.repliedBy)
      .where(sql`${table.repliedBy} is not null`),
    check('ratings_one_to_five_stars', sql`${table.stars} between 1 and 5`),
  ],
);

export type RatingRow = typeof ratings.$inferSelect;

/** Deleted once an admin has answered. */
export const reviewReports = pgTable(
  'review_reports',
  {
    ratingId: uuid()
      .notNull()
      .references(() => ratings.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ratingId, table.reporterId] }),
    index().on(table.reporterId),
    mentionsIndex('review_report', table.reason),
  ],
);

/** Has no foreign key, so that closing an order never waits for its supplier's row. */
export const ratingPatterns = pgTable(
  'rating_patterns',
  {
    supplierId: uuid().primaryKey(),
    findings: jsonb().$type<Finding[]>().notNull().default([]),
    /** Null while nothing stands out. */
    noticedAt: moment(),
    dueAt: moment(),
  },
  (table) => [
    index().on(table.dueAt),
    index()
      .on(table.noticedAt, table.supplierId)
      .where(sql`${table.noticedAt} is not null`),
  ],
);
