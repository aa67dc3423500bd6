import '@/services/account/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PING_SHELF_LIFE, SECOND } from '@water/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { runCleanUps } from '@/services/account/sign-out';
import { sendOverSocket, socketConnected } from '@/services/network/socket';
import { wipeUser } from '@/services/storage/user-storage';
import { openPingQueue, sendQueuedPings } from './ping-queue';
import { restartSharing, shareLocationFor, sharing } from './sharing';

jest.mock('@/services/network/socket', () => ({
  sendOverSocket: jest.fn(),
  socketConnected: require('@/utils/observable').observable(true),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/build/Location.types').LocationActivityType,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const send = jest.mocked(sendOverSocket);
const [taskName, task] = jest.mocked(defineTask).mock.calls[0]!;
const orderId = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const [A, B] = [orderId(1), orderId(2)];
let updating = false;

const permission = (granted: boolean, canAskAgain = true) =>
  ({ granted, canAskAgain }) as Location.LocationPermissionResponse;
const sent = () => send.mock.calls.map(([, ping]) => ping as { orderId: string; lat: number });
const queued = async () => JSON.parse((await AsyncStorage.getItem('user.ravi.pings')) ?? '[]');

/** The system runs the background task, and then `seconds` pass. */
async function systemReports(latitude: number, seconds = 10) {
  const locations = [{ coords: { latitude, longitude: 77.2, heading: -1 }, timestamp: 0 }];
  const run = task({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });
  await jest.advanceTimersByTimeAsync(seconds * SECOND);
  await run;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await runCleanUps('voluntary', 'ravi');
  await wipeUser('ravi', 'voluntary');
  jest.clearAllMocks();
  send.mockResolvedValue();
  phone.getForegroundPermissionsAsync.mockResolvedValue(permission(false));
  phone.requestForegroundPermissionsAsync.mockResolvedValue(permission(true));
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.hasStartedLocationUpdatesAsync.mockImplementation(async () => updating);
  phone.startLocationUpdatesAsync.mockImplementation(async () => void (updating = true));
  phone.stopLocationUpdatesAsync.mockImplementation(async () => void (updating = false));
  await openPingQueue('ravi');
});

test('one foreground service sends one ping for all orders that are out, and stops at the last close', async () => {
  await shareLocationFor([]);
  expect(phone.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await shareLocationFor([A]);
  await shareLocationFor([A, B]);
  expect(phone.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [taskName, { foregroundService: { notificationTitle: 'Sharing your location' } }],
  ]);

  await systemReports(28.1);
  await shareLocationFor([B]);
  await systemReports(28.2);
  expect(sent()).toMatchObject([
    { orderId: B, lat: 28.1, heading: null, sentAt: expect.any(String) },
    { orderId: B, lat: 28.2 },
  ]);
  expect([sharing.get(), updating]).toEqual(['on', true]);
  await shareLocationFor([]);
  expect([sharing.get(), updating]).toEqual(['off', false]);
});

test('a fix every two seconds makes a ping every ten, even after the clock is set back', async () => {
  await shareLocationFor([A]);
  for (let second = 0; second < 30; second += 2) await systemReports(second, 2);
  expect(sent().map(({ lat }) => lat)).toEqual([0, 10, 20]);
  jest.setSystemTime(Date.now() - 3600 * SECOND);
  await systemReports(30);
  expect(sent()).toHaveLength(4);
});

test('30 started orders make one ping in ten seconds', async () => {
  await shareLocationFor(Array.from({ length: 30 }, (_, n) => orderId(n)));
  for (let second = 0; second < 10; second += 2) await systemReports(second, 2);
  expect(sent()).toHaveLength(1);
});

test('a start that throws is reported, and a retry mends it', async () => {
  phone.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not in the foreground'));
  await shareLocationFor([A]);
  expect(sharing.get()).toBe('failed');
  await restartSharing();
  await systemReports(28.1);
  expect([sharing.get(), sent().length]).toEqual(['on', 1]);
});

test('each kind of refusal is named, and a final one is not asked again', async () => {
  phone.requestForegroundPermissionsAsync.mockResolvedValueOnce(permission(false));
  await shareLocationFor([A]);
  expect(sharing.get()).toBe('denied');
  phone.getForegroundPermissionsAsync.mockResolvedValueOnce(permission(false, false));
  await restartSharing();
  expect(sharing.get()).toBe('blocked');
  expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  phone.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await restartSharing();
  expect([sharing.get(), updating]).toEqual(['switchedOff', false]);
});

test('signing out stops it, and a task left from an earlier run stops itself', async () => {
  await shareLocationFor([A]);
  await runCleanUps('forced', 'ravi');
  expect(updating).toBe(false);
  updating = true;
  await systemReports(28.1);
  expect([updating, sent()]).toEqual([false, []]);
});

test('failed pings outlive a restart and go in order; a refused one holds up none', async () => {
  await shareLocationFor([A]);
  send.mockRejectedValue({ code: 'offline' });
  for (const lat of [1, 2, 3]) await systemReports(lat);
  const kept = await queued();
  await runCleanUps('forced', 'ravi');
  await AsyncStorage.setItem('user.ravi.pings', JSON.stringify(kept));
  await openPingQueue('ravi');

  send.mockReset().mockResolvedValue().mockRejectedValueOnce({ code: 'invalid_state' });
  await sendQueuedPings();
  expect(sent().map(({ lat }) => lat)).toEqual([1, 2, 3]);
  expect(await queued()).toEqual([]);
});

test('the queue is bounded, and what is too old to use is never sent', async () => {
  await shareLocationFor(Array.from({ length: 50 }, (_, n) => orderId(n)));
  send.mockRejectedValue({ code: 'offline' });
  for (let lat = 1; lat <= 32; lat++) await systemReports(lat);
  const kept = await queued();
  expect([kept.length, kept[0].lat, kept.at(-1).lat]).toEqual([30, 3, 32]);

  send.mockReset().mockResolvedValue();
  jest.setSystemTime(Date.now() + PING_SHELF_LIFE);
  await sendQueuedPings();
  expect([sent(), await queued()]).toEqual([[], []]);
});

test('a fix holds its task open only while the socket must reconnect', async () => {
  await shareLocationFor([A]);
  const endsAtOnce = async () => {
    let ended = false;
    const locations = [{ coords: { latitude: 28.1, longitude: 77.2, heading: 0 } }];
    const executionInfo = { eventId: '1', taskName };
    void task({ data: { locations }, error: null, executionInfo }).then(() => (ended = true));
    await jest.advanceTimersByTimeAsync(1);
    return ended;
  };
  expect(await endsAtOnce()).toBe(true);
  socketConnected.set(false);
  expect(await endsAtOnce()).toBe(false);
  socketConnected.set(true);
});
