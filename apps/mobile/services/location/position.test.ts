import * as Location from 'expo-location';
import { findPosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const fixAt = (latitude: number) => ({ coords: { latitude, longitude: 77.2 } }) as never;
const answer = (status: string) =>
  phone.requestForegroundPermissionsAsync.mockResolvedValue({ status } as never);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  answer('granted');
  phone.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a refusal reads no position', async () => {
  answer('denied');
  expect(await findPosition()).toBe('denied');
  expect(phone.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(phone.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test('only a door is found with high accuracy', async () => {
  phone.getCurrentPositionAsync.mockResolvedValue(fixAt(28.6));
  expect(await findPosition()).toEqual({ lat: 28.6, lon: 77.2 });
  await findPosition({ exact: true });
  const asked = phone.getCurrentPositionAsync.mock.calls.map(([options]) => options?.accuracy);
  expect(asked).toEqual([Location.Accuracy.Balanced, Location.Accuracy.High]);
});

test('a fix that never comes gives way to a recent one, but not for a door', async () => {
  phone.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  phone.getLastKnownPositionAsync.mockResolvedValue(fixAt(28.5));
  const found = Promise.all([findPosition(), findPosition({ exact: true })]);
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await found).toEqual([{ lat: 28.5, lon: 77.2 }, 'unavailable']);
});

test('location switched off is not mistaken for a refusal', async () => {
  phone.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await findPosition()).toBe('unavailable');
});
