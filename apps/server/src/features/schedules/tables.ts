import {
  dayOutcomes,
  dayReasons,
  missReasons,
  type OrderItem,
  scheduleEndings,
  scheduleStatuses,
  type Span,
  type Weekday,
} from '@water/core';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';

export interface Terms {
  addressId: string;
  items: OrderItem[];
  window: Span;
  totalPaise: number;
}

/** Lock a schedule before its customer and its products, as making an order does. */
export const schedules = pgTable(
  'schedules',
  {
    id: primaryId(),
    sequence: sequence(),
    status: text({ enum: scheduleStatuses }).notNull(),
    ending: text({ enum: scheduleEndings }),
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    driverId: uuid().references(() => users.id),
    /** Made of the request's key and body, to answer a resend. */
    keyHash: text().notNull(),
    requestHash: text().notNull(),

    /** No foreign key: the address may be deleted, which ends the schedule. */
    addressId: uuid().notNull(),
    items: jsonb().$type<OrderItem[]>().notNull(),
    window: jsonb().$type<Span>().notNull(),
    totalPaise: integer().notNull(),
    agreedTotalPaise: integer().notNull(),
    change: jsonb().$type<Terms>(),
    obstacle: text({ enum: missReasons }),

    firstDay: date().notNull(),
    everyDays: integer(),
    weekdays: jsonb().$type<Weekday[]>(),
    pausedUntil: date(),
    /** The first of its days to have no final outcome. Null once it is over. */
    openDay: date(),

    orderAt: moment(),
    remindAt: moment(),
    lapsesAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.customerId, table.keyHash),
    index().on(table.sequence),
    index().on(table.supplierId, table.sequence),
    index('schedules_live_index')
      .on(table.supplierId)
      .where(isOneOf(table.status, ['requested', 'active'])),
    ...[table.driverId, table.orderAt, table.remindAt, table.lapsesAt].map((column) =>
      index()
        .on(column)
        .where(sql`${column} is not null`),
    ),
  ],
);
export type ScheduleRow = typeof schedules.$inferSelect;

export const isLive = isOneOf(schedules.status, ['requested', 'active']);

/** The key gives a day one outcome. Only a skip is written ahead of its day. */
export const scheduleDays = pgTable(
  'schedule_days',
  {
    scheduleId: uuid()
      .notNull()
      .references(() => schedules.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    sequence: sequence(),
    outcome: text({ enum: dayOutcomes }).notNull(),
    reason: text({ enum: dayReasons }),
    orderId: uuid().references(() => orders.id),
  },
  (table) => [
    primaryKey({ columns: [table.scheduleId, table.day] }),
    index('schedule_days_missed_index')
      .on(table.sequence)
      .where(isOneOf(table.outcome, ['missed'])),
  ],
);

export const daysOff = pgTable(
  'days_off',
  {
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id, { onDelete: 'cascade' }),
    day: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.supplierId, table.day] })],
);

/** What a supplier has been told once for many schedules. */
export const scheduleAlerts = pgTable(
  'schedule_alerts',
  {
    supplierId: uuid().notNull(),
    kind: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.supplierId, table.kind, table.at] }),
    index().on(table.at),
  ],
);

/**
 * Schedules to price again. Triggers add the rows, whoever changes a product, a supplier, an address,
 * the fee or a block. With no foreign key, those writers never wait for a schedule.
 */
export const scheduleReviews = pgTable(
  'schedule_reviews',
  { id: primaryId(), scheduleId: uuid().notNull(), dueAt: moment().notNull() },
  (table) => [index().on(table.dueAt)],
);
