import { Column, is, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = Record<string, Column | SQL>;
type Decoder = (cell: never) => unknown;

const toDate = (milliseconds: number): Date => new Date(milliseconds);
const unpackers = new WeakMap<Column | SQL, Decoder>();

function cellOf(field: Column | SQL): [Column | SQL, Decoder?] {
  return is(field, Column) && field.dataType === 'date'
    ? [sql`(date_part('epoch', ${field}) * 1000)::bigint`, toDate]
    : [field, unpackers.get(field)];
}

/**
 * Selects up to 100 fields as one JSON column. The driver and Drizzle pay for each column of each
 * row, which for a wide row is several times the cost of parsing it whole. Timestamps and fields
 * that are packed themselves are decoded; the rest arrive as JSON gives them.
 *
 * Put first a field that is never null: where it is, a left join found nothing, and the whole is null.
 */
export function packedOrNull<Given extends Fields>(
  fields: Given,
): SQL<SelectResultFields<Given> | null> {
  const names = Object.keys(fields);
  const cells = Object.values(fields).map(cellOf);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function unpack(values: unknown[]): SelectResultFields<Given> | null {
    if (values[0] === null) return null;
    const row = { ...blank };
    names.forEach((name, at) => {
      const [value, decode] = [values[at], cells[at]?.[1]];
      if (value !== null) row[name] = decode ? decode(value as never) : value;
    });
    return row as SelectResultFields<Given>;
  }
  const list = sql.join(
    cells.map(([cell]) => cell),
    sql`, `,
  );
  const column = sql`json_build_array(${list})`.mapWith(unpack);
  unpackers.set(column, unpack);
  return column;
}

/** For the fields of a row that is sure to be there. */
export function packed<Given extends Fields>(fields: Given): SQL<SelectResultFields<Given>> {
  return packedOrNull(fields) as SQL<SelectResultFields<Given>>;
}
