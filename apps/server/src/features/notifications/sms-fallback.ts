import { durations, goesBySms, MINUTE, SECOND } from '@water/core';
import { and, eq } from 'drizzle-orm';
import { eachDueRow } from '../../platform/due-rows';
import { onFrame } from '../../platform/sockets/frames';
import { users } from '../accounts/tables';
import { queueOrderSms } from '../sms/order-sms';
import { notifications } from './tables';

const VALID_MINUTES = 60;

/** An open socket proves nothing: Android answers its pings while the app sleeps. */
export const callOffSms = onFrame('notification:shown', async ({ id }, user, { db }) => {
  await db
    .update(notifications)
    .set({ smsDueAt: null })
    .where(and(eq(notifications.id, id), eq(notifications.userId, user.id)));
});

/** Sends by SMS each urgent notification that no app has shown in time. */
export const smsUntakenNotifications = eachDueRow({
  name: 'send untaken notifications by SMS',
  every: SECOND,
  table: notifications,
  id: notifications.id,
  dueAt: notifications.smsDueAt,
  async work(tx, { id, kind, orderNumber }) {
    const [recipient] = await tx.db
      .update(notifications)
      .set({ smsDueAt: null })
      .from(users)
      .where(and(eq(notifications.id, id), eq(users.id, notifications.userId)))
      .returning({ phone: users.phone, language: users.language });
    if (!recipient || !goesBySms(kind)) return;
    await queueOrderSms(tx, {
      ...recipient,
      template: kind,
      values: { order: String(orderNumber) },
      validMinutes: kind === 'order_placed' ? durations.acceptOrder / MINUTE : VALID_MINUTES,
    });
  },
});
