import { z } from 'zod';
import { limits } from '../limits';
import { type RefusalCode, refusalStatuses } from '../refusals';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderSchema } from './orders';

export const roundEndpoints = defineEndpoints({
  getRound: {
    method: 'GET',
    path: '/driver/round',
    summary: 'All my open orders, in visiting order',
    access: 'driver',
    /** `upiId` is the supplier's, for a customer with no cash. */
    reply: field.pageOf(orderSchema).extend({ upiId: z.string().nullable() }),
  },
  goNext: {
    ...orderAction,
    path: '/orders/:id/next',
    summary: 'Driver: go to this started order next. The rest are ordered from its door',
  },
  takeOrders: {
    method: 'POST',
    path: '/supplier/orders/take',
    summary: 'Accept several orders and give them a driver. One that is refused stops no other',
    access: 'staff',
    body: z.object({
      orderIds: z
        .array(field.id)
        .min(1, 'must hold an order')
        .max(limits.pageSize, `must be at most ${limits.pageSize} orders`),
      driverId: field.id.nullish(),
    }),
    reply: z.object({
      taken: z.array(field.id),
      refused: z.array(
        z.object({
          orderId: field.id,
          code: z.enum(Object.keys(refusalStatuses) as RefusalCode[]),
          message: z.string(),
          cause: z.string().optional(),
        }),
      ),
    }),
  },
});
