import type { z } from 'zod';
import { parseStored } from '@/utils/stored-json';
import { keychainMigrations } from './migrations';
import { secretStorage } from './secret-storage';
import { bringUpToDate, type Shelf } from './versions';

const keychain: Shelf = {
  // A keychain cannot be listed.
  names: async () => ['tokens', 'user', 'code-sent', 'push-token'],
  read: async (name) => secretStorage.getItem(name),
  async write(texts) {
    for (const [name, text] of texts) await secretStorage.setItem(name, text);
  },
  async remove(names) {
    for (const name of names) await secretStorage.removeItem(name);
  },
};

let migration: Promise<void> | undefined;

/** On first use, since a background task can run with no screen mounted. */
function migrated(): Promise<void> {
  return (migration ??= bringUpToDate(keychain, keychainMigrations).catch(() => undefined));
}

/** JSON values in the phone's keychain. Keys take letters, digits, `.`, `-` and `_`. */
export const secureStore = {
  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    await migrated();
    try {
      return parseStored(await secretStorage.getItem(key), schema);
    } catch {
      // Android throws when its keystore has lost the key; the value is then gone for good.
      return undefined;
    }
  },
  async write(key: string, value: unknown): Promise<void> {
    await migrated();
    await secretStorage.setItem(key, JSON.stringify(value));
  },
  async remove(key: string): Promise<void> {
    await migrated();
    await secretStorage.removeItem(key);
  },
};
