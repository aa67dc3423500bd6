import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readReach, redrawJob } from './reach';
import { readUnserved, unservedJobs } from './unserved';

export const coverage: Feature = {
  routes: [
    route(adminApi.getCoverage, async (call) => ({
      reach: await readReach(call.db),
      unserved: await readUnserved(call),
    })),
  ],
  jobs: [redrawJob, ...unservedJobs],
};
