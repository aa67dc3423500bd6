import { escalations, problemKinds, problemOutcomes, problemStatuses } from '@water/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { suppliers } from '../suppliers/tables';

/** What a customer reported after delivery. The order's lock covers its problem too. */
export const problems = pgTable(
  'problems',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    sequence: sequence(),
    // The order's, so that each party's problems are found without reading their orders.
    supplierId: uuid()
      .notNull()
      .references(() => suppliers.id),
    customerId: uuid().references(() => users.id),
    driverId: uuid().references(() => users.id),

    status: text({ enum: problemStatuses }).notNull(),
    kind: text({ enum: problemKinds }).notNull(),
    /** Its place in the admins' queue, lowest first. */
    priority: integer().notNull(),
    text: text(),
    reportedAt: moment().notNull(),
    dueAt: moment(),

    answer: text(),
    answerRefundPaise: integer().notNull().default(0),
    answeredBy: uuid().references(() => users.id),
    answeredAt: moment(),

    escalation: text({ enum: escalations }),
    objection: text(),
    escalatedAt: moment(),

    outcome: text({ enum: problemOutcomes }),
    reason: text(),
    closedAt: moment(),
    /** The supplier's part and the admin's together. */
    refundPaise: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.sequence),
    index().on(table.status, table.sequence),
    index('problems_queue_index')
      .on(table.priority, table.sequence)
      .where(sql`${table.status} = 'with_admin'`),
    index().on(table.supplierId, table.sequence),
    index('problems_unclosed_index')
      .on(table.supplierId)
      .where(sql`${table.closedAt} is null`),
    index().on(table.customerId, table.sequence),
    index().on(table.driverId, table.sequence),
    index().on(table.answeredBy),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    mentionsIndex('problem_text', table.text),
    mentionsIndex('problem_answer', table.answer),
    mentionsIndex('problem_objection', table.objection),
    mentionsIndex('problem_reason', table.reason),
    check(
      'problems_close_with_an_outcome',
      sql`num_nonnulls(${table.outcome}, ${table.closedAt}) = case ${table.status} when 'closed' then 2 else 0 end`,
    ),
    check(
      'problems_keep_the_suppliers_refund',
      sql`${table.answerRefundPaise} between 0 and ${table.refundPaise}`,
    ),
  ],
);

export type ProblemRow = typeof problems.$inferSelect;

export const isUnclosedProblem = sql`${problems.closedAt} is null`;
export const isWithAdmin = sql`${problems.status} = 'with_admin'`;

export const problemPhotos = pgTable('problem_photos', {
  orderId: uuid()
    .primaryKey()
    .references(() => problems.orderId),
  contentType: text().notNull(),
  content: bytes().notNull(),
  uploadedAt: moment().notNull(),
});
