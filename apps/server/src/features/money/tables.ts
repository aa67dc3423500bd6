import { moneyKinds, openRefundStatuses, parties, refundCauses, refundStatuses } from '@water/core';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';

/**
 * Money that has moved. Balances are sums, and a mistake is mended by a negative entry: a trigger
 * refuses to delete a row, or to change more than what erasure removes.
 */
export const moneyEntries = pgTable(
  'money_entries',
  {
    id: primaryId(),
    sequence: sequence(),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    orderId: uuid().references(() => orders.id),
    kind: text({ enum: moneyKinds }).notNull(),
    amountPaise: integer().notNull(),
    /** Who took or sent the money. */
    party: text({ enum: parties }).notNull(),
    personId: uuid().references(() => users.id),
    /** Where a refund went, and the bank's reference for it. */
    upiId: text(),
    utr: text(),
    /** The sender's id for the request, by which a repeat adds nothing. */
    entryId: uuid(),
    /** The entry that this one undoes, and why. */
    reverses: uuid(),
    reason: text(),
    happenedAt: moment().notNull(),
    recordedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.supplierId, table.happenedAt),
    index()
      .on(table.personId, table.happenedAt)
      .where(sql`${table.personId} is not null`),
    uniqueIndex()
      .on(table.supplierId, table.entryId)
      .where(sql`${table.entryId} is not null`),
    uniqueIndex()
      .on(table.reverses)
      .where(sql`${table.reverses} is not null`),
    mentionsIndex('reversal_reason', table.reason),
  ],
);

/** What each day's entries added to a driver's cash, so that a balance never reads every entry. */
export const driverCash = pgTable(
  'driver_cash',
  {
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    day: date().notNull(),
    netPaise: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.supplierId, table.driverId, table.day] }),
    index().on(table.driverId),
  ],
);

/** Where each order's latest refund stands. The money that earlier ones moved is in the entries. */
export const refunds = pgTable(
  'refunds',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    status: text({ enum: refundStatuses }).notNull(),
    cause: text({ enum: refundCauses }).notNull().default('undelivered'),
    amountPaise: integer().notNull(),
    /** While under review: the part that is owed whatever the admin decides. */
    undisputedPaise: integer().notNull().default(0),
    upiId: text(),
    utr: text(),
    /** Why an admin declined it. */
    reason: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('refunds_open_index').on(table.orderId).where(isOneOf(table.status, openRefundStatuses)),
    mentionsIndex('refund_reason', table.reason),
  ],
);

export const isOpenRefund = isOneOf(refunds.status, openRefundStatuses);
/** Starts from the short list of open refunds, never from the whole history of orders. */
export const ordersAwaitingRefund = sql`select ${refunds.orderId} from ${refunds} where ${isOpenRefund}`;
