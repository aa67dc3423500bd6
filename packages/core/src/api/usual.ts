import { z } from 'zod';
import { orderItemSchema } from './bill';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

const usualSchema = z.object({
  /** The latest order of this basket, to reorder. */
  orderId: field.id,
  supplierName: z.string(),
  items: z.array(orderItemSchema),
  /** Today's, for the address asked about. Null where it cannot be ordered now. */
  totalPaise: z.int().nullable(),
  /** By how much that is above the last time's. Coupons and a change of address are left out. */
  risePaise: z.int(),
  /** The code with which checkout would refuse it. */
  refusal: z.string().nullable(),
});

export const usualEndpoints = defineEndpoints({
  getUsual: {
    method: 'GET',
    path: '/me/usual',
    summary: 'The basket that I had delivered most often of late, priced for an address of mine',
    access: 'customer',
    query: z.object({ addressId: field.id }),
    reply: z.object({ usual: usualSchema.nullable() }),
  },
  getMonth: {
    method: 'GET',
    path: '/me/month',
    summary: 'What was delivered to me in this Indian month',
    access: 'customer',
    reply: z.object({ orders: z.int(), cans: z.int(), totalPaise: z.int() }),
  },
});
