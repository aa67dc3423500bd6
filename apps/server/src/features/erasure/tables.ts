import { type DataCounts, deletionStatuses, roles } from '@water/core';
import { erasureTriggers } from '@water/core/admin';
import { type SQL, sql } from 'drizzle-orm';
import { check, index, jsonb, type PgColumn, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../accounts/tables';

/** Ascending, it gives pending requests oldest first, and then the others newest first. */
export function queuePlace(request: Record<'status' | 'sequence', PgColumn>): SQL {
  return sql`(case when ${request.status} = 'pending' then ${request.sequence} - 1000000000000000 else -${request.sequence} end)`;
}

/** Once closed, a row is linked to nobody: it is the record that a receipt shows. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: primaryId(),
    sequence: sequence(),
    userId: uuid()
      .unique()
      .references(() => users.id),
    receipt: text().notNull().unique(),
    role: text({ enum: roles }).notNull(),
    status: text({ enum: deletionStatuses }).notNull().default('pending'),
    requestedAt: moment().notNull(),
    closedAt: moment(),
    trigger: text({ enum: erasureTriggers }),
    counts: jsonb().$type<DataCounts>().notNull().default([]),
  },
  (table) => [
    index('deletion_requests_pending_index')
      .on(table.requestedAt)
      .where(isOneOf(table.status, ['pending'])),
    index('deletion_requests_receipt_start_index').on(table.receipt.op('text_pattern_ops')),
    index('deletion_requests_queue_index').on(queuePlace(table)),
    index('deletion_requests_status_index').on(table.status, queuePlace(table)),
    check(
      'deletion_requests_name_a_user_while_pending',
      sql`(${table.status} = 'pending') = (${table.userId} is not null)`,
    ),
  ],
);
export type RequestRow = typeof deletionRequests.$inferSelect;

export const ERASURE_JOB = 'erase users who are due';

export const isPending = isOneOf(deletionRequests.status, ['pending']);
