import { jobRetries } from '../../../platform/tables';
import { addresses, formerNames, formerNumbers, formerTeams, users } from '../../accounts/tables';
import { knownDevices, sessions, smsCodes } from '../../auth/tables';
import { journalEntries, journalIdentity, journalPulses } from '../../journal/tables';
import { notifications } from '../../notifications/tables';
import { orderSms, outgoingSms, smsCounters } from '../../sms/tables';
import { invitations } from '../../team/tables';
import { deletionRequests } from '../tables';
import { adminReason } from './admin-reasons';
import { classify } from './classify';
import { isTheirPhone, isThem } from './links';

// prettier-ignore
const profile = [
  'id', 'name', 'phone', 'role', 'supplierId', 'isOwner', 'language', 'notifyOrders', 'notifyChat',
  'notifyBySms', 'deletionRequestedAt', 'suspendedAt', 'suspensionReason', 'lastSeenAt', 'createdAt',
] as const;
const door = [
  'label',
  'line',
  'landmark',
  'pincode',
  'floor',
  'hasLift',
  'lat',
  'lon',
  'receiverName',
  'note',
] as const;

/** Every foreign key to a user must be gone before this row can be. */
export const accountTable = classify(users, {
  plain: [],
  personal: [...profile, 'namedAt', 'pushToken'],
  holdings: [
    {
      kind: 'account',
      whose: isThem(users.id),
      erase: 'rows',
      last: true,
      download: { section: 'account', columns: [...profile] },
    },
    adminReason('suspensionReason', users.suspensionReason, users.id, 'order').holding,
  ],
  freeText: [{ column: 'suspensionReason' }],
});

export const contactTables = [
  classify(addresses, {
    plain: ['id', 'sequence', 'isDefault'],
    personal: ['userId', ...door],
    holdings: [
      {
        kind: 'addresses',
        whose: isThem(addresses.userId),
        erase: 'rows',
        download: { section: 'addresses', columns: [...door] },
      },
    ],
    freeText: [
      { column: 'line' },
      { column: 'landmark' },
      { column: 'receiverName' },
      { column: 'note' },
    ],
  }),
  classify(formerNames, {
    plain: ['since', 'until'],
    personal: ['userId', 'name'],
    holdings: [
      {
        kind: 'account',
        whose: isThem(formerNames.userId),
        erase: 'rows',
        download: { section: 'formerNames', columns: ['name', 'since', 'until'] },
      },
    ],
  }),
  classify(formerNumbers, {
    plain: ['until'],
    personal: ['userId', 'phone'],
    holdings: [
      {
        kind: 'account',
        whose: isThem(formerNumbers.userId),
        erase: 'rows',
        last: true,
        download: { section: 'formerNumbers', columns: ['phone', 'until'] },
      },
    ],
  }),
  classify(formerTeams, {
    plain: ['supplierId', 'leftAt'],
    personal: ['userId'],
    holdings: [
      {
        kind: 'records',
        whose: isThem(formerTeams.userId),
        erase: 'rows',
        last: true,
        download: { section: 'formerTeams', columns: ['supplierId', 'leftAt'] },
      },
    ],
  }),
  classify(sessions, {
    plain: ['usedGeneration', 'byReviewCode', 'expiresAt'],
    personal: ['id', 'userId'],
    holdings: [{ kind: 'signIns', whose: isThem(sessions.userId), erase: 'rows' }],
  }),
  classify(knownDevices, {
    plain: ['id', 'signedInAt'],
    personal: ['userId', 'tokenHash'],
    holdings: [{ kind: 'records', whose: isThem(knownDevices.userId), erase: 'rows' }],
  }),
  classify(smsCodes, {
    plain: ['id', 'purpose', 'language', 'asker', 'wrongEntries', 'sentAt'],
    personal: ['phone', 'codeHash'],
    holdings: [{ kind: 'records', whose: isTheirPhone(smsCodes.phone), erase: 'rows' }],
  }),
  // Its keys are keyed hashes of network addresses, tied to no account, and last a day at most.
  classify(smsCounters, { plain: ['key', 'sent', 'expiresAt'] }),
  classify(jobRetries, { plain: ['job', 'rowId', 'failures', 'retryAt'] }),
  classify(notifications, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'kind', 'orderId', 'orderNumber', 'subjectId', 'role', 'teamId',
      'fromSupplierId', 'facts', 'pushed', 'smsDueAt', 'createdAt', 'readAt',
    ],
    personal: ['userId', 'fromUserId'],
    holdings: [
      { kind: 'records', whose: isThem(notifications.fromUserId), erase: ['fromUserId'] },
      {
        kind: 'notifications',
        whose: isThem(notifications.userId),
        erase: 'rows',
        download: { section: 'notifications', columns: ['kind', 'orderNumber', 'createdAt'] },
      },
    ],
  }),
  classify(outgoingSms, {
    plain: ['id', 'template', 'language', 'dueAt', 'expiresAt'],
    personal: ['phone', 'values'],
    // Last, because a notification that is being turned into an SMS holds its own row until then.
    holdings: [
      { kind: 'records', whose: isTheirPhone(outgoingSms.phone), erase: 'rows', last: true },
    ],
  }),
  classify(orderSms, {
    plain: ['id', 'language', 'nextAt'],
    personal: ['phone', 'waiting'],
    holdings: [{ kind: 'records', whose: isTheirPhone(orderSms.phone), erase: 'rows', last: true }],
  }),
  classify(invitations, {
    plain: ['id', 'sequence', 'role', 'isOwner', 'supplierId', 'expiresAt'],
    personal: ['phone'],
    holdings: [
      {
        kind: 'invitations',
        whose: isTheirPhone(invitations.phone),
        erase: 'rows',
        download: { section: 'invitations', columns: ['role', 'expiresAt'] },
      },
    ],
  }),
  classify(deletionRequests, {
    // prettier-ignore
    plain: [
      'id', 'sequence', 'receipt', 'role', 'status', 'requestedAt', 'closedAt', 'trigger',
      'counts',
    ],
    // Completing the request clears it.
    personal: ['userId'],
  }),
  // An entry names its user by a digest of their random id, which leads nowhere once they are erased.
  classify(journalEntries, { plain: ['id', 'subject', 'fact', 'at'] }),
  classify(journalPulses, { plain: ['runId', 'count'] }),
  classify(journalIdentity, { plain: ['id'] }),
];
