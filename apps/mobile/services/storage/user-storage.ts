import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { parseStored } from '@/utils/stored-json';
import type { SignOutReason } from '@/services/account/sign-out';

const keyOf = (userId: string, name: string): string => `user.${userId}.${name}`;

/** The delivery code belongs in secure storage alone. */
const withoutCode = (key: string, value: unknown): unknown =>
  key === 'deliveryCode' ? undefined : value;

export async function readForUser<T>(
  userId: string,
  name: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return parseStored(await AsyncStorage.getItem(keyOf(userId, name)), schema);
}

export async function writeForUser(userId: string, name: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(keyOf(userId, name), JSON.stringify(value, withoutCode));
}

/** A forced sign-out spares the `queue.` entries, which a driver sends on coming back. */
export async function wipeUser(userId: string, reason: SignOutReason): Promise<void> {
  const spared = (key: string): boolean =>
    reason === 'forced' && key.startsWith(keyOf(userId, 'queue.'));
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter((key) => key.startsWith(keyOf(userId, '')) && !spared(key));
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}
