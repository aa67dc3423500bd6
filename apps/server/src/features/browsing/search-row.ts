import { type SQL, sql } from 'drizzle-orm';
import { given } from '../../platform/database/prepared';
import { type Offer, type SupplierRow, suppliers } from '../suppliers/tables';

export const isOpenNow = sql`(${suppliers.isOpen} and ${suppliers.openMinutes} @> ${given('minute', 'int')})`;

/** All that a search reads of a supplier. The select list, the JSON array and its reader follow from it. */
const columns = {
  name: sql<string>`name`,
  lat: sql<number>`lat`,
  lon: sql<number>`lon`,
  floorRatePaise: sql<number>`floor_rate_paise`,
  freeFloors: sql<number>`free_floors`,
  starCounts: sql<number[]>`star_counts`,
  checks: sql<SupplierRow['checks']>`checks`,
  brands: sql<string[]>`brands`,
  /** Only text can ask for any but the cheapest. */
  offers: sql<
    Offer[]
  >`case when ${given('terms', 'tsquery')} is null then cheapest_offers else offers end`,
  /** Null while open, since only the next opening needs them. */
  openRanges: sql<SupplierRow['openRanges'] | null>`
    case when ${isOpenNow} then null when is_open then open_ranges else '[]' end`,
  typicalMinutes: sql<number | null>`typical_minutes`,
};

/** Where a supplier stands in a list: by the sort's rank, then nearest first, then by id. */
export interface Standing {
  rank: number;
  chord: number;
  id: string;
}

type Columns = typeof columns;
export type Match = Standing & {
  [Name in keyof Columns]: Columns[Name] extends SQL<infer Value> ? Value : never;
};

/** A match as an array, which is fewer bytes to send and parse than an object. */
export type PackedMatch = unknown[];

const names = ['rank', 'chord', 'id', ...Object.keys(columns)];

export const matchColumns = sql.join(
  Object.entries(columns).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
  sql`, `,
);
export const packedMatch = sql`json_build_array(${sql.join(
  names.map((name) => sql.identifier(name)),
  sql`, `,
)})`;

export function unpackMatch(values: PackedMatch): Match {
  const match: Record<string, unknown> = {};
  let at = 0;
  for (const name of names) match[name] = values[at++];
  return match as unknown as Match;
}
