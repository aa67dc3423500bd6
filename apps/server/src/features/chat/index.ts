import type { Feature } from '../../platform/feature';
import { onFrame } from '../../platform/sockets/frames';
import { reportRoutes } from './reports';
import { relayMessages, sendMessage } from './send';
import { threadRoute } from './thread';

export const chat: Feature = {
  routes: [...reportRoutes, threadRoute],
  frames: [onFrame('chat:send', sendMessage)],
  start: relayMessages,
};
