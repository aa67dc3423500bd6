import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for a driver's background pings; never in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage = {
  getItem: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  setItem: (key: string, text: string): Promise<void> =>
    SecureStore.setItemAsync(key, text, options),
  removeItem: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
