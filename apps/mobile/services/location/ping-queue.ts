import { durations, PING_SHELF_LIFE, pingInput, type PingInput } from '@water/core';
import { isRetryable } from '@/utils/failures';
import { sendOverSocket } from '@/services/network/socket';
import { inTurn, userQueue } from '@/services/outbox/user-queue';
import type { Fix } from './source';

/** As many as can still be fresh. */
const MOST_QUEUED_PINGS = PING_SHELF_LIFE / durations.ping;

const pings = userQueue('pings', pingInput);

const isFresh = ({ at }: PingInput): boolean =>
  Math.abs(Date.now() - Date.parse(at)) <= PING_SHELF_LIFE;

export const openPingQueue = pings.open;

export const sendQueuedPings = inTurn(pings.items, async (ping) => {
  try {
    if (isFresh(ping))
      await sendOverSocket('driver:ping', { ...ping, sentAt: new Date().toISOString() });
  } catch (error) {
    if (isRetryable(error)) return 'wait';
  }
  await pings.change((all) => all.filter((it) => it !== ping));
  return 'next';
});

/** One ping serves all the orders. It names the last stop, which stays open longest. */
export function queuePing(orderIds: string[], fix: Fix): Promise<void> {
  // Not the fix's own time, which may be the satellites': `sentAt` must come from the same clock.
  const at = new Date().toISOString();
  const added = orderIds.slice(-1).map((orderId) => ({ orderId, ...fix, at }));
  return pings.change((all) => [...all.filter(isFresh), ...added].slice(-MOST_QUEUED_PINGS));
}

export function keepPingsOnlyFor(orderIds: string[]): Promise<void> {
  return pings.change((all) => all.filter(({ orderId }) => orderIds.includes(orderId)));
}
