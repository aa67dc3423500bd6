import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { suppliers } from '../suppliers/tables';

/**
 * Each delivery is booked here, so a statement costs the same however many orders it covers. It has
 * no foreign key, so that a delivery never waits for its supplier's row.
 */
export const dailySales = pgTable(
  'daily_sales',
  {
    supplierId: uuid().notNull(),
    /** The day of delivery, in India. */
    day: date().notNull(),
    orders: integer().notNull(),
    salesPaise: bigint({ mode: 'number' }).notNull(),
    feesPaise: bigint({ mode: 'number' }).notNull(),
    discountsPaise: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.supplierId, table.day] })],
);

/** Money between a supplier and the platform. A trigger lets only the reference change, for erasure. */
export const platformPayments = pgTable(
  'platform_payments',
  {
    id: primaryId(),
    sequence: sequence(),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    /** From the supplier to the platform. Below zero, the other way. */
    amountPaise: integer().notNull(),
    reference: text().notNull(),
    /** The sender's id for the request, by which a repeat adds nothing. A reversal has none. */
    entryId: uuid(),
    reverses: uuid().unique(),
    /** The day of recording, in India. */
    day: date().notNull(),
    recordedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.supplierId, table.sequence),
    unique().on(table.supplierId, table.entryId),
    mentionsIndex('payment_reference', table.reference),
    check('platform_payments_move_money', sql`${table.amountPaise} <> 0`),
  ],
);

/** Fees less discounts less payments, written with each, so that suppliers can be sorted by it. */
export const balances = pgTable('balances', {
  supplierId: uuid().primaryKey(),
  owedPaise: bigint({ mode: 'number' }).notNull(),
});
