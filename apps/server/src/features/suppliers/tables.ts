import {
  everyDay,
  type Hours,
  type LabReport,
  supplierStatuses,
  type TrustCheck,
  type VettedChanges,
} from '@water/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { moment, primaryId, sequence } from '../../platform/database/columns';

export const suppliers = pgTable(
  'suppliers',
  {
    id: primaryId(),
    sequence: sequence(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    serviceRadiusKm: doublePrecision().notNull(),
    cityCode: text().notNull(),
    status: text({ enum: supplierStatuses }).notNull().default('draft'),

    floorRatePaise: integer().notNull().default(0),
    freeFloors: integer().notNull().default(0),
    hours: jsonb()
      .$type<Hours>()
      .notNull()
      .default(everyDay({ open: '06:00', close: '21:00' })),
    isOpen: boolean().notNull().default(true),
    emptiesTerms: text(),
    addressLine: text(),
    carePhone: text(),

    fssaiNumber: text(),
    /** The last day on which the licence holds, in India. */
    fssaiExpiresOn: date(),
    labReport: jsonb().$type<LabReport>(),
    upiId: text(),
    /** What an admin ticked, each with the ISO time of ticking. */
    checks: jsonb().$type<Partial<Record<TrustCheck, string>>>().notNull().default({}),
    requestedChanges: jsonb().$type<VettedChanges>(),
    waitingSince: moment(),

    /** How many ratings gave 1 to 5 stars. Count and average follow from it. */
    starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.sequence), index().on(table.fssaiNumber)],
);
