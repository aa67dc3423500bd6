import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readSettings } from '../settings/settings';

export const service: Feature = {
  routes: [
    route(api.getLiveness, () => ({ status: 'alive' as const })),

    route(api.getHealth, async ({ db }) => {
      await readSettings(db);
      return { status: 'ready' as const, deletionsNearDeadline: 0 };
    }),

    route(api.getServiceInfo, async ({ db, services: { config } }) => ({
      ...(await readSettings(db)),
      mapTileUrl: config.mapTileUrl,
      demo: config.demo,
    })),
  ],
};
