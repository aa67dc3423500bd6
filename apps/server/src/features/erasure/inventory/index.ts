import { accountTable, contactTables } from './account';
import { bookTables } from './books';
import type { ClassedTable } from './classify';
import { marketTables } from './market';
import { moneyTables } from './money';
import { orderTables } from './orders';
import { problemTables } from './problems';
import { scheduleTables } from './schedules';
import { trustTables } from './trust';
import { wordTables } from './words';

/**
 * Every table and column, classed. Erasure, the preview and the download are all read from here,
 * and a test fails on a column that is missing.
 */
export const inventory: ClassedTable[] = [
  ...contactTables,
  ...marketTables,
  ...bookTables,
  ...trustTables,
  ...orderTables,
  ...moneyTables,
  ...problemTables,
  ...scheduleTables,
  ...wordTables,
  accountTable,
];
