import { network, ok } from '@/test/fake-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@water/core';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';
import { dismissDialogs, openDialogs } from '@/services/feedback/dialogs';
import { pushGateway } from '@/services/notifications/push-gateway';
import { deviceToken } from '@/services/account/device-token';
import { secureStore } from '@/services/storage/secure-store';
import { readForUser, writeForUser } from '@/services/storage/user-storage';
import { store } from '.';
import { restoreSession, signIn, signOut } from './session-flow';
import { copySaved } from './slices/saved';

const user: User = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+919876543210',
  name: 'Asha',
  role: 'driver',
  supplierId: null,
  isOwner: false,
  language: 'en',
  notifyOrders: true,
  notifyChat: true,
  notifyBySms: true,
  deletionRequestedAt: null,
  suspendedAt: null,
  suspensionReason: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};
const tokens = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };
const plainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  network.answer = () => ok({});
  await AsyncStorage.clear();
  await store.dispatch(signIn({ ...tokens, user, deviceToken: 'secret-device' }));
});

test('tokens go to the keychain of this device alone, and a delivery code to no cache', async () => {
  store.dispatch(copySaved({ name: 'history', value: [{ number: 77, deliveryCode: '0042' }] }));
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', JSON.stringify(tokens), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await plainStorage()).toContain('77');
  expect(await plainStorage()).not.toMatch(/secret|0042/);
});

test('a restart restores the user and their caches with no network', async () => {
  await writeForUser(user.id, 'saved', { history: [1] });
  network.answer = () => 'unreachable';
  await store.dispatch(restoreSession());
  expect(store.getState()).toMatchObject({ session: { user }, saved: { history: [1] } });
});

test('a damaged value is given up with a notice, once', async () => {
  await AsyncStorage.setItem(`user.${user.id}.saved`, '{"history":');
  await store.dispatch(restoreSession());
  expect(store.getState().saved).toEqual({});
  expect(store.getState().session.user).toEqual(user);
  expect(openDialogs.get()).toHaveLength(1);
  dismissDialogs();
  await store.dispatch(restoreSession());
  expect(openDialogs.get()).toEqual([]);
});

test.each([
  ['voluntary', undefined],
  ['erased', undefined],
  ['forced', ['ping']],
] as const)('a %s sign-out wipes the user, leaving the queue as %j', async (reason, queue) => {
  store.dispatch(copySaved({ name: 'history', value: ['cached order'] }));
  await writeForUser(user.id, 'queue.pings', ['ping']);
  await store.dispatch(signOut(reason));
  expect(store.getState().saved).toEqual({});
  expect(await plainStorage()).not.toContain('cached order');
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
  expect(await SecureStore.getItemAsync('user')).toBeNull();
  expect(await deviceToken.read()).toBe('secret-device');
  expect(await readForUser(user.id, 'queue.pings', z.array(z.string()))).toEqual(queue);
});

test('a keychain that fails reads as empty, and gives no push token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await secureStore.read('tokens', z.unknown())).toBeUndefined();
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keystore is full'));
  expect(await pushGateway.register()).toBeNull();
  expect(await pushGateway.register()).toMatch(/^local-/);
});
