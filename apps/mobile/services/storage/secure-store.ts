import type { z } from 'zod';
import { parseStored } from '@/utils/stored-json';
import { secretStorage } from './secret-storage';

/** JSON values in the phone's keychain. Keys take letters, digits, `.`, `-` and `_`. */
export const secureStore = {
  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    try {
      return parseStored(await secretStorage.getItem(key), schema);
    } catch {
      // Android throws when its keystore has lost the key; the value is then gone for good.
      return undefined;
    }
  },
  async write(key: string, value: unknown): Promise<void> {
    await secretStorage.setItem(key, JSON.stringify(value));
  },
  async remove(key: string): Promise<void> {
    await secretStorage.removeItem(key);
  },
};
