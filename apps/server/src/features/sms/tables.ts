import { languages } from '@water/core';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../platform/database/columns';
import { type Sms, smsTemplateNames } from '../../platform/sms-gateway';

/** A row goes once it is sent or has expired. SMS codes never pass through here. */
export const outgoingSms = pgTable(
  'outgoing_sms',
  {
    id: primaryId(),
    phone: text().notNull(),
    template: text({ enum: smsTemplateNames }).notNull(),
    language: text({ enum: languages }).notNull(),
    values: jsonb().$type<Record<string, string>>().notNull(),
    dueAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.expiresAt), index().on(table.phone)],
);

export type WaitingSms = Pick<Sms, 'template' | 'values'> & { expiresAt: string };

/** One row for each recipient of order SMS: what waits for them, and when they may next get one. */
export const orderSms = pgTable(
  'order_sms',
  {
    id: primaryId(),
    phone: text().notNull().unique(),
    language: text({ enum: languages }).notNull(),
    waiting: jsonb().$type<WaitingSms[]>().notNull(),
    nextAt: moment().notNull(),
  },
  (table) => [index().on(table.nextAt)],
);

/** SMS sent in one window: a share of the service's day, or the codes for a network's keyed hash. */
export const smsCounters = pgTable(
  'sms_counters',
  { key: text().primaryKey(), sent: integer().notNull(), expiresAt: moment().notNull() },
  (table) => [index().on(table.expiresAt)],
);
