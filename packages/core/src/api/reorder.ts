import { z } from 'zod';
import { orderItemSchema } from './bill';
import * as field from './fields';

export const reorderSchema = z.object({
  supplierId: field.id,
  supplierName: z.string(),
  /** The address asked for; or else the order's own, or the default if only that is in range. */
  addressId: field.id.nullable(),
  /** The saved address that the order went to, if it still exists. */
  previousAddressId: field.id.nullable(),
  /** At today's prices. `qty` is below `previousQty` where stock is short. */
  items: z.array(
    orderItemSchema.extend({
      previousQty: z.int(),
      previousUnitPricePaise: z.int(),
      inStock: z.int(),
    }),
  ),
  skipped: z.array(orderItemSchema.extend({ reason: z.enum(['inactive', 'out_of_stock']) })),
});
export type Reorder = z.output<typeof reorderSchema>;
