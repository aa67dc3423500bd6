import { durations, SECOND } from '@water/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { color } from '@/constants/theme';
import { toFix, type PositionSource, type Watcher } from './source';

const TASK = 'share-delivery-location';
/** With the screen off, Android runs timers only during a task; the socket's reconnect needs them. */
const STAY_AWAKE = SECOND;

let watcher: Watcher | undefined;

defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // The system remembers the task from an earlier run of the app, whose deliveries may be over.
  if (!watcher) return gps.stop();
  if (error) return watcher.onTrouble('failed');
  const latest = data.locations.at(-1);
  if (!latest) return;
  await Promise.all([
    watcher.onFix(toFix(latest.coords)),
    new Promise((resolve) => setTimeout(resolve, STAY_AWAKE)),
  ]);
});

async function askPermission(): Promise<Location.LocationPermissionResponse> {
  const known = await Location.getForegroundPermissionsAsync();
  return known.granted || !known.canAskAgain ? known : Location.requestForegroundPermissionsAsync();
}

/** Started while the app is visible, it goes on with the screen off, and needs no "Always" grant. */
export const gps: PositionSource = {
  async start(next) {
    const { granted, canAskAgain } = await askPermission();
    if (!granted) return canAskAgain ? 'denied' : 'blocked';
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    watcher = next;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: durations.ping,
      distanceInterval: 0,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('live.sharing.on'),
        notificationBody: t('live.sharing.until'),
        notificationColor: color.brand,
        // Once the app is swiped away, nothing would hear that the order has closed.
        killServiceOnDestroy: true,
      },
    });
    return undefined;
  },
  async stop() {
    watcher = undefined;
    const running = await Location.hasStartedLocationUpdatesAsync(TASK);
    if (running && !watcher) await Location.stopLocationUpdatesAsync(TASK);
  },
};
