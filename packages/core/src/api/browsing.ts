import { z } from 'zod';
import { limits } from '../limits';
import { productKinds } from '../pricing';
import { productSchema } from './catalogue';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

/** What an admin can tick as checked. Each becomes a badge. */
export const trustChecks = ['licence', 'lab_report', 'address', 'upi'] as const;
export type TrustCheck = (typeof trustChecks)[number];

export const supplierSorts = ['distance', 'rating', 'price'] as const;
export type SupplierSort = (typeof supplierSorts)[number];

/** Sorting by rating counts this many imaginary ratings of this many stars, to discount small samples. */
export const ratingPrior = { count: 5, stars: 3.5 } as const;
/** Completion rate and typical time come from this many days, and appear from so many orders and customers on. */
export const trackRecordRules = {
  days: 90,
  minOrders: 10,
  minCustomers: 5,
  /** How many of one customer's undelivered orders count. */
  failuresEach: 2,
} as const;

export const labReportSchema = z.object({
  lab: field.name,
  /** The brand whose water was tested. Reports given before version 0.2 name none. */
  brand: field.name.optional(),
  testedOn: field.calendarDay,
  tds: field.wholeNumber(0, 5000),
  ph: z.number().min(0).max(14),
});
export type LabReport = z.output<typeof labReportSchema>;

const listing = z.object({
  id: field.id,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** 0 while there are no ratings. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  openNow: z.boolean(),
  nextOpenAt: field.instant.nullable(),
  floorRatePaise: z.int(),
  freeFloors: z.int(),
  checks: z.array(z.enum(trustChecks)),
});

export const supplierCardSchema = listing.extend({
  distanceKm: z.number(),
  etaMinutes: z.int(),
  /** Of the brands that the text matched, or else of all: the cheapest product, of the kind asked for. */
  startingPricePaise: z.int().nullable(),
  /** What checkout charges for one of those brands' cheapest cans, at the floor asked for. */
  canTotalPaise: z.int().nullable(),
  /** The product that the card prices, and what checkout charges for one at the floor asked for. */
  product: productSchema
    .pick({ brand: true, kind: true, sizeMl: true, unitPricePaise: true })
    .extend({ totalPaise: z.int() })
    .nullable()
    .default(null),
  brands: z.array(z.string()),
});
export type SupplierCard = z.output<typeof supplierCardSchema>;

export const supplierPageSchema = listing.extend({
  products: z.array(productSchema),
  /** The caller has left it out of their searches. */
  hidden: z.boolean(),
  hours: field.hours,
  /** When it delivers what is booked ahead. */
  deliveryWindows: z.array(z.object({ open: z.string(), close: z.string() })),
  isOpen: z.boolean(),
  serviceRadiusKm: z.number(),
  platformFeePaise: z.int(),
  emptiesTerms: z.string().nullable(),
  /** Refundable, for each 20-litre can. 0 for none. */
  canDepositPaise: z.int(),
  addressLine: z.string().nullable(),
  carePhone: z.string().nullable(),
  fssaiNumber: z.string().nullable(),
  fssaiExpiresOn: z.string().nullable(),
  labReport: labReportSchema.nullable(),
  checkDates: z.array(z.object({ check: z.enum(trustChecks), checkedAt: field.instant })),
  acceptsUpi: z.boolean(),
  /** An admin has seen UPI apps take a payment link to its id. Most refuse one to a small shop. */
  upiLinkWorks: z.boolean(),
  /** How many ratings gave 1 to 5 stars, in that order. */
  starCounts: z.array(z.int()),
  /** How many different customers those ratings come from. */
  raters: z.int(),
  trackRecord: z
    .object({
      orders: z.int(),
      completionRate: z.number(),
      /** The share of delivered orders with a problem that an admin upheld. */
      problemRate: z.number(),
      typicalMinutes: z.int().nullable(),
    })
    .nullable(),
});
export type SupplierPage = z.output<typeof supplierPageSchema>;

export const browsingEndpoints = defineEndpoints({
  searchSuppliers: {
    method: 'GET',
    path: '/suppliers',
    summary: 'Suppliers that deliver to a point',
    access: 'signed_in',
    query: field.pageQuery.extend({
      lat: field.queryNumber(field.lat),
      lon: field.queryNumber(field.lon),
      pincode: field.pincode.optional(),
      q: field.textUpTo(limits.line).optional(),
      kind: z.enum(productKinds).optional(),
      openNow: field.queryFlag.optional(),
      sort: z.enum(supplierSorts).default('distance'),
      floor: field.queryNumber(field.floor).default(0),
      hasLift: field.queryFlag.default(false),
    }),
    reply: field.pageOf(supplierCardSchema).extend({
      served: z.boolean(),
      /** The point is so near the border that its PIN code decides which side it is on. */
      nearBorder: z.boolean(),
      platformFeePaise: z.int(),
    }),
  },
  getSupplier: {
    method: 'GET',
    path: '/suppliers/:id',
    summary: "A supplier's page",
    access: 'signed_in',
    params: field.idParam,
    reply: supplierPageSchema,
  },
});
