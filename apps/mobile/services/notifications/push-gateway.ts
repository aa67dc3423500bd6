import type { Notification } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { secureStore } from '@/services/storage/secure-store';
import { onSignOut } from '@/services/account/sign-out';
import { onSocketEvent, sendOverSocket } from '@/services/network/socket';
import { tray } from './tray';
import type { Tray } from './tray-contract';

/** What a push service must offer. A hosted one would replace `pushGateway` and nothing else. */
interface PushGateway extends Tray {
  /** This device's token, or null if it cannot get one. */
  register(): Promise<string | null>;
  onMessage(handler: (notification: Notification) => void): () => void;
  /** Tells the server that the user has it in front of them, and needs no SMS. */
  confirmShown(notification: Notification): Promise<void>;
}

const KEY = 'push-token';

/** The local gateway: a made-up token, messages over the socket, and the device's own tray. */
export const pushGateway: PushGateway = {
  ...tray,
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
  confirmShown: ({ id }) => sendOverSocket('notification:shown', { id }),
};

onSignOut(() => secureStore.remove(KEY));
