import { durations, goesBySms, MINUTE, SECOND } from '@water/core';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { onFrame } from '../../platform/sockets/frames';
import type { Job } from '../../platform/sweep';
import { users } from '../accounts/tables';
import { queueSms } from '../sms/outbox';
import { notifications } from './tables';

const BATCH = 50;
const VALID_MINUTES = 60;

/** An open socket proves nothing: Android answers its pings while the app sleeps. */
export const callOffSms = onFrame('notification:shown', async ({ id }, user, { db }) => {
  await db
    .update(notifications)
    .set({ smsDueAt: null })
    .where(and(eq(notifications.id, id), eq(notifications.userId, user.id)));
});

/** Sends by SMS each urgent notification that no app has shown in time. */
export const smsUntakenNotifications: Job = {
  name: 'send untaken notifications by SMS',
  every: SECOND,
  run: ({ transact }) =>
    transact(async (tx) => {
      const due = tx.db
        .select({ id: notifications.id })
        .from(notifications)
        .where(lte(notifications.smsDueAt, tx.now))
        .limit(BATCH)
        .for('update', { skipLocked: true });
      const rows = await tx.db
        .update(notifications)
        .set({ smsDueAt: null })
        .from(users)
        .where(and(inArray(notifications.id, due), eq(users.id, notifications.userId)))
        .returning({
          kind: notifications.kind,
          orderNumber: notifications.orderNumber,
          phone: users.phone,
          language: users.language,
        });
      for (const { kind, orderNumber, phone, language } of rows) {
        if (!goesBySms(kind)) continue;
        await queueSms(tx, {
          phone,
          language,
          template: kind,
          values: { order: String(orderNumber) },
          validMinutes: kind === 'order_placed' ? durations.acceptOrder / MINUTE : VALID_MINUTES,
        });
      }
      return rows.length;
    }),
};
