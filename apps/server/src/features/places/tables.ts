import type { NamedPlace } from '@water/core/places';
import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { Boundary } from './boundary-file';

/** The operator's latest imports, in one row at most. Servers read it whole, into memory. */
export const importedGeography = pgTable(
  'imported_geography',
  {
    id: boolean().primaryKey().default(true),
    boundary: jsonb().$type<Boundary>(),
    places: jsonb().$type<NamedPlace[]>(),
  },
  (table) => [check('imported_geography_one_row', sql`${table.id}`)],
);
