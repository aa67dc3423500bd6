import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

jest.mock('@/services/network/socket', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test('Android 9 gets its fixes with no task, and drops one that the system remembers', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  const remove = jest.fn();
  const watch = jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const { gps } = jest.requireActual<typeof import('./gps')>('./gps');
  const watcher = { onFix: jest.fn(), onTrouble: jest.fn() };

  expect(await gps.start(watcher)).toBeUndefined();
  const coords = { latitude: 28.6, longitude: 77.2, heading: 90 };
  watch.mock.lastCall![1]({ coords } as Location.LocationObject);
  expect(watcher.onFix).toHaveBeenCalledWith({ lat: 28.6, lon: 77.2, heading: 90 });
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();

  await gps.stop();
  expect(remove).toHaveBeenCalled();
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled();
});
