import { languages, roles } from '@water/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { suppliers } from '../suppliers/tables';

/** Erasure deletes the row, so foreign keys stop any write that races it. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** Empty once the number has passed to someone else, until the account is erased. */
    phone: text().notNull(),
    name: text().notNull().default(''),
    /** When they took this name. Null if they have had it from the start. */
    namedAt: moment(),
    role: text({ enum: roles }).notNull().default('customer'),
    supplierId: uuid().references(() => suppliers.id),
    isOwner: boolean().notNull().default(false),
    pushToken: text(),
    language: text({ enum: languages }).notNull().default('en'),
    notifyOrders: boolean().notNull().default(true),
    notifyChat: boolean().notNull().default(true),
    notifyBySms: boolean().notNull().default(true),
    deletionRequestedAt: moment(),
    suspendedAt: moment(),
    suspensionReason: text(),
    /** The last sign-in or renewal of one, to within an hour. */
    lastSeenAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.phone)
      .where(sql`${table.phone} <> ''`),
    index()
      .on(table.supplierId)
      .where(sql`${table.supplierId} is not null`),
    index('users_suspended_index')
      .on(table.suspendedAt, table.id)
      .where(sql`${table.suspendedAt} is not null`),
    mentionsIndex('suspension_reason', table.suspensionReason),
    index('users_admins_index')
      .on(table.id)
      .where(sql`${table.role} = 'admin'`),
    check(
      'users_members_have_a_supplier',
      sql`(${table.role} in ('supplier_staff', 'driver')) = (${table.supplierId} is not null)`,
    ),
  ],
);

/** Kept so that erasure can find them in what others wrote at the time. */
export const formerNames = pgTable(
  'former_names',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    since: moment().notNull(),
    until: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Kept for the same purpose. */
export const formerNumbers = pgTable(
  'former_numbers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    phone: text().notNull(),
    until: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The suppliers whose teams a user has left, and when they last did. */
export const formerTeams = pgTable(
  'former_teams',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    leftAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.supplierId] })],
);

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    line: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    floor: integer().notNull(),
    hasLift: boolean().notNull(),
    landmark: text(),
    isDefault: boolean().notNull().default(false),
    pincode: text(),
    receiverName: text(),
    note: text(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex('addresses_one_default_index')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
    mentionsIndex('address_line', table.line),
    mentionsIndex('address_landmark', table.landmark),
    mentionsIndex('address_receiver', table.receiverName),
    mentionsIndex('address_note', table.note),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
