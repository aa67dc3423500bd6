import type { Notification } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { secureStore } from '@/services/storage/secure-store';
import { onSignOut } from '@/services/account/sign-out';
import { onSocketEvent } from '@/services/network/socket';

/** What a push service must offer. A hosted one would replace `pushGateway` and nothing else. */
interface PushGateway {
  /** This device's token, or null if it cannot get one. */
  register(): Promise<string | null>;
  onMessage(handler: (notification: Notification) => void): () => void;
}

const KEY = 'push-token';

/** The local gateway: a made-up token, and messages that come over the socket. */
export const pushGateway: PushGateway = {
  async register() {
    try {
      const token = (await secureStore.read(KEY, z.string())) ?? `local-${randomUUID()}`;
      await secureStore.write(KEY, token);
      return token;
    } catch {
      return null;
    }
  },
  onMessage: (handler) => onSocketEvent('notification', handler),
};

onSignOut(() => secureStore.remove(KEY));
