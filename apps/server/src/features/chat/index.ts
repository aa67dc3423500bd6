import type { Feature } from '../../platform/feature';
import { onFrame } from '../../platform/sockets/frames';
import { relayMessages, sendMessage } from './send';
import { threadRoute } from './thread';

export const chat: Feature = {
  routes: [threadRoute],
  frames: [onFrame('chat:send', sendMessage)],
  start: relayMessages,
};
