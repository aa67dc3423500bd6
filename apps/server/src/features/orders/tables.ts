import {
  type AddressSnapshot,
  type ChargeField,
  charges,
  closeCauses,
  openStatuses,
  orderEventKinds,
  type OrderItem,
  orderStatuses,
  parties,
  paymentMethods,
  paymentStatuses,
} from '@water/core';
import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';
import { doorColumns } from './door-columns';
import { depositColumns } from './deposit-columns';

export const ONE_PAYMENT_PER_UTR = 'orders_confirmed_utr_index';
export const ONE_ORDER_PER_KEY = 'retry_keys_pk';

/** The order closed with the customer saying "I have paid", and nobody has answered that. */
export function hasUnsettledClaim(
  order: Record<'paymentClaimedAt' | 'paymentStatus' | 'claimRuling', PgColumn>,
): SQL {
  return sql`(${order.paymentClaimedAt} is not null and ${order.paymentStatus} = 'failed' and ${order.claimRuling} is null)`;
}

function sumOfCharges(order: Record<ChargeField, PgColumn>): SQL {
  const terms = charges.map(({ field, sign }, at) =>
    at === 0 ? order[field] : sql`${sql.raw(sign < 0 ? '-' : '+')} ${order[field]}`,
  );
  return sql.join(terms, sql` `);
}

/** The water was delivered, and nobody has recorded its cash. */
export function isUnpaidDelivery(
  order: Record<'invoiceNumber' | 'paymentStatus' | 'totalPaise', PgColumn>,
): SQL {
  return sql`(${order.invoiceNumber} is not null and ${order.paymentStatus} = 'pending' and ${order.totalPaise} > 0)`;
}

/** The customer says "I have paid", and neither the supplier nor an admin has answered, open or closed. */
export function hasUnconfirmedClaim(
  order: Record<'paymentClaimedAt' | 'paymentStatus' | 'claimRuling', PgColumn>,
): SQL {
  return sql`(${order.paymentClaimedAt} is not null and ${order.paymentStatus} <> 'paid' and ${order.claimRuling} is null)`;
}

/** Worded, like `hasStatus`, so that it fits its own index and not the index of statuses. */
export function isCancelled(order: Record<'status', PgColumn>): SQL {
  return sql`${order.status} is not distinct from 'cancelled'`;
}

