import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { keepCodes, readCode } from './code-vault';
import { runCleanUps } from '@/services/account/sign-out';

const order = { id: 'first', codeVersion: 1, deliveryCode: '0042' };
const other = { id: 'second', codeVersion: 1, deliveryCode: '7315' };
const asCached = { ...order, deliveryCode: undefined };
const inKeychain = () => SecureStore.getItemAsync('delivery-codes.asha');

beforeEach(() => keepCodes('asha', [order, other]));

test('a code goes to the keychain of this device alone, for its own user', async () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'delivery-codes.asha',
    expect.stringContaining('0042'),
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await readCode('ravi', asCached)).toBeUndefined();
});

test('a restart, whose cached orders have no codes, keeps them; a closed order loses its own', async () => {
  await keepCodes('asha', [asCached]);
  expect(await readCode('asha', asCached)).toBe('0042');
  expect(await inKeychain()).not.toContain('7315');
});

test('a replaced code is never shown for its successor', async () => {
  const renewed = { ...asCached, codeVersion: 2 };
  expect(await readCode('asha', renewed)).toBeUndefined();
  await keepCodes('asha', [{ ...renewed, deliveryCode: '9001' }]);
  expect(await readCode('asha', renewed)).toBe('9001');
  expect(await inKeychain()).not.toContain('0042');
});

test.each(['voluntary', 'forced', 'erased'] as const)(
  'a %s sign-out wipes every code, even one still being written',
  async (reason) => {
    await Promise.all([keepCodes('asha', [order]), runCleanUps(reason, 'asha')]);
    expect(await inKeychain()).toBeNull();
  },
);

test('a write that the keychain refuses does not block the next', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('locked'));
  await expect(keepCodes('asha', [other])).rejects.toThrow('locked');
  await keepCodes('asha', []);
  expect(await inKeychain()).toBeNull();
});
