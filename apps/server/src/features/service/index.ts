import { api, DAY } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { jobRetries } from '../../platform/tables';
import { countDeletionsNearDeadline } from '../erasure/queue';
import { readSettings } from '../settings/settings';
import { requireReady } from './readiness';
import { readVitals } from './vitals';

/** Raise it in the release that stops answering an older app's calls. */
const OLDEST_APP_VERSION = '0.1.0';

export const service: Feature = {
  routes: [
    route(api.getLiveness, () => ({ status: 'alive' as const })),

    route(api.getHealth, async (call) => {
      await requireReady(call.services);
      return {
        status: 'ready' as const,
        deletionsNearDeadline: await countDeletionsNearDeadline(call),
        ...(await readVitals(call.services)),
      };
    }),

    route(api.getServiceInfo, async ({ db, services: { config } }) => ({
      ...(await readSettings(db)),
      oldestAppVersion: OLDEST_APP_VERSION,
      mapTileUrl: config.mapTileUrl,
      demo: config.demo,
    })),
  ],
  // A row that is still due renews its retry within minutes.
  jobs: [expireRows('forget old retries', jobRetries.retryAt, DAY)],
};
