import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { formerTeams, users } from '../../accounts/tables';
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

/** An array, so that the column's own index is used however large its table has grown. */
export function isAmong(column: PgColumn, ids: SQL): SQL {
  return sql`${column} = any(array(select id::${sql.raw(column.getSQLType())} from (${ids}) ids (id)))`;
}

/** Each selects the ids of what a text must be about for the person's name in it to mean them. */
const concerns = {
  workplace: ({ id }) => sql`select ${users.supplierId} from ${users} where ${users.id} = ${id}
    union select ${formerTeams.supplierId} from ${formerTeams} where ${formerTeams.userId} = ${id}`,
  supplier: (subject): SQL => sql`${concerns.workplace(subject)}
    union select ${orders.supplierId} from ${orders} where ${orders.customerId} = ${subject.id}`,
  order: (
    subject,
  ): SQL => sql`select ${orders.id} from ${orders} where ${orders.customerId} = ${subject.id}
    or ${isAmong(orders.supplierId, concerns.workplace(subject))}`,
  review: (
    subject,
  ): SQL => sql`select ${ratings.id} from ${ratings} where ${ratings.customerId} = ${subject.id}
    or ${isAmong(ratings.supplierId, concerns.workplace(subject))}`,
} satisfies Record<string, Link>;

/**
 * The rows whose `column` names a supplier that they ever ordered from or worked for, or an order or
 * review that is theirs or a workplace's.
 */
export function concerning(column: PgColumn, ...things: (keyof typeof concerns)[]): Link {
  return (subject) =>
    isAmong(
      column,
      sql.join(
        things.map((thing) => sql`(${concerns[thing](subject)})`),
        sql` union all `,
      ),
    );
}
