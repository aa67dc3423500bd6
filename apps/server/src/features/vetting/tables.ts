import { documentKinds, documentStages, supplierEventKinds } from '@water/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { suppliers } from '../suppliers/tables';

export const supplierDocuments = pgTable(
  'supplier_documents',
  {
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    kind: text({ enum: documentKinds }).notNull(),
    stage: text({ enum: documentStages }).notNull(),
    contentType: text().notNull(),
    content: bytes().notNull(),
    uploadedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.supplierId, table.kind, table.stage] })],
);

export const supplierEvents = pgTable(
  'supplier_events',
  {
    id: primaryId(),
    sequence: sequence(),
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    kind: text({ enum: supplierEventKinds }).notNull(),
    actorId: uuid().references(() => users.id),
    reason: text(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.supplierId, table.sequence),
    index().on(table.actorId),
    mentionsIndex('supplier_event', table.reason),
  ],
);

/** "Sell with us". One for each user, deleted once it has become a supplier and an invitation. */
export const joinRequests = pgTable(
  'join_requests',
  {
    id: primaryId(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    businessName: text().notNull(),
    addressLine: text().notNull(),
    note: text(),
    askedAt: moment().notNull(),
    declinedAt: moment(),
    declineReason: text(),
  },
  (table) => [
    index('join_requests_waiting_index')
      .on(table.sequence)
      .where(sql`${table.declinedAt} is null`),
    mentionsIndex('join_address', table.addressLine),
    mentionsIndex('join_note', table.note),
    mentionsIndex('join_decline_reason', table.declineReason),
  ],
);
