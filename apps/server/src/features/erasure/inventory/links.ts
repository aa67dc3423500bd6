import { eq, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orders } from '../../orders/tables';
import { ratings } from '../../ratings/tables';
import type { Subject } from '../subject';

type Link = (subject: Subject) => SQL;

export function isThem(column: PgColumn): Link {
  return ({ id }) => eq(column, id);
}

export function isTheirPhone(column: PgColumn): Link {
  return ({ phone }) => eq(column, phone);
}

export function isTheirOrder(column: PgColumn): Link {
  return ({ id }) =>
    sql`${column} in (select ${orders.id} from ${orders} where ${orders.customerId} = ${id})`;
}

export function isTheirReview(column: PgColumn): Link {
  return ({ id }) =>
    sql`${column} in (select ${ratings.id} from ${ratings} where ${ratings.customerId} = ${id})`;
}

export function isTheirSoleSupplier(column: PgColumn): (subject: Subject) => SQL | null {
  return ({ soleSupplierId }) => (soleSupplierId ? eq(column, soleSupplierId) : null);
}

/** The orders that they drove, or that went to the supplier they work for. */
export function workedOn({ id, supplierId }: Subject): SQL | undefined {
  return or(eq(orders.driverId, id), supplierId ? eq(orders.supplierId, supplierId) : undefined);
}

export function isOrderWorkedOn(column: PgColumn, subject: Subject): SQL {
  return sql`${column} in (select ${orders.id} from ${orders} where ${workedOn(subject)})`;
}
