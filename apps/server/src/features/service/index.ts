import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countDeletionsNearDeadline } from '../erasure/queue';
import { readSettings } from '../settings/settings';

export const service: Feature = {
  routes: [
    route(api.getLiveness, () => ({ status: 'alive' as const })),

    route(api.getHealth, async (call) => ({
      status: 'ready' as const,
      deletionsNearDeadline: await countDeletionsNearDeadline(call),
    })),

    route(api.getServiceInfo, async ({ db, services: { config } }) => ({
      ...(await readSettings(db)),
      mapTileUrl: config.mapTileUrl,
      demo: config.demo,
    })),
  ],
};
