import { SECOND } from '@water/core';
import { observable } from './observable';

/** How far the server's clock is ahead of this phone's, in milliseconds. */
export const serverLead = observable(0);

/**
 * A reply's `Date` was written between `sentAt` and now, and rounded down to a second. The lead
 * moves only as far as that proves it wrong, so a slow reply makes no countdown jump.
 */
export function noteServerTime(dateHeader: unknown, sentAt: number): void {
  const written = Date.parse(String(dateHeader));
  if (Number.isNaN(written)) return;
  const [least, most] = [written - Date.now(), written + SECOND - sentAt];
  serverLead.set(Math.min(Math.max(serverLead.get(), least), most));
}
