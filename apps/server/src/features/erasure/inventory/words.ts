import { and, ne, sql } from 'drizzle-orm';
import { auditLog } from '../../audit/tables';
import { messages } from '../../chat/tables';
import { orders } from '../../orders/tables';
import { ratings, reviewReports } from '../../ratings/tables';
import { joinRequests } from '../../vetting/tables';
import { adminReason } from './admin-reasons';
import { classify } from './classify';
import { concerning, isAmong, isTheirOrder, isTheirReview, isThem } from './links';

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
  freeText: [
    {
      column: 'text',
      writtenAt: messages.at,
      // What a customer wrote about a driver or a shop is the customer's own.
      about: (subject) =>
        and(ne(messages.party, 'customer'), concerning(messages.orderId, 'order')(subject)),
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
  freeText: [
    {
      column: 'reason',
      writtenAt: reviewReports.at,
      about: concerning(reviewReports.ratingId, 'review'),
    },
  ],
});

const moderation = adminReason('moderationReason', ratings.moderationReason, ratings.id, 'review');

const reviews = classify(ratings, {
  plain: [
    'id',
    'sequence',
    'orderId',
    'supplierId',
    'stars',
    'edited',
    'isLatest',
    'moderation',
    'createdAt',
  ],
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
    moderation.holding,
  ],
  freeText: [
    { column: 'text' },
    { column: 'reply', writtenAt: ratings.repliedAt, about: concerning(ratings.id, 'review') },
    moderation.freeText,
  ],
});

const audit = classify(auditLog, {
  plain: ['id', 'sequence', 'action', 'details', 'at'],
  personal: ['adminId', 'target', 'note'],
  holdings: [
    {
      kind: 'notes',
      whose: ({ id, soleSupplierId }) =>
        isAmong(
          auditLog.target,
          sql`
        select ${orders.id}::text from ${orders} where ${orders.customerId} = ${id}
        union all select ${ratings.id}::text from ${ratings} where ${ratings.customerId} = ${id}
        union all select ${joinRequests.id}::text from ${joinRequests} where ${joinRequests.userId} = ${id}
        union all select ${soleSupplierId}::text`,
        ),
      erase: ['note'],
      leavesMark: 'note',
    },
    { kind: 'notes', whose: isThem(auditLog.target), erase: ['target', 'note'] },
    {
      kind: 'records',
      whose: isThem(auditLog.adminId),
      erase: ['adminId', 'note'],
      leavesMark: 'note',
      last: true,
      download: { section: 'adminActions', columns: ['action', 'at'] },
    },
  ],
  freeText: [
    {
      column: 'note',
      writtenAt: auditLog.at,
      about: concerning(auditLog.target, 'supplier', 'order', 'review'),
    },
    // Mostly the product's own codes, in which no name is looked for.
    { column: 'details', writtenAt: auditLog.at },
  ],
});

export const wordTables = [chat, reports, reviews, audit];
