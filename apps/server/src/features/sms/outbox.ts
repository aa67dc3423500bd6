import { after, HOUR, MINUTE, SECOND } from '@water/core';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Services, Tx } from '../../platform/services';
import type { Sms } from '../../platform/sms-gateway';
import type { Job } from '../../platform/sweep';
import { outgoingSms } from './tables';

const BATCH = 10;

/** Sends after the transaction commits, and keeps trying for as long as the message is valid. */
export async function queueSms(tx: Tx, { validMinutes, ...sms }: Sms): Promise<void> {
  await tx.db
    .insert(outgoingSms)
    .values({ ...sms, dueAt: tx.now, expiresAt: after(tx.now, validMinutes * MINUTE) });
}

async function sendOne(
  { db, clock, sms, log }: Services,
  row: typeof outgoingSms.$inferSelect,
): Promise<void> {
  const { id, phone, template, language, values, expiresAt } = row;
  const validMinutes = Math.ceil((expiresAt.getTime() - clock.now().getTime()) / MINUTE);
  try {
    if (validMinutes > 0) await sms.send({ phone, template, language, values, validMinutes });
    await db.delete(outgoingSms).where(eq(outgoingSms.id, id));
  } catch (err) {
    log.warn({ err, smsId: id }, 'an SMS was not sent and will be tried again');
  }
}

export const sendQueuedSms: Job = {
  name: 'send queued SMS',
  every: SECOND,
  async run(services) {
    const { db, clock } = services;
    const now = clock.now();
    const due = db
      .select({ id: outgoingSms.id })
      .from(outgoingSms)
      .where(lte(outgoingSms.dueAt, now))
      .limit(BATCH)
      .for('update', { skipLocked: true });
    // The next try is booked first, so no row is locked while the gateway is slow, and a crash loses nothing.
    const pause = sql`least(${MINUTE} * 2 ^ ${outgoingSms.attempts}, ${HOUR}) * interval '1 millisecond'`;
    const rows = await db
      .update(outgoingSms)
      .set({
        attempts: sql`${outgoingSms.attempts} + 1`,
        dueAt: sql`least(${now.toISOString()}::timestamptz + ${pause}, ${outgoingSms.expiresAt})`,
      })
      .where(inArray(outgoingSms.id, due))
      .returning();
    await Promise.all(rows.map((row) => sendOne(services, row)));
    return rows.length;
  },
};
