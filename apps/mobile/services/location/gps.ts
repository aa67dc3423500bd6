import { durations, SECOND } from '@water/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { color } from '@/constants/theme';
import { socketConnected } from '@/services/network/socket';
import { toFix, type PositionSource, type Trouble, type Watcher } from './source';

const TASK = 'share-delivery-location';
/** With the screen off, Android runs timers only during a task; the socket's reconnect needs them. */
const STAY_AWAKE = SECOND;

let watcher: Watcher | undefined;

defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // The system remembers the task from an earlier run of the app, whose deliveries may be over.
  if (!watcher) return withService.stop();
  if (error) return watcher.onTrouble('failed');
  const latest = data.locations.at(-1);
  if (!latest) return;
  await Promise.all([
    watcher.onFix(toFix(latest.coords)),
    // Android 16 rations a task's running time, so it is held only for a reconnect.
    socketConnected.get() || new Promise((resolve) => setTimeout(resolve, STAY_AWAKE)),
  ]);
});

async function askPermission(): Promise<Location.LocationPermissionResponse> {
  const known = await Location.getForegroundPermissionsAsync();
  return known.granted || !known.canAskAgain ? known : Location.requestForegroundPermissionsAsync();
}

async function findTrouble(): Promise<Trouble | undefined> {
  const { granted, canAskAgain } = await askPermission();
  if (!granted) return canAskAgain ? 'denied' : 'blocked';
  return (await Location.hasServicesEnabledAsync()) ? undefined : 'switchedOff';
}

const pace = {
  accuracy: Location.Accuracy.High,
  timeInterval: durations.ping,
  distanceInterval: 0,
};

/** Started while the app is visible, it goes on with the screen off, and needs no "Always" grant. */
const withService: PositionSource = {
  async start(next) {
    const trouble = await findTrouble();
    if (trouble) return trouble;
    watcher = next;
    await Location.startLocationUpdatesAsync(TASK, {
      ...pace,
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

let watching: Location.LocationSubscription | undefined;

/** With no service, fixes come only while the app is in front, so it keeps the screen on. */
const withScreenOn: PositionSource = {
  async start(next) {
    const trouble = await findTrouble();
    if (trouble) return trouble;
    watching = await Location.watchPositionAsync(
      pace,
      ({ coords }) => void next.onFix(toFix(coords)),
      () => next.onTrouble('failed'),
    );
    await activateKeepAwakeAsync(TASK);
    return undefined;
  },
  async stop() {
    watching?.remove();
    watching = undefined;
    await deactivateKeepAwake(TASK);
  },
};

/** There expo-task-manager 55 builds a job that the system refuses, and the first fix kills the app. */
const isAndroid9 = Platform.OS === 'android' && Platform.Version === 28;

export const gps = isAndroid9 ? withScreenOn : withService;

// A task that the system remembers would kill the app again at each opening.
if (isAndroid9) withService.stop().catch(() => undefined);
