import { z } from 'zod';
import { orderStatuses } from '../order-states';
import { refundStatuses } from '../refund-states';
import { compactDigits } from '../text';
import { smsCode } from './auth';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const publicPages = {
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/delete-my-data',
  receipt: '/delete-my-data/receipt',
} as const;

/** The two forms of a user's download: one for people, and one for programs. */
export const myDataFiles = {
  page: { name: 'my-data.html', type: 'text/html' },
  json: { name: 'my-data.json', type: 'application/json' },
} as const;
export type MyDataForm = keyof typeof myDataFiles;

/** Days from a request to each step. Backups last a week, so day 23 leaves them clean by day 30. */
export const deletionDays = { due: 7, nearDeadline: 20, deadline: 23, backups: 7 } as const;

/** Stands where erasure took a name, a number or a whole reason out of a record that stays. */
export const ERASED_MARK = '[erased]';

export const deletionStatuses = ['pending', 'completed', 'withdrawn'] as const;

/** What erasure removes, grouped as a person would think of it. */
export const dataKinds = [
  'account',
  'addresses',
  'orders',
  'deliveries',
  'shop',
  'messages',
  'reviews',
  'notes',
  'locations',
  'notifications',
  'invitations',
  'signIns',
  'records',
] as const;
export type DataKind = (typeof dataKinds)[number];

export const dataCountsSchema = z.array(z.object({ kind: z.enum(dataKinds), count: z.int() }));
export type DataCounts = z.output<typeof dataCountsSchema>;

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const RECEIPT_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECEIPT_LENGTH = 16;

/** A receipt, or its start, as typed or pasted, brought to its given form: groups of four. */
export const typedReceipt = z.string().overwrite((typed) =>
  compactDigits(typed)
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/(.{4})(?=.)/g, '$1-'),
);

export const receiptCode = typedReceipt.regex(
  new RegExp(`^(?:[${RECEIPT_ALPHABET}]{4}(?:-|$)){${RECEIPT_LENGTH / 4}}$`),
  `must be the ${RECEIPT_LENGTH} letters and digits of a receipt`,
);

/** All that a receipt shows. None of it is personal. */
export const receiptSchema = z.object({
  receipt: z.string(),
  status: z.enum(deletionStatuses),
  requestedAt: field.instant,
  /** Erasure runs from this moment, once nothing holds it back. */
  dueAt: field.instant,
  /** Erasure runs at this moment whatever is open. */
  deadlineAt: field.instant,
  /** When it was completed or withdrawn. */
  closedAt: field.instant.nullable(),
  /** When the last backup that holds the data is gone, at the latest. */
  backupsCleanAt: field.instant,
});
export type Receipt = z.output<typeof receiptSchema>;

export const deletionSchema = receiptSchema.extend({ id: field.id });
export type Deletion = z.output<typeof deletionSchema>;

interface DeletionStep<Step extends string> {
  step: Step;
  at: string;
  done: boolean;
}
export type PendingStep = 'requested' | 'due' | 'deadline' | 'backups';

/** The timeline of a pending request. */
export function pendingSteps(request: Receipt): DeletionStep<PendingStep>[] {
  return [
    { step: 'requested', at: request.requestedAt, done: true },
    { step: 'due', at: request.dueAt, done: false },
    { step: 'deadline', at: request.deadlineAt, done: false },
    { step: 'backups', at: request.backupsCleanAt, done: false },
  ];
}

/** The timeline of a request in any state. */
export function deletionSteps(
  request: Receipt,
  now: Date,
): DeletionStep<PendingStep | 'completed' | 'withdrawn'>[] {
  const { status, requestedAt, closedAt, backupsCleanAt: at } = request;
  if (status === 'pending' || !closedAt) return pendingSteps(request);
  return [
    { step: 'requested', at: requestedAt, done: true },
    { step: status, at: closedAt, done: true },
    ...(status === 'completed'
      ? [{ step: 'backups' as const, at, done: new Date(at) <= now }]
      : []),
  ];
}

/** What can hold erasure back until its last date. */
export const erasureHolds = ['order', 'deposit', 'refund', 'claim', 'problem'] as const;
export type ErasureHold = (typeof erasureHolds)[number];

export const deletionPreviewSchema = z.object({
  /** Only the kinds of which something is held. */
  counts: dataCountsSchema,
  /** The oldest of the orders that hold erasure back. */
  open: z.array(
    z.object({
      orderId: field.id,
      number: z.int(),
      waitsFor: z.enum(erasureHolds),
      status: z.enum(orderStatuses),
      refundStatus: z.enum(refundStatuses).nullable(),
    }),
  ),
  /** Erasure will suspend their supplier. */
  soleOwner: z.boolean(),
});
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

const mine = { path: '/me/deletion', access: 'signed_in', reply: deletionSchema } as const;

export const erasureEndpoints = defineEndpoints({
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion/preview',
    summary: 'What erasure would remove of mine, and what it would wait for',
    access: 'signed_in',
    reply: deletionPreviewSchema,
  },
  downloadMyData: {
    method: 'GET',
    path: '/me/data',
    bulky: true,
    summary: 'My data and invoices, as a JSON file',
    access: 'signed_in',
  },
  downloadMyDataPage: {
    method: 'GET',
    path: '/me/data/page',
    bulky: true,
    summary: 'My data as one HTML page in my language, to read or print',
    access: 'signed_in',
  },
  requestDeletion: {
    ...mine,
    method: 'POST',
    summary: 'Ask to be erased, with a fresh SMS code. Asking again returns the same request',
    body: z.object({ code: smsCode }),
  },
  getDeletion: { ...mine, method: 'GET', summary: 'My pending request; 404 without one' },
  withdrawDeletion: { ...mine, method: 'DELETE', summary: 'Withdraw my pending request' },
  checkReceipt: {
    method: 'GET',
    path: '/deletions/:receipt',
    summary: 'The status of a request, for whoever holds its receipt',
    access: 'public',
    params: z.object({ receipt: receiptCode }),
    reply: receiptSchema,
  },
});
