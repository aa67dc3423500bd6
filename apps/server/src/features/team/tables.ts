import { roles } from '@water/core';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';
import { suppliers } from '../suppliers/tables';

/** Deleted once accepted, declined, taken back or expired. */
export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    sequence: sequence(),
    phone: text().notNull(),
    role: text({ enum: roles }).notNull(),
    isOwner: boolean().notNull().default(false),
    /** Null for an admin's invitation. */
    supplierId: uuid().references(() => suppliers.id),
    expiresAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.phone, table.supplierId).nullsNotDistinct(),
    index().on(table.supplierId),
    index().on(table.expiresAt),
  ],
);

/** Kept for a week after the invitation has gone, so that nobody can be pestered with them. */
export const invitationMarks = pgTable(
  'invitation_marks',
  {
    phone: text().notNull(),
    supplierId: uuid(),
    kind: text({ enum: ['texted', 'declined'] }).notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.phone), index().on(table.supplierId), index().on(table.at)],
);
