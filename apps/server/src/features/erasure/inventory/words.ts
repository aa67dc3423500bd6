import { and, isNotNull, ne, sql } from 'drizzle-orm';
import { auditLog } from '../../audit/tables';
import { messages } from '../../chat/tables';
import { orders } from '../../orders/tables';
import { ratings, reviewReports } from '../../ratings/tables';
import { classify } from './classify';
import { isOrderWorkedOn, isTheirOrder, isTheirReview, isThem } from './links';

const chat = classify(messages, {
  plain: ['id', 'sequence', 'orderId', 'party', 'at'],
  personal: ['senderId', 'clientId', 'text'],
  holdings: [
    {
      kind: 'messages',
      whose: isThem(messages.senderId),
      erase: 'rows',
      download: { section: 'messages', columns: ['orderId', 'text', 'at'] },
    },
    {
      kind: 'messages',
      whose: (subject) =>
        and(isTheirOrder(messages.orderId)(subject), ne(messages.senderId, subject.id)),
      erase: 'rows',
    },
  ],
  mentions: [
    {
      column: 'text',
      // What a customer wrote about a driver or a shop is the customer's own.
      within: (subject) =>
        and(ne(messages.party, 'customer'), isOrderWorkedOn(messages.orderId, subject)),
    },
  ],
});

const reports = classify(reviewReports, {
  plain: ['ratingId', 'at'],
  personal: ['reporterId', 'reason'],
  holdings: [
    {
      kind: 'notes',
      whose: isThem(reviewReports.reporterId),
      erase: 'rows',
      download: { section: 'reviewReports', columns: ['reason', 'at'] },
    },
    { kind: 'notes', whose: isTheirReview(reviewReports.ratingId), erase: 'rows' },
  ],
  mentions: [{ column: 'reason', within: () => undefined }],
});

const reviews = classify(ratings, {
  plain: ['id', 'sequence', 'orderId', 'supplierId', 'stars', 'edited', 'moderation', 'createdAt'],
  personal: ['customerId', 'text', 'reply', 'repliedBy', 'repliedAt', 'moderationReason'],
  holdings: [
    {
      kind: 'reviews',
      whose: isThem(ratings.customerId),
      erase: ['customerId', 'text', 'reply', 'repliedBy', 'repliedAt', 'moderationReason'],
      last: true,
      download: { section: 'reviews', columns: ['orderId', 'stars', 'text', 'createdAt'] },
    },
    {
      kind: 'notes',
      whose: isThem(ratings.repliedBy),
      erase: ['reply', 'repliedBy', 'repliedAt'],
      download: { section: 'reviewReplies', columns: ['reply', 'repliedAt'] },
    },
    {
      kind: 'notes',
      // Only the audit log says which admin wrote a reason.
      whose: ({ id }) => sql`(${ratings.id}::text, ${ratings.moderationReason}) in (
        select ${auditLog.target}, ${auditLog.note} from ${auditLog} where ${auditLog.adminId} = ${id})`,
      erase: ['moderationReason'],
    },
  ],
  mentions: [
    { column: 'moderationReason', within: () => isNotNull(ratings.moderationReason) },
    { column: 'reply', within: (subject) => isOrderWorkedOn(ratings.orderId, subject) },
  ],
});

const audit = classify(auditLog, {
  plain: ['id', 'sequence', 'action', 'at'],
  personal: ['adminId', 'target', 'note', 'details'],
  holdings: [
    {
      kind: 'notes',
      whose: ({ id, soleSupplierId }) => sql`${auditLog.target} in (
        select ${orders.id}::text from ${orders} where ${orders.customerId} = ${id}
        union all select ${ratings.id}::text from ${ratings} where ${ratings.customerId} = ${id}
        union all select ${soleSupplierId}::text)`,
      erase: ['note'],
    },
    { kind: 'notes', whose: isThem(auditLog.target), erase: ['target', 'note', 'details'] },
    {
      kind: 'records',
      whose: isThem(auditLog.adminId),
      erase: ['adminId', 'note'],
      last: true,
      download: { section: 'adminActions', columns: ['action', 'at'] },
    },
  ],
  mentions: [
    { column: 'note', within: () => undefined },
    { column: 'details', within: () => undefined },
  ],
});

export const wordTables = [chat, reports, reviews, audit];
