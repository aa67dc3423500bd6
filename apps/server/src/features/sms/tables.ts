import { languages } from '@water/core';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../../platform/database/columns';
import { smsTemplateNames } from '../../platform/sms-gateway';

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
