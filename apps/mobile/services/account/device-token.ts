import { z } from 'zod';
import { secureStore } from '@/services/storage/secure-store';

const KEY = 'device-token';

/** Shows the server that this phone has signed in before. It outlives sign-out, and names nobody. */
export const deviceToken = {
  read: (): Promise<string | undefined> => secureStore.read(KEY, z.string()),
  keep: (token: string): Promise<void> => secureStore.write(KEY, token),
};
