import '@/services/account/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Notification, Role } from '@water/core';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router, usePathname } from 'expo-router';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { AlertsOffNotice } from '@/components/inbox/AlertsOffNotice';
import { runCleanUps } from '@/services/account/sign-out';
import { toast } from '@/services/feedback/toast';
import { onSocketEvent, sendOverSocket } from '@/services/network/socket';
import { pushGateway } from '@/services/notifications/push-gateway';
import { useAskingToAlert } from './useAlertPermission';
import { useAnnouncements } from './useAnnouncements';

jest.mock('@/services/network/socket', () => ({
  onSocketEvent: jest.fn(() => jest.fn()),
  sendOverSocket: jest.fn(),
}));
jest.mock('@/services/feedback/toast', () => ({ toast: { info: jest.fn() } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: jest.fn() }));

const phone = jest.mocked(Notifications);
const ORDER = '0b9f6c1e-52aa-4d0c-9a3e-7f1d2c3b4a59';
const newOrder: Notification = {
  id: 'n1',
  kind: 'order_placed',
  orderId: ORDER,
  orderNumber: 100001,
  subjectId: null,
  personName: 'Anita Rao',
  supplierName: null,
  facts: { cans: 2, bottles: 0, amountPaise: 165_00 },
  fromEarlierRole: false,
  createdAt: '2027-01-10T05:00:00.000Z',
  readAt: null,
};

function App({ role }: { role: Role }) {
  useAnnouncements(role);
  useAskingToAlert(role);
  return <AlertsOffNotice forShop />;
}

const settle = (step: () => unknown = () => undefined) => act(async () => void step());
const open = async (role: Role = 'supplier_staff') => {
  render(<App role={role} />);
  await settle();
};
const allow = (granted: boolean, canAskAgain = true) =>
  phone.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
const moveTo = (state: AppStateStatus) =>
  settle(() => {
    AppState.currentState = state;
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
const receive = (event: string, data: object) =>
  settle(() =>
    jest
      .mocked(onSocketEvent)
      .mock.calls.findLast(([name]) => name === event)![1](data as never),
  );
const raised = () => phone.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const tapOn = (request?: object) => ({ notification: { request } }) as never;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.mocked(usePathname).mockReturnValue('/shop/orders');
  phone.getLastNotificationResponse.mockReturnValue(null);
  phone.setNotificationChannelAsync.mockResolvedValue(null);
  allow(true);
});

afterEach(() => {
  expect(phone.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(phone.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('registering asks the phone for no push token', async () => {
  expect(await pushGateway.register()).toMatch(/^local-/);
});

test('in front, a toast says who and what, and the server is told', async () => {
  await open();
  await receive('notification', newOrder);
  expect(toast.info).toHaveBeenCalledWith(
    'New order #100001',
    expect.objectContaining({ detail: 'Anita Rao · 2 cans · ₹165' }),
  );
  expect(raised()).toEqual([]);
  expect(sendOverSocket).toHaveBeenCalledWith('notification:shown', { id: 'n1' });
});

test('behind, the tray rings and reminds until the order is answered or the app is opened', async () => {
  await open();
  await moveTo('background');
  await receive('notification', newOrder);
  const [first, ...reminders] = raised();
  expect(first).toMatchObject({
    content: { title: 'New order #100001', sound: 'chime.wav' },
    trigger: Platform.OS === 'android' ? { channelId: 'alarm' } : null,
  });
  expect(reminders).toHaveLength(5);
  expect(toast.info).not.toHaveBeenCalled();
  expect(sendOverSocket).toHaveBeenCalledWith('notification:shown', { id: 'n1' });

  await receive('order:status', { orderId: ORDER, status: 'accepted' });
  expect(phone.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(
    reminders.map(({ identifier }) => identifier),
  );
  phone.cancelAllScheduledNotificationsAsync.mockClear();
  await moveTo('active');
  expect(phone.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('a chat that is open is announced only once the screen is off', async () => {
  jest.mocked(usePathname).mockReturnValue(`/chat/${ORDER}`);
  await open();
  await receive('notification', { ...newOrder, kind: 'chat_message' });
  await moveTo('background');
  await receive('notification', { ...newOrder, kind: 'chat_message' });
  expect(toast.info).not.toHaveBeenCalled();
  expect(raised()).toMatchObject([{ content: { body: 'Anita Rao', sound: true } }]);
});

test('a tap opens the order, also when it starts the app, and sign-out clears the tray', async () => {
  await open();
  await moveTo('background');
  await receive('notification', newOrder);
  const tap = tapOn(raised()[0]);
  phone.addNotificationResponseReceivedListener.mock.lastCall![0](tap);
  phone.getLastNotificationResponse.mockReturnValue(tap);
  await open();
  expect(jest.mocked(router.navigate).mock.calls).toEqual(Array(2).fill([`/shop/order/${ORDER}`]));
  expect(phone.clearLastNotificationResponse).toHaveBeenCalled();

  phone.dismissAllNotificationsAsync.mockClear();
  await runCleanUps('voluntary', 'anita');
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a supplier who refuses is asked once, told the cost, and left to the SMS', async () => {
  allow(false);
  await open();
  expect(screen.getByText(/an unanswered order is lost/)).toBeVisible();
  await moveTo('background');
  await receive('notification', newOrder);
  expect(raised()).toEqual([]);
  expect(sendOverSocket).not.toHaveBeenCalled();

  allow(false, false);
  await moveTo('active');
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  await settle(() => fireEvent.press(screen.getByRole('button')));
  expect(openSettings).toHaveBeenCalled();
  allow(true);
  await moveTo('background');
  await moveTo('active');
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('what the tray fails to raise, or a muted Android channel hides, is left to the SMS', async () => {
  await open();
  await moveTo('background');
  phone.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await receive('notification', newOrder);
  expect(sendOverSocket).not.toHaveBeenCalled();

  const muted = { importance: Notifications.AndroidImportance.NONE };
  phone.setNotificationChannelAsync.mockResolvedValue(muted as never);
  await receive('notification', newOrder);
  expect(sendOverSocket).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('a customer is asked on opening an order, and not before', async () => {
  allow(false);
  jest.mocked(usePathname).mockReturnValue('/home');
  await open('customer');
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  jest.mocked(usePathname).mockReturnValue(`/order/${ORDER}`);
  await open('customer');
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
