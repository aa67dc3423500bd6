import { z } from 'zod';
import { refundStatuses } from '../../refund-states';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { orderAction } from '../orders';

const adminAction = { ...orderAction, access: 'admin' } as const;

export const settlementEndpoints = defineEndpoints({
  settleClaim: {
    ...adminAction,
    path: '/admin/orders/:id/claim',
    summary: 'Uphold or dismiss an unconfirmed payment claim on a closed order',
    body: z.object({ upheld: z.boolean(), reason: field.reason }),
  },
  settleRefund: {
    ...adminAction,
    path: '/admin/orders/:id/refund',
    summary: 'Decide a refund under review, or record how an open one ended',
    body: z.object({
      status: z.enum(['declined', 'due', 'sent', 'received']),
      /** The status that the admin saw. If it has changed since, nothing is done. */
      from: z.enum(refundStatuses).nullish(),
      reason: field.reason,
    }),
  },
  listDriverLocks: {
    method: 'GET',
    path: '/admin/driver-locks',
    summary: 'Drivers whose entries locked an order, most locks first',
    access: 'admin',
    query: field.pageQuery,
    reply: field.pageOf(
      z.object({
        id: field.id,
        driverName: z.string(),
        supplierName: z.string().nullable(),
        locks: z.int(),
        lastLockAt: field.instant,
      }),
    ),
  },
});
