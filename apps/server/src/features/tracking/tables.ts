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
    index().on(table.driverId, table.at),
    index().on(table.at),
  ],
);

/** The order in which a driver visits their open orders. Closed ones drop out when it is next planned. */
export const rounds = pgTable('rounds', {
  driverId: uuid()
    .primaryKey()
    .references(() => users.id),
  stops: uuid().array().notNull(),
  /** The stop that the driver picked, which stays first through later planning. */
  chosenId: uuid(),
});
