import { sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { prepared } from '../../platform/database/prepared';
import type { Services } from '../../platform/services';
import { notified } from './notify';
import { notifications } from './tables';

const callOffSms = prepared((db) =>
  db
    .update(notifications)
    .set({ smsDueAt: null })
    .where(sql`${notifications.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

/**
 * A phone that has lost its signal leaves a socket that looks open for most of a minute, so the
 * SMS is called off only once the socket answers a ping.
 */
function smsCanceller({ db, log }: Services): (socket: WebSocket, id: string) => void {
  const awaitingPong = new WeakMap<WebSocket, string[]>();
  return (socket, id) => {
    const waiting = awaitingPong.get(socket);
    if (waiting) return void waiting.push(id);
    const ids = [id];
    awaitingPong.set(socket, ids);
    socket.once('pong', () => {
      awaitingPong.delete(socket);
      callOffSms(db)
        .execute({ ids })
        .catch((err: unknown) => log.warn({ err }, 'an SMS could not be called off'));
    });
    socket.ping();
  };
}

/** Pushes each new notification to those of its user's sockets that this process holds. */
export function relayNotifications(services: Services): void {
  const { bus, sockets } = services;
  const cancelSmsIfAlive = smsCanceller(services);
  bus.subscribe(notified, ({ userId, pushed, awaitsSms, ...notification }) => {
    const audience = `user:${userId}` as const;
    if (awaitsSms) {
      for (const socket of sockets.of(audience)) cancelSmsIfAlive(socket, notification.id);
    }
    if (pushed) {
      sockets.send([audience], { event: 'notification', data: { ...notification, readAt: null } });
    }
  });
}
