import { boolean, date, index, integer, json, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { moment, sequence } from '../../platform/database/columns';

/** One row: how many suppliers deliver to each square. Reading it costs the same however many there are. */
export const reachMap = pgTable('reach_map', {
  id: boolean().primaryKey().default(true),
  reach: json().$type<number[]>().notNull(),
});

/** Each is a request to draw `reachMap` again. */
export const reachRedraws = pgTable(
  'reach_redraws',
  { id: sequence().primaryKey(), dueAt: moment().notNull() },
  (table) => [index().on(table.dueAt)],
);

/** Searches that found nobody, by Indian day and square. Nothing says who searched. */
export const unservedSearches = pgTable(
  'unserved_searches',
  { day: date().notNull(), square: integer().notNull(), searches: integer().notNull() },
  (table) => [primaryKey({ columns: [table.day, table.square] })],
);
