import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { joinRequestSchema } from '../join-requests';
import { supplierFileSchema } from './vetting';

/** A licence checked longer ago than this comes up for a new check. */
export const LICENCE_CHECK_MONTHS = 12;

export const patternRules = {
  days: 90,
  atShopMetres: 50,
  tokenPricePaise: 5_00,
  /** A sign needs at least this many orders, and this share of all that were rated or had a coupon. */
  signs: {
    fromTwoCustomers: { orders: 10, share: 0.6 },
    atShop: { orders: 5, share: 0.3 },
    atTokenPrice: { orders: 5, share: 0.3 },
  },
} as const;

const findingSchema = z.object({
  /** The delivered orders that were counted: those with a rating, or those with a coupon. */
  basis: z.enum(['ratings', 'coupons']),
  orders: z.int(),
  customers: z.int(),
  fromTwoCustomers: z.int(),
  atShop: z.int(),
  atTokenPrice: z.int(),
  /** The counts that stand out. */
  signs: z.array(z.enum(['fromTwoCustomers', 'atShop', 'atTokenPrice'])),
});
export type Finding = z.output<typeof findingSchema>;

const applicantSchema = joinRequestSchema.extend({ name: z.string(), phone: z.string() });

const queue = { method: 'GET', access: 'admin', query: field.pageQuery } as const;

export const trustEndpoints = defineEndpoints({
  listLicenceChecks: {
    ...queue,
    path: '/admin/licence-checks',
    summary: 'Approved suppliers whose licence was checked over a year ago, longest first',
    reply: field.pageOf(
      supplierFileSchema
        .pick({ id: true, name: true, fssaiNumber: true, fssaiExpiresOn: true, revision: true })
        .extend({ checkedAt: field.instant }),
    ),
  },
  confirmLicence: {
    method: 'POST',
    path: '/admin/suppliers/:id/licence-check',
    summary: "Say that an approved supplier's licence holds today",
    access: 'admin',
    params: field.idParam,
    body: z.object({ revision: field.wholeNumber(0, 1_000_000).optional() }),
    reply: supplierFileSchema,
  },
  listPatterns: {
    ...queue,
    path: '/admin/patterns',
    summary:
      'Suppliers whose ratings or coupon use lean on few customers, their own pin or token prices',
    reply: field.pageOf(
      supplierFileSchema
        .pick({ id: true, name: true, ratingAvg: true, ratingCount: true })
        .extend({ findings: z.array(findingSchema), noticedAt: field.instant }),
    ),
  },
  listJoinRequests: {
    ...queue,
    path: '/admin/join-requests',
    summary: 'Requests to sell here that wait, oldest first. `POST /admin/suppliers` grants one',
    reply: field.pageOf(applicantSchema),
  },
  declineJoinRequest: {
    method: 'POST',
    path: '/admin/join-requests/:id/decline',
    summary: 'Decline a request to sell here',
    access: 'admin',
    params: field.idParam,
    body: z.object({ reason: field.reason }),
    reply: joinRequestSchema,
  },
});
