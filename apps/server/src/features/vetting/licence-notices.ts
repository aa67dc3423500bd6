import { DAY, indianDay, MINUTE, type NotificationKind } from '@water/core';
import { and, lte } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import type { Job } from '../../platform/sweep';
import { notify } from '../notifications/notify';
import { isApproved } from '../suppliers/reach';
import { licenceNoticeDays, suppliers } from '../suppliers/tables';
import { setLicenceNoticesSent } from '../suppliers/writes';

const BATCH = 50;

const notices: Record<(typeof licenceNoticeDays)[number], NotificationKind> = {
  [-30]: 'licence_expires_in_30_days',
  [-7]: 'licence_expires_in_7_days',
  [1]: 'licence_lapsed',
};

/** Sends only the latest notice that is due. The lapse itself needs no job: `isListed` sees the date. */
async function sendDueNotices(tx: Tx): Promise<number> {
  const today = indianDay(tx.now);
  const due = await tx.db
    .select({ id: suppliers.id, lastDay: suppliers.fssaiExpiresOn })
    .from(suppliers)
    .where(and(isApproved, lte(suppliers.licenceNoticeOn, today)))
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  for (const { id, lastDay } of due) {
    const daysPast = (Date.parse(today) - Date.parse(lastDay as string)) / DAY;
    const passed = licenceNoticeDays.filter((days) => days <= daysPast);
    await setLicenceNoticesSent(tx.db, id, passed.length);
    for (const latest of passed.slice(-1)) await notify(tx, { staffOf: id }, notices[latest]);
    announceAccountChange(tx, `supplier:${id}`);
  }
  return due.length;
}

export const licenceNoticeJob: Job = {
  name: 'licence notices',
  every: MINUTE,
  run: ({ transact }) => transact(sendDueNotices),
};
