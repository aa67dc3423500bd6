import { type DataCounts, type DataKind, dataKinds, ERASED_MARK } from '@water/core';
import { and, getTableColumns, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { inventory } from './inventory';
import type { Holding } from './inventory/classify';
import type { Subject } from './subject';

export interface Held extends Holding {
  table: PgTable;
  rows: SQL | undefined;
}

export function columnOf(table: PgTable, name: string): PgColumn {
  return getTableColumns(table)[name] as PgColumn;
}

/** The inventory's holdings that can concern this person, in the order of erasing. */
export function holdingsOf(subject: Subject): Held[] {
  return inventory
    .flatMap(({ table, holdings = [] }) =>
      holdings.flatMap((holding) => {
        const rows = holding.whose(subject);
        return rows === null ? [] : [{ ...holding, table, rows }];
      }),
    )
    .sort((a, b) => Number(a.last ?? false) - Number(b.last ?? false));
}

/** The rows in which something is left to erase. */
function filled({ table, rows, erase, leavesMark }: Held): SQL | undefined {
  if (erase === 'rows') return rows;
  const hasValue = (name: string): SQL =>
    name === leavesMark ? ne(columnOf(table, name), ERASED_MARK) : isNotNull(columnOf(table, name));
  return and(rows, or(...erase.map(hasValue)));
}

function erasedValue({ table, leavesMark }: Held, name: string): SQL {
  if (name !== leavesMark) return sql`default`;
  return sql`case when ${columnOf(table, name)} is not null then ${ERASED_MARK} end`;
}

export function sumByKind(counts: { kind: DataKind; count: number }[]): DataCounts {
  return dataKinds
    .map((kind) => ({
      kind,
      count: counts.reduce((sum, part) => sum + (part.kind === kind ? part.count : 0), 0),
    }))
    .filter(({ count }) => count > 0);
}

export async function countHoldings(db: Db, subject: Subject): Promise<DataCounts> {
  const counts = holdingsOf(subject).map(
    (held) =>
      sql`select ${held.kind}::text as kind, count(*)::int as count from ${held.table} where ${filled(held)}`,
  );
  const { rows } = await db.execute<DataCounts[number]>(sql.join(counts, sql` union all `));
  return sumByKind(rows);
}

/** One statement for each holding, whatever the number of rows. Returns what went. */
export async function eraseHoldings(db: Db, subject: Subject): Promise<DataCounts> {
  const counts: DataCounts = [];
  for (const held of holdingsOf(subject)) {
    const { kind, table, erase } = held;
    const statement =
      erase === 'rows'
        ? db.delete(table)
        : db
            .update(table)
            .set(Object.fromEntries(erase.map((name) => [name, erasedValue(held, name)])));
    const { rows } = await db.execute<{ count: number }>(
      sql`with erased as (${statement.getSQL()} where ${filled(held)} returning 1)
        select count(*)::int as count from erased`,
    );
    counts.push({ kind, count: only(rows).count });
  }
  return counts;
}
