import {
  everyDay,
  type Hours,
  type LabReport,
  type ProductKind,
  ratingPrior,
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

const sumOverStars = (term: (stars: number) => string): string =>
  [1, 2, 3, 4, 5].map(term).join(' + ');
const STARS_GIVEN = sumOverStars((stars) => `${stars} * star_counts[${stars}]`);
const RATINGS = sumOverStars((stars) => `star_counts[${stars}]`);

/** A product in stock, as an array since a search reads many. */
export type Offer = [brand: string, kind: ProductKind, sizeMl: number, pricePaise: number];

/** When each licence notice is due, in days from the licence's last day. */
export const licenceNoticeDays = [-30, -7, 1] as const;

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
    /** The average, pulled towards the prior so that a few ratings count for little. */
    ratingScore: doublePrecision().generatedAlwaysAs(
      sql.raw(
        `(${ratingPrior.count * ratingPrior.stars} + ${STARS_GIVEN})::float8 / (${ratingPrior.count} + ${RATINGS})`,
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
    /** What an admin ticked, each with the ISO time of ticking. */
    checks: jsonb().$type<Partial<Record<TrustCheck, string>>>().notNull().default({}),
    hours: json()
      .$type<Hours>()
      .notNull()
      .default(everyDay({ open: '06:00', close: '21:00' })),
    emptiesTerms: text(),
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
      sql.raw(`fssai_expires_on + (array[${licenceNoticeDays.join()}])[licence_notices_sent + 1]`),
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
