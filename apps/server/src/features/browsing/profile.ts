import { openState, type SupplierPage } from '@water/core';
import { eq, sql } from 'drizzle-orm';
import { packedOrNull } from '../../platform/database/packed';
import { settings } from '../settings/tables';
import { type SupplierRow, suppliers } from '../suppliers/tables';
import { trackRecords } from '../track-record/tables';
import { shownTrackRecord } from '../track-record/track-record';
import { badgesOf, ratingOf } from '../suppliers/trust';

const publicColumns = {
  id: suppliers.id,
  name: suppliers.name,
  lat: suppliers.lat,
  lon: suppliers.lon,
  serviceRadiusKm: suppliers.serviceRadiusKm,
  floorRatePaise: suppliers.floorRatePaise,
  freeFloors: suppliers.freeFloors,
  hours: suppliers.hours,
  deliveryWindows: suppliers.deliveryWindows,
  isOpen: suppliers.isOpen,
  emptiesTerms: suppliers.emptiesTerms,
  canDepositPaise: suppliers.canDepositPaise,
  addressLine: suppliers.addressLine,
  carePhone: suppliers.carePhone,
  fssaiNumber: suppliers.fssaiNumber,
  fssaiExpiresOn: suppliers.fssaiExpiresOn,
  labReport: suppliers.labReport,
  upiId: suppliers.upiId,
  upiLinkWorks: suppliers.upiLinkWorks,
  checks: suppliers.checks,
  starCounts: suppliers.starCounts,
  raters: suppliers.raters,
};

/** Select these from `suppliers`, left-joined to `trackRecords` on `ownTrackRecord`. */
export const profileColumns = {
  ...publicColumns,
  platformFeePaise: sql<number>`(select ${settings.platformFeePaise} from ${settings})`,
  record: packedOrNull({
    orders: trackRecords.orders,
    customers: trackRecords.customers,
    delivered: trackRecords.delivered,
    upheld: trackRecords.upheld,
    typicalMinutes: trackRecords.typicalMinutes,
  }),
};
export const ownTrackRecord = eq(trackRecords.supplierId, suppliers.id);

interface ProfileRow extends Pick<SupplierRow, keyof typeof publicColumns> {
  platformFeePaise: number;
  record: Parameters<typeof shownTrackRecord>[0];
}

export function profileOf(row: ProfileRow, now: Date): Omit<SupplierPage, 'products' | 'hidden'> {
  const { openNow, nextOpenAt } = openState(row, now);
  const checks = badgesOf(row.checks);
  return {
    ...row,
    ...ratingOf(row.starCounts),
    openNow,
    nextOpenAt: nextOpenAt && nextOpenAt.toISOString(),
    checks,
    checkDates: checks.map((check) => ({ check, checkedAt: row.checks[check] as string })),
    acceptsUpi: row.upiId !== null,
    trackRecord: shownTrackRecord(row.record),
  };
}
