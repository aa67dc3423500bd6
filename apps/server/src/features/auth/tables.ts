import { languages, smsCodePurposes } from '@water/core';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    byReviewCode: boolean().notNull().default(false),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const askers = { strangers: 'strangers', accountHolder: 'account_holder' } as const;

/** Kept for a day after sending, because the limits for a phone count these rows. */
export const smsCodes = pgTable(
  'sms_codes',
  {
    id: primaryId(),
    phone: text().notNull(),
    purpose: text({ enum: smsCodePurposes }).notNull(),
    language: text({ enum: languages }).notNull(),
    /** Whose limits it counts against: a known device's id, or else one of `askers`. */
    asker: text().notNull().default(askers.strangers),
    /** Null once the code has been used. */
    codeHash: text(),
    wrongEntries: moment().array().notNull().default([]),
    sentAt: moment().notNull(),
  },
  (table) => [index().on(table.phone), index().on(table.sentAt)],
);

/** A device that has signed in to an account. It stays through sign-out. */
export const knownDevices = pgTable(
  'known_devices',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull(),
    signedInAt: moment().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.tokenHash)],
);
