import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';

export const auditLog = pgTable(
  'audit_log',
  {
    id: primaryId(),
    sequence: sequence(),
    adminId: uuid().references(() => users.id),
    /** The endpoint, such as `POST /admin/suppliers/:id/suspend`. */
    action: text().notNull(),
    /** The id or code of what was acted on. */
    target: text(),
    /** The admin's reason, in their own words. */
    note: text(),
    /** The rest of the request, without phone numbers. */
    details: jsonb().$type<Record<string, unknown>>().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.sequence),
    index().on(table.adminId, table.sequence),
    index().on(table.target),
    mentionsIndex('audit_note', table.note),
    mentionsIndex('audit_details', table.details),
  ],
);
