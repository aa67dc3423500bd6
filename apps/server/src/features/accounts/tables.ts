import { languages, roles } from '@water/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { suppliers } from '../suppliers/tables';

/** Erasure deletes the row, so foreign keys stop any write that races it. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    phone: text().notNull().unique(),
    name: text().notNull().default(''),
    role: text({ enum: roles }).notNull().default('customer'),
    supplierId: uuid().references(() => suppliers.id),
    isOwner: boolean().notNull().default(false),
    pushToken: text(),
    language: text({ enum: languages }).notNull().default('en'),
    notifyOrders: boolean().notNull().default(true),
    notifyChat: boolean().notNull().default(true),
    notifyBySms: boolean().notNull().default(true),
    deletionRequestedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index()
      .on(table.supplierId)
      .where(sql`${table.supplierId} is not null`),
    index('users_admins_index')
      .on(table.id)
      .where(sql`${table.role} = 'admin'`),
    check(
      'users_members_have_a_supplier',
      sql`(${table.role} in ('supplier_staff', 'driver')) = (${table.supplierId} is not null)`,
    ),
  ],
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
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex('addresses_one_default_index').on(table.userId).where(sql`${table.isDefault}`),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
