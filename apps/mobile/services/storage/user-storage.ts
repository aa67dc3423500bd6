import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import type { z } from 'zod';
import type { SignOutReason } from '@/services/account/sign-out';
import { confirm } from '@/services/feedback/dialogs';
import { parseStored } from '@/utils/stored-json';
import { userMigrations } from './migrations';
import { bringUpToDate, VERSION, type Shelf } from './versions';

const keyOf = (userId: string, name: string): string => `user.${userId}.${name}`;

/** The delivery code belongs in secure storage alone. */
const withoutCode = (key: string, value: unknown): unknown =>
  key === 'deliveryCode' ? undefined : value;

function shelfOf(userId: string): Shelf {
  const prefix = keyOf(userId, '');
  return {
    names: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: (name) => AsyncStorage.getItem(prefix + name),
    write: (texts) => AsyncStorage.multiSet(texts.map(([name, text]) => [prefix + name, text])),
    async remove(names) {
      if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => prefix + name));
    },
  };
}

let lossNotice: Promise<unknown> | undefined;

/** Values that are lost together share one notice, which stays until it is answered. */
export function tellOfLoss(): void {
  lossNotice ??= confirm({
    title: t('common.storedLostTitle'),
    message: t('common.storedLostMessage'),
    confirmLabel: t('common.continue'),
  }).finally(() => (lossNotice = undefined));
}

/** Comes before any other use of the user's storage, at each sign-in and start. */
export function migrateUser(userId: string): Promise<void> {
  return bringUpToDate(shelfOf(userId), userMigrations).catch(tellOfLoss);
}

/** A value that no longer fits its schema is given up, and the user is told. */
export async function readForUser<T>(
  userId: string,
  name: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const shelf = shelfOf(userId);
  const text = await shelf.read(name);
  const value = parseStored(text, schema);
  if (text !== null && value === undefined) {
    tellOfLoss();
    await shelf.remove([name]);
  }
  return value;
}

export async function writeForUser(userId: string, name: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(keyOf(userId, name), JSON.stringify(value, withoutCode));
}

/** A forced sign-out spares the `queue.` entries, which a driver sends on coming back. */
export async function wipeUser(userId: string, reason: SignOutReason): Promise<void> {
  const shelf = shelfOf(userId);
  const names = await shelf.names();
  const queues = reason === 'forced' ? names.filter((name) => name.startsWith('queue.')) : [];
  const spared = queues.length > 0 ? [...queues, VERSION] : [];
  await shelf.remove(names.filter((name) => !spared.includes(name)));
}
