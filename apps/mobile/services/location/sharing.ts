import { durations, SECOND, type Point } from '@water/core';
import { observable } from '@/utils/observable';
import { onSignOut } from '@/services/account/sign-out';
import { gps } from './gps';
import { keepPingsOnlyFor, queuePing, sendQueuedPings } from './ping-queue';
import { hasLocationPermission, surePosition } from './position';
import type { Fix, PositionSource, Trouble, Watcher } from './source';

export const sharing = observable<'off' | 'starting' | 'on' | 'simulated' | Trouble>('off');

/** iOS reports about once a second. The slack keeps a fix that Android brings a little early. */
const LEAST_GAP = durations.ping - SECOND;

let orderIds: string[] = [];
let running: PositionSource | undefined;
let lastFix: Fix | undefined;
let switching = Promise.resolve();

function watcherOf(source: PositionSource): Watcher {
  let lastAt = -Infinity;
  const isCurrent = (): boolean => running === source && orderIds.length > 0;
  return {
    async onFix(fix: Fix): Promise<void> {
      if (!isCurrent()) return;
      lastFix = fix;
      sharing.set(source === gps ? 'on' : 'simulated');
      // The distance either way, so that a clock set back silences nothing.
      if (Math.abs(Date.now() - lastAt) < LEAST_GAP) return;
      lastAt = Date.now();
      await Promise.allSettled([queuePing(orderIds, fix)]);
      await sendQueuedPings();
    },
    onTrouble(trouble: Trouble): void {
      if (isCurrent()) sharing.set(trouble);
    },
  };
}

/** Shares from `source` if any order is out, and else stops. One switch runs at a time. */
export function restartSharing(source: PositionSource = gps): Promise<void> {
  return (switching = switching.then(async () => {
    // If it will not stop, its next fix finds no watcher and tries again.
    await running?.stop().catch(() => undefined);
    running = orderIds.length > 0 ? source : undefined;
    sharing.set(running ? 'starting' : 'off');
    const trouble = await running?.start(watcherOf(source)).catch((): Trouble => 'failed');
    if (trouble) sharing.set(trouble);
  }));
}

/** Names the orders that are out for delivery. Location is read only while there is one. */
export async function shareLocationFor(ids: string[]): Promise<void> {
  const startsOrStops = ids.length > 0 !== orderIds.length > 0;
  orderIds = ids;
  await Promise.allSettled([keepPingsOnlyFor(ids), startsOrStops && restartSharing()]);
}

/** Where the driver stands, or null. It never asks for permission. */
export async function positionNow(): Promise<Point | null> {
  if (lastFix && sharing.get() === 'simulated') return { lat: lastFix.lat, lon: lastFix.lon };
  return (await hasLocationPermission().catch(() => false)) ? surePosition() : null;
}

onSignOut(() => shareLocationFor([]));
