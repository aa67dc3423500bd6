import { and, ne } from 'drizzle-orm';
import { chatReports } from '../../chat/tables';
import { problemPhotos, problems } from '../../problems/tables';
import { adminReason } from './admin-reasons';
import { classify } from './classify';
import { concerning, isTheirOrder, isThem } from './links';

const decision = adminReason('reason', problems.reason, problems.orderId, 'order');

const problemRows = classify(problems, {
  // prettier-ignore
  plain: [
    'orderId', 'sequence', 'supplierId', 'status', 'kind', 'priority', 'reportedAt', 'dueAt',
    'answerRefundPaise', 'answeredAt', 'escalation', 'escalatedAt', 'outcome', 'closedAt', 'refundPaise',
  ],
  personal: ['customerId', 'driverId', 'text', 'answer', 'answeredBy', 'objection', 'reason'],
  holdings: [
    {
      kind: 'notes',
      whose: isThem(problems.customerId),
      erase: ['customerId', 'text', 'answer', 'objection', 'reason'],
      download: {
        section: 'problems',
        columns: ['orderId', 'kind', 'text', 'objection', 'outcome', 'refundPaise', 'reportedAt'],
      },
    },
    {
      kind: 'notes',
      whose: isThem(problems.answeredBy),
      erase: ['answer', 'answeredBy'],
      leavesMark: 'answer',
      download: {
        section: 'problemAnswers',
        columns: ['orderId', 'answer', 'answerRefundPaise', 'answeredAt'],
      },
    },
    { kind: 'records', whose: isThem(problems.driverId), erase: ['driverId'] },
    decision.holding,
  ],
  freeText: [
    // What a customer wrote about a driver or a shop is the customer's own.
    { column: 'text', writtenAt: problems.reportedAt },
    { column: 'objection', writtenAt: problems.escalatedAt },
    {
      column: 'answer',
      writtenAt: problems.answeredAt,
      about: concerning(problems.orderId, 'order'),
    },
    decision.freeText,
  ],
});

const photos = classify(problemPhotos, {
  plain: ['orderId', 'contentType', 'uploadedAt'],
  personal: ['content'],
  holdings: [
    {
      kind: 'notes',
      whose: isTheirOrder(problemPhotos.orderId),
      erase: 'rows',
      download: { section: 'problemPhotos', columns: ['orderId', 'uploadedAt'] },
    },
  ],
});

const reports = classify(chatReports, {
  plain: ['id', 'orderId', 'party', 'at', 'handledAt'],
  personal: ['reporterId', 'reason'],
  holdings: [
    { kind: 'notes', whose: isTheirOrder(chatReports.orderId), erase: 'rows' },
    {
      kind: 'notes',
      whose: isThem(chatReports.reporterId),
      erase: ['reporterId', 'reason'],
      leavesMark: 'reason',
      download: { section: 'chatReports', columns: ['orderId', 'reason', 'at'] },
    },
  ],
  freeText: [
    {
      column: 'reason',
      writtenAt: chatReports.at,
      about: (subject) =>
        and(ne(chatReports.party, 'customer'), concerning(chatReports.orderId, 'order')(subject)),
    },
  ],
});

export const problemTables = [problemRows, photos, reports];
