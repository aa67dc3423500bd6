import type { Feature } from '../../platform/feature';
import { onFrame } from '../../platform/sockets/frames';
import { relayPings, takePing } from './pings';
import { deleteOldPings } from './retention';
import { whereaboutsRoute } from './whereabouts';

export const tracking: Feature = {
  routes: [whereaboutsRoute],
  frames: [onFrame('driver:ping', takePing)],
  jobs: [deleteOldPings],
  start: relayPings,
};
