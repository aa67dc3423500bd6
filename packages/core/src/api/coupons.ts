import { z } from 'zod';
import { couponKinds } from '../pricing';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const offerSchema = z.object({
  code: z.string(),
  /** The name of a seasonal offer, such as "Summer saver". */
  title: z.string().nullable(),
  kind: z.enum(couponKinds),
  /** Paise for a flat coupon, a percentage otherwise. */
  value: z.int(),
  maxDiscountPaise: z.int(),
  minOrderPaise: z.int(),
  validTo: field.instant,
});
export type Offer = z.output<typeof offerSchema>;

export const couponEndpoints = defineEndpoints({
  listOffers: {
    method: 'GET',
    path: '/offers',
    summary: 'Seasonal discounts that I can still use',
    access: 'customer',
    query: field.pageQuery,
    reply: field.pageOf(offerSchema),
  },
});
