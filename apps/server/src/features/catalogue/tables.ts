import { productKinds } from '@water/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, sequence } from '../../platform/database/columns';
import { suppliers } from '../suppliers/tables';

export const products = pgTable(
  'products',
  {
    id: primaryId(),
    sequence: sequence(),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    brand: text().notNull(),
    kind: text({ enum: productKinds }).notNull(),
    sizeMl: integer().notNull(),
    unitPricePaise: integer().notNull(),
    inStock: integer().notNull(),
    /** The stock that its draft last stated, from which a resend's correction is counted. */
    draftStock: integer(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.supplierId, table.sequence),
    check('products_stock_not_negative', sql`${table.inStock} >= 0`),
  ],
);
