import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';

/** A supplier has blocked a customer, or a customer has hidden a supplier. Neither is told. */
export const blocks = pgTable(
  'blocks',
  {
    id: primaryId(),
    sequence: sequence(),
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    madeBy: text({ enum: ['supplier', 'customer'] }).notNull(),
    orderNumber: bigint({ mode: 'number' }),
    at: moment().notNull(),
  },
  (table) => [
    unique().on(table.customerId, table.supplierId, table.madeBy),
    index().on(table.supplierId, table.madeBy, table.sequence),
  ],
);
