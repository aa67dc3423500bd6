import { DAY, indianDay, MINUTE, type NotificationKind } from '@water/core';
import { dueOnDay, eachDueRow } from '../../platform/due-rows';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { notify } from '../notifications/notify';
import { isApproved } from '../suppliers/reach';
import { licenceNoticeDays, suppliers } from '../suppliers/tables';
import { setLicenceNoticesSent } from '../suppliers/writes';

const notices: Record<(typeof licenceNoticeDays)[number], NotificationKind> = {
  [-30]: 'licence_expires_in_30_days',
  [-7]: 'licence_expires_in_7_days',
  [1]: 'licence_lapsed',
};

/** Sends only the latest notice that is due. The lapse itself needs no job: `isListed` sees the date. */
async function sendNotice(tx: Tx, supplier: typeof suppliers.$inferSelect): Promise<void> {
  const { id, fssaiExpiresOn } = supplier;
  const daysPast = (Date.parse(indianDay(tx.now)) - Date.parse(fssaiExpiresOn as string)) / DAY;
  const passed = licenceNoticeDays.filter((days) => days <= daysPast);
  await setLicenceNoticesSent(tx.db, id, passed.length);
  for (const latest of passed.slice(-1)) await notify(tx, { staffOf: id }, notices[latest]);
  announceAccountChange(tx, `supplier:${id}`);
}

export const licenceNoticeJob = eachDueRow({
  name: 'send licence notices',
  every: MINUTE,
  table: suppliers,
  id: suppliers.id,
  ...dueOnDay(suppliers.licenceNoticeOn, isApproved),
  work: sendNotice,
});
