import { bigint, date, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, sequence } from '../../platform/database/columns';

/** A customer counts once a week, on the day of their first delivery in it. */
export type Figure =
  | 'orders'
  | 'salesPaise'
  | 'feesPaise'
  | 'discountsPaise'
  | 'paidPaise'
  | 'newCustomers'
  | 'returningCustomers'
  | `undelivered:${string}`
  | `problem:${string}`;
export type Figures = Partial<Record<Figure, number>>;

/** The whole marketplace's sums for each Indian day. Only the sweep writes them, from `tallies`. */
export const dailyFigures = pgTable(
  'daily_figures',
  {
    day: date().notNull(),
    figure: text().$type<Figure>().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.figure] })],
);

/** What is not yet in `dailyFigures`. Each change adds a row of its own, so none waits for another. */
export const tallies = pgTable(
  'tallies',
  {
    id: sequence().primaryKey(),
    day: date().notNull(),
    amounts: jsonb().$type<Figures>().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.at)],
);
