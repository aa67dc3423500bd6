import { z } from 'zod';
import { type ChargeField, chargeFields, productKinds } from '../pricing';
import * as field from './fields';
import { depositFields } from './cans';

export const orderItemSchema = z.object({
  productId: field.id,
  brand: z.string(),
  kind: z.enum(productKinds),
  sizeMl: z.int(),
  qty: z.int(),
  unitPricePaise: z.int(),
});
export type OrderItem = z.output<typeof orderItemSchema>;

type Amounts = Record<ChargeField, z.ZodInt>;

/** The price with all that went into it, so that its arithmetic can be shown. */
export const billSchema = z.object({
  items: z.array(orderItemSchema),
  ...(Object.fromEntries(chargeFields.map((name) => [name, z.int()])) as Amounts),
  totalPaise: z.int(),
  chargedFloors: z.int(),
  floorRatePaise: z.int(),
  couponCode: z.string().nullable(),
});
export type Bill = z.output<typeof billSchema>;

export const quoteSchema = billSchema.extend({
  ...depositFields,
  acceptsUpi: z.boolean(),
  emptiesTerms: z.string().nullable(),
});
export type Quote = z.output<typeof quoteSchema>;
