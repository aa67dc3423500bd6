import type { DepositLot } from '@water/core';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { check, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';

/** The cans on which one order took a deposit. The money itself is in the entries. */
export const depositLots = pgTable(
  'deposit_lots',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    sequence: sequence(),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    /** Null once the customer is erased. */
    customerId: uuid().references(() => users.id),
    ratePaise: integer().notNull(),
    /** Those not yet brought back. */
    cans: integer().notNull(),
  },
  (table) => [
    index().on(table.customerId, table.supplierId),
    index()
      .on(table.supplierId, table.customerId)
      .where(sql`${table.cans} > 0`),
    check('deposit_lots_never_below_zero', sql`${table.cans} >= 0`),
  ],
);

export const isHeld = sql`${depositLots.cans} > 0`;

/** An aggregate over lots. */
export const oldestFirst = sql<DepositLot[]>`json_agg(json_build_object(
  'cans', ${depositLots.cans}, 'ratePaise', ${depositLots.ratePaise}) order by ${depositLots.sequence})`;

/** For a select list. Where `needed` is false it reads nothing, so trade with no deposit pays nothing for it. */
export function lotsBetween(
  supplierId: SQLWrapper,
  customerId: SQLWrapper,
  needed: SQL,
): SQL<DepositLot[] | null> {
  return sql`(case when ${needed} then (select ${oldestFirst} from ${depositLots}
    where ${depositLots.customerId} = ${customerId} and ${depositLots.supplierId} = ${supplierId} and ${isHeld}) end)`;
}
