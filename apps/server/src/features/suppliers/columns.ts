import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const cube = customType<{ data: string }>({ dataType: () => 'cube' });
export const box = customType<{ data: string }>({ dataType: () => 'box' });
export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
export const multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

export const DEAREST = 1_000_000_000;

/** A price to sort by, under which those with no such product come last. */
export function orDearest(pricePaise: SQLWrapper): SQL {
  return sql`coalesce(${pricePaise}, ${sql.raw(String(DEAREST))})`;
}

/** A point on the unit sphere: straight lines between such points sort as great circles do. */
export function onSphere(lat: SQLWrapper, lon: SQLWrapper): SQL {
  return sql`cube(array[cosd(${lat}) * cosd(${lon}), cosd(${lat}) * sind(${lon}), sind(${lat})])`;
}
