import { createListenerMiddleware } from '@reduxjs/toolkit';
import { durations, userSchema, type User } from '@water/core';
import type { z } from 'zod';
import { secureStore } from '@/services/storage/secure-store';
import { migrateUser, readForUser, writeForUser } from '@/services/storage/user-storage';
import { keptSchemas, type RootState } from './reducer';
import { codeSentSchema, type CodeSent } from './slices/session';

const USER_KEY = 'user';
const CODE_SENT_KEY = 'code-sent';
const keptNames = Object.keys(keptSchemas) as (keyof RootState)[];

export function readSavedUser(): Promise<User | undefined> {
  return secureStore.read(USER_KEY, userSchema);
}

/** A phone short of memory closes the app while its owner reads the SMS. */
export async function readCodeSent(): Promise<CodeSent | null> {
  const sent = await secureStore.read(CODE_SENT_KEY, codeSentSchema);
  if (sent && Date.now() < sent.resendAt - durations.smsResend + durations.smsCode) return sent;
  if (sent) await secureStore.remove(CODE_SENT_KEY);
  return null;
}

export async function readKeptSlices(userId: string): Promise<object> {
  await migrateUser(userId);
  const entries = await Promise.all(
    keptNames.map(async (name) => [
      name,
      await readForUser(userId, name, keptSchemas[name] as z.ZodType),
    ]),
  );
  return Object.fromEntries(entries) as object;
}

export const persistence = createListenerMiddleware<RootState>();

for (const [key, part] of [
  [USER_KEY, 'user'],
  [CODE_SENT_KEY, 'codeSent'],
] as const) {
  persistence.startListening({
    predicate: (_, now, before) => now.session[part] !== before.session[part],
    effect: async (_, { getState }) => {
      const value = getState().session[part];
      await (value ? secureStore.write(key, value) : secureStore.remove(key));
    },
  });
}

for (const name of keptNames) {
  persistence.startListening({
    predicate: (_, now, before) => now[name] !== before[name] && before.session.user !== null,
    effect: async (_, { getState }) => {
      const state = getState();
      if (state.session.user) await writeForUser(state.session.user.id, name, state[name]);
    },
  });
}
