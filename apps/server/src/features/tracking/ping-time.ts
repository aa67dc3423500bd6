import { after, MINUTE, PING_SHELF_LIFE, type PingInput, SECOND } from '@water/core';
import { systemClock } from '../../platform/clock';

/** A ping further ahead than this is dropped: stored, it would outrank every true one after it. */
export const MOST_AHEAD = MINUTE;

/** How long before its sending a ping was taken. */
function ageOf({ at, sentAt }: Pick<PingInput, 'at' | 'sentAt'>, now: Date): number {
  const takenAt = Date.parse(at);
  if (sentAt) return Date.parse(sentAt) - takenAt;
  // The sender is taken to keep good time. The two clocks differ only once the stand-in's is moved.
  const [byOurs, byTheWall] = [now.getTime() - takenAt, systemClock.now().getTime() - takenAt];
  return Math.abs(byOurs) <= Math.abs(byTheWall) + MOST_AHEAD ? byOurs : byTheWall;
}

/** When a ping was taken, by the server's clock; null if it is too old or too far ahead to use. */
export function pingTime(ping: Pick<PingInput, 'at' | 'sentAt'>, now: Date): Date | null {
  const age = ageOf(ping, now);
  return age > PING_SHELF_LIFE || age < -MOST_AHEAD ? null : after(now, -age);
}

export function secondsSince(at: Date | string, now: Date): number {
  return Math.max(0, Math.round((now.getTime() - new Date(at).getTime()) / SECOND));
}
