import { createHash } from 'node:crypto';
import { deletionStatuses, roles } from '@water/core';
import { z } from 'zod';

/** What a restore must not undo. Facts are read back from old files, so a shape is only ever added to. */
export const factSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('deletion'),
    status: z.enum(deletionStatuses),
    id: z.guid(),
    receipt: z.string(),
    role: z.enum(roles),
    requestedAt: z.iso.datetime(),
  }),
  z.object({
    kind: z.literal('standing'),
    role: z.enum(roles),
    supplierId: z.guid().nullable(),
    isOwner: z.boolean(),
  }),
  z.object({ kind: z.literal('number'), change: z.enum(['moved', 'given_up']) }),
  z.object({ kind: z.literal('restore'), invoiceSeries: z.int() }),
]);
export type Fact = z.output<typeof factSchema>;

/** Names a user in the journal, which outlives them, so that not even their id is left behind. */
export function digestOf(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}
