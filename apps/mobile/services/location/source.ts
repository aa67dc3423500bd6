import type { Point } from '@water/core';

export interface Fix extends Point {
  heading: number | null;
}

/** `blocked` is a refusal that only the device's settings can undo. */
export type Trouble = 'denied' | 'blocked' | 'switchedOff' | 'failed';

export interface Watcher {
  onFix(fix: Fix): Promise<void>;
  onTrouble(trouble: Trouble): void;
}

/** Where positions come from: the phone, the browser or the demo's simulated drive. */
export interface PositionSource {
  start(watcher: Watcher): Promise<Trouble | undefined>;
  stop(): Promise<void>;
}

export function toFix(coords: {
  latitude: number;
  longitude: number;
  heading: number | null;
}): Fix {
  const { latitude: lat, longitude: lon, heading } = coords;
  // With no course, iOS gives -1 and browsers NaN.
  return { lat, lon, heading: heading !== null && heading >= 0 ? heading : null };
}
