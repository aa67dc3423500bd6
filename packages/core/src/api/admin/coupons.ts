import { z } from 'zod';
import { limits } from '../../limits';
import { couponKinds } from '../../pricing';
import { offerSchema } from '../coupons';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { couponCode } from '../orders';

const couponTerms = z.object({
  title: field.optionalText(limits.name),
  kind: z.enum(couponKinds),
  value: field.paise.min(1),
  maxDiscountPaise: field.paise,
  minOrderPaise: field.paise,
  validFrom: field.instantInput,
  validTo: field.instantInput,
  perUserLimit: field.wholeNumber(1, 1_000_000),
  /** Uses by everyone together. Null for no limit. */
  totalLimit: field.wholeNumber(1, 1_000_000).nullish(),
  active: z.boolean(),
  /** A seasonal discount: offered at checkout while valid. */
  isPublic: z.boolean(),
});

export const couponSchema = offerSchema.extend({
  validFrom: field.instant,
  perUserLimit: z.int(),
  totalLimit: z.int().nullable(),
  active: z.boolean(),
  isPublic: z.boolean(),
  /** Orders that are open or delivered with it. */
  uses: z.int(),
  /** The discounts on its delivered orders. */
  costPaise: z.int(),
});
export type Coupon = z.output<typeof couponSchema>;

const oneCoupon = {
  path: '/admin/coupons/:code',
  access: 'admin',
  params: z.object({ code: couponCode }),
  reply: couponSchema,
} as const;

export const couponAdminEndpoints = defineEndpoints({
  listCoupons: {
    method: 'GET',
    path: '/admin/coupons',
    summary: 'Coupons, by code',
    access: 'admin',
    query: field.pageQuery.extend({ q: couponCode.optional(), active: field.queryFlag.optional() }),
    reply: field.pageOf(couponSchema),
  },
  createCoupon: {
    method: 'POST',
    path: '/admin/coupons',
    summary: 'Create a coupon or seasonal discount',
    access: 'admin',
    body: couponTerms.extend({
      code: couponCode.regex(/^[A-Z0-9_-]+$/, 'must be letters and digits, with - or _ if wanted'),
      minOrderPaise: field.paise.default(0),
      active: z.boolean().default(true),
      isPublic: z.boolean().default(false),
    }),
    reply: couponSchema,
  },
  getCoupon: { ...oneCoupon, method: 'GET', summary: 'One coupon' },
  updateCoupon: {
    ...oneCoupon,
    method: 'PATCH',
    summary: 'Edit or deactivate a coupon; existing orders keep their discount',
    body: couponTerms.partial().extend({ was: field.was }),
  },
});
