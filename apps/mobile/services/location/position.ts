import { MINUTE, SECOND, type Point } from '@water/core';
import * as Location from 'expo-location';

export type PositionTrouble = 'denied' | 'unavailable';

/** Indoors a fix may never come, and the system sets no limit. */
const PATIENCE_MS = 12 * SECOND;
/** A fix from the mobile network alone can be a kilometre out. */
const SURE_WITHIN_METRES = 100;
const OLDEST_FIX_MS = 30 * MINUTE;

async function freshFix(accuracy: Location.Accuracy): Promise<Location.LocationObject | null> {
  // `maximumAge` is for browsers, where the library would accept a fix of any age.
  const options = { accuracy, maximumAge: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const gaveUp = new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null)));
  const fix = Location.getCurrentPositionAsync(options).catch(() => null);
  return Promise.race([fix, gaveUp]).finally(() => clearTimeout(timer));
}

/** Asks for permission if need be. `exact` is for a door; for a neighbourhood an older fix will do. */
export async function findPosition({ exact = false } = {}): Promise<Point | PositionTrouble> {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    const fix = exact
      ? await freshFix(Location.Accuracy.High)
      : ((await freshFix(Location.Accuracy.Balanced)) ??
        (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_FIX_MS })));
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  }
}

/** A new fix that can be held against someone, or null. Call it only with permission. */
export async function surePosition(): Promise<Point | null> {
  const coords = (await freshFix(Location.Accuracy.High))?.coords;
  const isSure = coords && (coords.accuracy ?? Infinity) <= SURE_WITHIN_METRES;
  return isSure ? { lat: coords.latitude, lon: coords.longitude } : null;
}

/** Never asks. */
export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}
