import {
  everyDay,
  type Hours,
  labLimits,
  type LabReport,
  type ProductKind,
  ratingPrior,
  type Span,
  supplierStatuses,
  type TrustCheck,
  type VettedChanges,
} from '@water/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { isOneOf, moment, primaryId, sequence } from '../../platform/database/columns';
import { mentionsIndex } from '../../platform/database/free-text';
import { box, cube, multirange, onSphere, orDearest, tsvector } from './columns';

/** A degree is 111.2 km, so dividing by less leaves the box a margin around the circle. */
const LAT_SPAN = 'service_radius_km / 110';
const LON_SPAN = `${LAT_SPAN} / greatest(cosd(lat), 0.001)`;

/** From its parts, since a generated column may not cast text to a date. */
const TESTED_ON = `make_date(${[1, 2, 3]
  .map((part) => `split_part(lab_report ->> 'testedOn', '-', ${part})::int`)
  .join(', ')})`;
const LAB_LAST_DAY = `(${TESTED_ON} + interval '${labLimits.months} months')::date`;

/** A product in stock, as an array since a search reads many. */
export type Offer = [brand: string, kind: ProductKind, sizeMl: number, pricePaise: number];

/** When each notice is due, in days from the last day of a licence or a lab badge. */
export const noticeDays = [-30, -7, 1] as const;

/** As ISO text, which sorts as time does. Null without the badge. */
export const licenceCheckedAt = sql<string>`(checks ->> 'licence')`;

/** What a search reads of every candidate comes first, where PostgreSQL reaches it soonest. */
export const suppliers = pgTable(
  'suppliers',
  {
    id: primaryId(),
    sequence: sequence(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    serviceRadiusKm: doublePrecision().notNull(),
    floorRatePaise: integer().notNull().default(0),
    freeFloors: integer().notNull().default(0),
    isOpen: boolean().notNull().default(true),
    status: text({ enum: supplierStatuses }).notNull().default('draft'),
    cityCode: text().notNull(),
    /** The last day on which the licence holds, in India. */
    fssaiExpiresOn: date(),

    position: cube().generatedAlwaysAs(onSphere(sql`lat`, sql`lon`)),
    /** A box around the delivery circle. It only narrows the candidates; `reach.ts` decides. */
    area: box().generatedAlwaysAs(
      sql.raw(
        `box(point(lon - ${LON_SPAN}, lat - ${LAT_SPAN}), point(lon + ${LON_SPAN}, lat + ${LAT_SPAN}))`,
      ),
    ),
    /** The average over customers, pulled towards the prior so that a few count for little. */
    ratingScore: doublePrecision().generatedAlwaysAs(
      sql.raw(
        `(${ratingPrior.count * ratingPrior.stars} + rater_stars)::float8 / (${ratingPrior.count} + raters)`,
      ),
    ),

    // Written by `refreshListings` alone, from the name, the hours and the products in stock.
    canPricePaise: integer(),
    bottlePricePaise: integer(),
    openMinutes: multirange().notNull().default('{}'),
    searchTerms: tsvector().notNull().default(''),
    openRanges: json().$type<[number, number][]>().notNull().default([]),
    brands: json().$type<string[]>().notNull().default([]),
    /** Each brand's cheapest can and cheapest bottle, cheapest first; and the first of each kind. */
    offers: json().$type<Offer[]>().notNull().default([]),
    cheapestOffers: json().$type<Offer[]>().notNull().default([]),
    /** The `LISTING_VERSION` that these were derived by. */
    listingVersion: integer().notNull().default(0),

    name: text().notNull(),
    /** A copy of the track record's, which spares a search a look-up for each card. */
    typicalMinutes: integer(),
    /** How many ratings gave 1 to 5 stars. Count and average follow from it. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    /** How many customers gave those, and the sum of each one's latest stars. */
    raters: integer().notNull().default(0),
    raterStars: integer().notNull().default(0),
    /** What an admin ticked, each with the ISO time of ticking. */
    checks: jsonb().$type<Partial<Record<TrustCheck, string>>>().notNull().default({}),
    hours: json()
      .$type<Hours>()
      .notNull()
      .default(everyDay({ open: '06:00', close: '21:00' })),
    deliveryWindows: jsonb().$type<Span[]>().notNull().default([]),
    emptiesTerms: text(),
    canDepositPaise: integer().notNull().default(0),
    addressLine: text(),
    carePhone: text(),
    fssaiNumber: text(),
    labReport: jsonb().$type<LabReport>(),
    upiId: text(),
    /** An admin has seen UPI apps take a payment link to this id. */
    upiLinkWorks: boolean().notNull().default(false),

    /** Empty, not null, when only a photo waits. */
    requestedChanges: jsonb().$type<VettedChanges>(),
    waitingSince: moment(),
    /** Rises with every edit to what an admin checks. */
    revision: integer().notNull().default(0),
    licenceNoticesSent: integer().notNull().default(0),
    licenceNoticeOn: date().generatedAlwaysAs(
      sql.raw(`fssai_expires_on + (array[${noticeDays.join()}])[licence_notices_sent + 1]`),
    ),
    labNoticesSent: integer().notNull().default(0),
    labNoticeOn: date().generatedAlwaysAs(
      sql.raw(
        `case when checks -> 'lab_report' is not null then ${LAB_LAST_DAY} + (array[${noticeDays.join()}])[lab_notices_sent + 1] end`,
      ),
    ),
    createdAt: moment().notNull(),
  },
  (table) => {
    const approved = isOneOf(table.status, ['approved']);
    return [
      index('suppliers_nearest_index').using('gist', table.position, table.area).where(approved),
      index('suppliers_best_index').using('gist', table.ratingScore, table.area).where(approved),
      ...(['can', 'bottle'] as const).map((kind) =>
        index(`suppliers_${kind}_price_index`)
          .using('gist', orDearest(table[`${kind}PricePaise`]), table.area)
          .where(approved),
      ),
      index('suppliers_terms_index').using('gin', table.searchTerms).with({ fastupdate: false }),
      mentionsIndex('empties_terms', table.emptiesTerms),
      index().on(table.licenceNoticeOn).where(approved),
      index()
        .on(table.labNoticeOn)
        .where(sql`${table.labNoticeOn} is not null`),
      index('suppliers_licence_check_index').on(licenceCheckedAt, table.sequence).where(approved),
      index().on(table.sequence),
      index().on(table.status, table.sequence),
      index()
        .on(table.waitingSince, table.sequence)
        .where(sql`${table.waitingSince} is not null`),
      index().on(table.fssaiNumber),
      index('suppliers_name_index').using('gin', table.name.op('gin_trgm_ops')),
    ];
  },
);
export type SupplierRow = typeof suppliers.$inferSelect;
