import { type SQL, sql } from 'drizzle-orm';
import { index, type IndexBuilder, type PgColumn } from 'drizzle-orm/pg-core';

/** Every ten digits in a row that a text holds, whatever lies between them; null for most texts. */
export function numbersIn(column: PgColumn): SQL {
  return sql`numbers_in(${column}::text)`;
}

/** For a column of what people type. It lets erasure find a phone number without reading the table. */
export function mentionsIndex(name: string, column: PgColumn): IndexBuilder {
  return index(`${name}_mentions_index`)
    .using('gin', numbersIn(column))
    .with({ fastupdate: false })
    .where(sql`${numbersIn(column)} is not null`);
}
