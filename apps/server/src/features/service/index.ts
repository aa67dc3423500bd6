import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countDeletionsNearDeadline } from '../erasure/queue';
import { readSettings } from '../settings/settings';

/** Raise it in the release that stops answering an older app's calls. */
const OLDEST_APP_VERSION = '0.1.0';

export const service: Feature = {
  routes: [
    route(api.getLiveness, () => ({ status: 'alive' as const })),

    route(api.getHealth, async (call) => ({
      status: 'ready' as const,
      deletionsNearDeadline: await countDeletionsNearDeadline(call),
    })),

    route(api.getServiceInfo, async ({ db, services: { config } }) => ({
      ...(await readSettings(db)),
      oldestAppVersion: OLDEST_APP_VERSION,
      mapTileUrl: config.mapTileUrl,
      demo: config.demo,
    })),
  ],
};
