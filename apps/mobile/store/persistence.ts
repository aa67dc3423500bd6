import { createListenerMiddleware } from '@reduxjs/toolkit';
import { userSchema, type User } from '@water/core';
import type { z } from 'zod';
import { secureStore } from '@/services/secure-store';
import { readForUser, writeForUser } from '@/services/user-storage';
import { keptSchemas, type RootState } from './reducer';

const USER_KEY = 'user';
const keptNames = Object.keys(keptSchemas) as (keyof RootState)[];

export function readSavedUser(): Promise<User | undefined> {
  return secureStore.read(USER_KEY, userSchema);
}

export async function readKeptSlices(userId: string): Promise<object> {
  const entries = await Promise.all(
    keptNames.map(async (name) => [
      name,
      await readForUser(userId, name, keptSchemas[name] as z.ZodType),
    ]),
  );
  return Object.fromEntries(entries) as object;
}

export const persistence = createListenerMiddleware<RootState>();

persistence.startListening({
  predicate: (_, now, before) => now.session.user !== before.session.user,
  effect: async (_, { getState }) => {
    const { user } = getState().session;
    await (user ? secureStore.write(USER_KEY, user) : secureStore.remove(USER_KEY));
  },
});

for (const name of keptNames) {
  persistence.startListening({
    predicate: (_, now, before) => now[name] !== before[name] && before.session.user !== null,
    effect: async (_, { getState }) => {
      const state = getState();
      if (state.session.user) await writeForUser(state.session.user.id, name, state[name]);
    },
  });
}
