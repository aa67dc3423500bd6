import { after, MINUTE, SECOND } from '@water/core';
import { eq } from 'drizzle-orm';
import { eachDueRowUnlocked } from '../../platform/due-rows';
import type { Tx } from '../../platform/services';
import type { Sms } from '../../platform/sms-gateway';
import { orderSms, outgoingSms } from './tables';

/** Sends after the transaction commits, and keeps trying for as long as the message is valid. */
export async function queueSms(tx: Tx, { validMinutes, ...sms }: Sms): Promise<void> {
  // An account that has given up its number.
  if (!sms.phone) return;
  await tx.db
    .insert(outgoingSms)
    .values({ ...sms, dueAt: tx.now, expiresAt: after(tx.now, validMinutes * MINUTE) });
}

export async function dropSmsWaitingFor({ db }: Tx, phone: string): Promise<void> {
  for (const table of [outgoingSms, orderSms]) await db.delete(table).where(eq(table.phone, phone));
}

export function minutesUntil(moment: Date, now: Date): number {
  return Math.ceil((moment.getTime() - now.getTime()) / MINUTE);
}

export const sendQueuedSms = eachDueRowUnlocked({
  name: 'send queued SMS',
  every: SECOND,
  table: outgoingSms,
  id: outgoingSms.id,
  dueAt: outgoingSms.dueAt,
  atOnce: 10,
  async work({ db, clock, sms }, { id, phone, template, language, values, expiresAt }) {
    const validMinutes = minutesUntil(expiresAt, clock.now());
    if (validMinutes > 0) await sms.send({ phone, template, language, values, validMinutes });
    await db.delete(outgoingSms).where(eq(outgoingSms.id, id));
  },
});
