import { z } from 'zod';
import { roles } from '../accounts';
import { defineEndpoints } from '../endpoint';
import { deletionPreviewSchema, deletionSchema, deletionStatuses, typedReceipt } from '../erasure';
import * as field from '../fields';

/** `schedule` found nothing open, `deadline` closed what was, and `replay` followed a restore. */
export const erasureTriggers = ['schedule', 'deadline', 'admin', 'replay'] as const;
export type ErasureTrigger = (typeof erasureTriggers)[number];

export const queuedDeletionSchema = deletionSchema.extend({
  role: z.enum(roles),
  /** Name and phone are known only while the request is pending. */
  name: z.string().nullable(),
  phone: z.string().nullable(),
  openOrders: z.int(),
  openRefunds: z.int(),
  openClaims: z.int(),
  openDeposits: z.int(),
  openProblems: z.int(),
  nearDeadline: z.boolean(),
  /** Erasure has been tried and has failed. It is tried again every few minutes. */
  failing: z.boolean(),
  trigger: z.enum(erasureTriggers).nullable(),
});
export type QueuedDeletion = z.output<typeof queuedDeletionSchema>;

/** `counts` is what would go while the request is pending, and what went once it is completed. */
export const deletionRecordSchema = queuedDeletionSchema.extend(deletionPreviewSchema.shape);
export type DeletionRecord = z.output<typeof deletionRecordSchema>;

const oneRecord = { access: 'admin', params: field.idParam, reply: deletionRecordSchema } as const;

export const erasureAdminEndpoints = defineEndpoints({
  listDeletions: {
    method: 'GET',
    path: '/admin/deletions',
    summary: 'Deletion requests: pending ones by deadline, then the rest, newest first',
    access: 'admin',
    query: field.pageQuery.extend({
      status: z.enum(deletionStatuses).optional(),
      receipt: typedReceipt.regex(/^[\dA-Z-]{0,19}$/, 'must be the start of a receipt').optional(),
    }),
    reply: field.pageOf(queuedDeletionSchema),
  },
  getDeletionRecord: {
    ...oneRecord,
    method: 'GET',
    path: '/admin/deletions/:id',
    summary: 'A request with its preview, or its completion record',
  },
  eraseNow: {
    ...oneRecord,
    method: 'POST',
    path: '/admin/deletions/:id/erase',
    summary: 'Erase now, closing whatever is open; safe to repeat',
  },
});