const holders = ['customer', 'supplier', 'driver'] as const;
export type Holder = (typeof holders)[number];

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    /** Six digits or more, so that nobody takes it for the delivery code. */
    number: bigint({ mode: 'number' })
      .notNull()
      .generatedByDefaultAsIdentity({ startWith: 100_001 }),
    status: text({ enum: orderStatuses }).notNull(),
    /** Null once the customer is erased. */
    customerId: uuid().references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    driverId: uuid().references(() => users.id),

    // Copies made at placement, so that later edits change no invoice.
    addressId: uuid(),
    addressSnapshot: jsonb().$type<AddressSnapshot>(),
    items: jsonb().$type<OrderItem[]>().notNull(),
    supplierName: text().notNull(),
    fssaiNumber: text(),
    payeeUpiId: text(),
    chargedFloors: integer().notNull(),
    floorRatePaise: integer().notNull(),

    basePaise: integer().notNull(),
    floorChargePaise: integer().notNull(),
    platformFeePaise: integer().notNull(),
    discountPaise: integer().notNull(),
    totalPaise: integer().notNull(),
    couponCode: text(),

    paymentMethod: text({ enum: paymentMethods }).notNull(),
    paymentStatus: text({ enum: paymentStatuses }).notNull().default('pending'),
    upiRef: text(),
    paymentClaimedAt: moment(),
    /** An admin's ruling on a claim that the supplier never confirmed. */
    claimRuling: text({ enum: ['upheld', 'dismissed'] }),
    dismissalReason: text(),
    ...depositColumns,

    /** The code is derived from this and the secret named by `codeKeyId`. Null once closed. */
    codeNonce: text(),
    codeKeyId: text(),
    deliveryCodeHash: text(),
    codeVersion: integer().notNull().default(1),
    codeAttempts: integer().notNull().default(0),
    codeLocked: boolean().notNull().default(false),
    lockAlert: boolean().notNull().default(false),
    ...doorColumns,

    /** Set where a schedule made it. The window outlasts the schedule's erasure. */
    scheduleId: uuid(),
    windowOpensAt: moment(),
    windowClosesAt: moment(),

    placedAt: moment().notNull(),
    /** The time of `nextDeadline`, kept here so that the sweep finds it by index. */
    dueAt: moment(),
    acceptedAt: moment(),
    startedAt: moment(),
    closedAt: moment(),
    stalled: boolean().notNull().default(false),
    closeCause: text({ enum: closeCauses }),
    cancelReason: text(),
    /** Who typed `cancelReason`, so that their erasure can remove it. */
    reasonBy: uuid().references(() => users.id),
    goodsReturned: boolean(),
    invoiceNumber: text(),
  },
  (table) => [
    uniqueIndex().on(table.number),
    index().on(table.customerId, table.number),
    index().on(table.supplierId, table.number),
    index()
      .on(table.driverId, table.number)
      .where(sql`${table.driverId} is not null`),
    index('orders_undelivered_index')
      .on(table.status, table.number)
      .where(sql`${table.status} <> 'delivered'`),
    ...holders.map((holder) =>
      index(`orders_open_of_${holder}_index`)
        .on(table[`${holder}Id`], table.number)
        .where(sql`${table.closedAt} is null and ${table[`${holder}Id`]} is not null`),
    ),
    index('orders_lock_alert_index')
      .on(table.supplierId, table.number)
      .where(sql`${table.lockAlert}`),
    index()
      .on(table.reasonBy)
      .where(sql`${table.reasonBy} is not null`),
    mentionsIndex('cancel_reason', table.cancelReason),
    mentionsIndex('setback_reason', table.setbackReason),
    index('orders_far_delivery_index')
      .on(table.closedAt)
      .where(sql`${table.farDelivery} = 'asked'`),
    mentionsIndex('dismissal_reason', table.dismissalReason),
    index('orders_unsettled_claim_index').on(table.number).where(hasUnsettledClaim(table)),
    index('orders_unpaid_delivery_index')
      .on(table.supplierId, table.number)
      .where(isUnpaidDelivery(table)),
    index('orders_unconfirmed_claims_index').on(table.customerId).where(hasUnconfirmedClaim(table)),
    index('orders_cancellations_index')
      .on(table.customerId, table.closedAt)
      .where(isCancelled(table)),
    uniqueIndex(ONE_PAYMENT_PER_UTR)
      .on(table.upiRef)
      .where(sql`${table.upiRef} is not null and ${table.paymentStatus} = 'paid'`),
    index()
      .on(table.supplierId, table.closedAt)
      .where(sql`${table.closedAt} is not null`),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    uniqueIndex()
      .on(table.invoiceNumber, table.supplierId)
      .where(sql`${table.invoiceNumber} is not null`),
    check('orders_total_is_its_parts', sql`${table.totalPaise} = ${sumOfCharges(table)}`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** For lists of the whole city. One party's orders are found by `openOrdersOf`. */
export const isOpenOrder = isOneOf(orders.status, openStatuses);

/**
 * Statistics from a quiet hour say that no order is open, so PostgreSQL would as soon read any index
 * of open orders from end to end. This condition names no status, and fits the holder's index alone.
 */
export function openOrdersOf(holder: Holder, id: SQLWrapper | string): SQL {
  return sql`(${orders[`${holder}Id`]} = ${id} and ${orders.closedAt} is null)`;
}

export const orderEvents = pgTable(
  'order_events',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    sequence: sequence(),
    kind: text({ enum: orderEventKinds }).notNull(),
    party: text({ enum: parties }).notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.sequence] })],
);

/** Drivers from whom an order was taken. Their phones may still hold its cash or its code. */
export const formerDrivers = pgTable(
  'former_drivers',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    /** The order was out for delivery while they had it. */
    wasOut: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.driverId] }), index().on(table.driverId)],
);

/** What an invoice says beyond its order, as it stood at delivery. */
export const invoices = pgTable('invoices', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id),
  customerName: text(),
  supplierAddress: text(),
  operatorName: text().notNull(),
});

export const retryKeys = pgTable(
  'retry_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    requestHash: text().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ name: ONE_ORDER_PER_KEY, columns: [table.userId, table.key] }),
    index().on(table.createdAt),
  ],
);

/** The last invoice number given, for each supplier and financial year. */
export const invoiceCounters = pgTable(
  'invoice_counters',
  {
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    /** The calendar year in which the financial year starts. */
    year: integer().notNull(),
    series: integer().notNull().default(0),
    issued: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.supplierId, table.year, table.series] })],
);

/** A row for each restore. Invoices are numbered in the highest series, or in series 0 before any. */
export const invoiceSeries = pgTable('invoice_series', { number: integer().primaryKey() });

/**
 * Checks the status of an order that is found by its id or its holder. A plain `=` would fit the index
 * of statuses, which `openOrdersOf` keeps clear of.
 */
export function hasStatus(status: OrderRow['status'] | Placeholder): SQL {
  return sql`${orders.status} is not distinct from ${status}`;
}
