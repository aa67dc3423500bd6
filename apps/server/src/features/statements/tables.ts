import { bigint, date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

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
