import { languages, smsCodePurposes } from '@water/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../platform/database/columns';
import { users } from '../accounts/tables';

/** One sign-in on one device. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The newest refresh token that has been used. It and its successor are both good. */
    usedGeneration: integer().notNull().default(0),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Kept for a day after sending, because the limits for a phone count these rows. */
export const smsCodes = pgTable(
  'sms_codes',
  {
    id: primaryId(),
    phone: text().notNull(),
    purpose: text({ enum: smsCodePurposes }).notNull(),
    language: text({ enum: languages }).notNull(),
    /** Null once the code has been used. */
    codeHash: text(),
    wrongEntries: moment().array().notNull().default([]),
    sentAt: moment().notNull(),
  },
  (table) => [index().on(table.phone), index().on(table.sentAt)],
);

/** Codes sent in one window, overall or for one keyed hash of an IP address. */
export const smsCounters = pgTable(
  'sms_counters',
  { key: text().primaryKey(), sent: integer().notNull(), expiresAt: moment().notNull() },
  (table) => [index().on(table.expiresAt)],
);
