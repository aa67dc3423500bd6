import {
  daysBetween,
  indianDay,
  type LabReport,
  labReportLastDay,
  MINUTE,
  type NotificationKind,
} from '@water/core';
import { dueOnDay, eachDueRow } from '../../platform/due-rows';
import type { Tx } from '../../platform/services';
import { notify } from '../notifications/notify';
import { isApproved } from '../suppliers/reach';
import { noticeDays, type SupplierRow, suppliers } from '../suppliers/tables';
import { checksAfter } from './evidence';
import { saveSupplier } from './supplier-row';

/** One for each of `noticeDays`. */
type Notices = [NotificationKind, NotificationKind, NotificationKind];

/** Sends only the latest notice that is due, and returns how many have passed. */
async function sendNotice(tx: Tx, id: string, lastDay: string, notices: Notices): Promise<number> {
  const daysPast = daysBetween(lastDay, indianDay(tx.now));
  const passed = noticeDays.filter((days) => days <= daysPast).length;
  const latest = notices[passed - 1];
  if (latest) await notify(tx, { staffOf: id }, latest);
  return passed;
}

/** The lapse itself needs no job: `isListed` sees the date. */
async function warnOfLicence(tx: Tx, supplier: SupplierRow): Promise<void> {
  const licenceNoticesSent = await sendNotice(tx, supplier.id, supplier.fssaiExpiresOn as string, [
    'licence_expires_in_30_days',
    'licence_expires_in_7_days',
    'licence_lapsed',
  ]);
  await saveSupplier(tx, supplier, { licenceNoticesSent });
}

/** The last notice takes the badge, which spares every search a look at the report's date. */
async function warnOfLabBadge(tx: Tx, supplier: SupplierRow): Promise<void> {
  const { id, labReport, checks } = supplier;
  const labNoticesSent = await sendNotice(tx, id, labReportLastDay(labReport as LabReport), [
    'lab_badge_ends_in_30_days',
    'lab_badge_ends_in_7_days',
    'lab_badge_lapsed',
  ]);
  const hasLapsed = labNoticesSent === noticeDays.length;
  await saveSupplier(tx, supplier, {
    labNoticesSent,
    ...(hasLapsed && { checks: checksAfter(checks, { labReport }) }),
  });
}

const eachMinute = { every: MINUTE, table: suppliers, id: suppliers.id };

export const lapseJobs = [
  eachDueRow({
    ...eachMinute,
    name: 'send licence notices',
    ...dueOnDay(suppliers.licenceNoticeOn, isApproved),
    work: warnOfLicence,
  }),
  eachDueRow({
    ...eachMinute,
    name: 'lapse lab badges',
    ...dueOnDay(suppliers.labNoticeOn),
    work: warnOfLabBadge,
  }),
];
