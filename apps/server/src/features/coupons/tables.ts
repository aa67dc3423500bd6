import { couponKinds } from '@water/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';

export const coupons = pgTable('coupons', {
  code: text().primaryKey(),
  title: text(),
  kind: text({ enum: couponKinds }).notNull(),
  value: integer().notNull(),
  maxDiscountPaise: integer().notNull(),
  minOrderPaise: integer().notNull(),
  validFrom: moment().notNull(),
  validTo: moment().notNull(),
  perUserLimit: integer().notNull(),
  /** Uses by everyone together. Null for no limit. */
  totalLimit: integer(),
  active: boolean().notNull(),
  isPublic: boolean().notNull(),
});

/** Written at placement, and deleted if the order is not delivered. */
export const couponUses = pgTable(
  'coupon_uses',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    couponCode: text()
      .notNull()
      .references(() => coupons.code),
    /** Null once the customer is erased. */
    userId: uuid().references(() => users.id),
  },
  (table) => [index().on(table.userId, table.couponCode), index().on(table.couponCode)],
);
