import { doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

export const driverPings = pgTable(
  'driver_pings',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    heading: doublePrecision(),
    /** When the position was taken, by the server's clock. */
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.at] }),
    index().on(table.driverId),
    index().on(table.at),
  ],
);
