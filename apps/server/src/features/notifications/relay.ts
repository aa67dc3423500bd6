import { notificationSchema } from '@water/core';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import type { Services } from '../../platform/services';
import { selectEntries } from './entries';
import { notified } from './notify';
import { notifications } from './tables';

const readEntry = prepared((db) => selectEntries(db, eq(notifications.id, sql.placeholder('id'))));

/** Pushes each new notification to those of its user's sockets that this process holds. */
export function relayNotifications({ bus, db, sockets }: Services): void {
  bus.subscribe(notified, async ({ id, userId }) => {
    const reader = [`user:${userId}` as const];
    if (!sockets.reaches(reader)) return;
    const [entry] = await readEntry(db).execute({ id });
    if (entry)
      sockets.send(reader, { event: 'notification', data: notificationSchema.parse(entry) });
  });
}
