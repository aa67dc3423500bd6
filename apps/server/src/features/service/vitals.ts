import type { Vitals } from '@water/core';
import { readBacklogs } from '../../platform/backlog';
import type { Services } from '../../platform/services';

export async function readVitals(services: Services): Promise<Vitals> {
  const backlogs = await readBacklogs(services);
  return {
    timedWork: {
      lagSeconds: Math.max(...backlogs.map(({ lagSeconds }) => lagSeconds)),
      failingRows: backlogs.reduce((sum, { failingRows }) => sum + failingRows, 0),
      behind: backlogs.filter(({ lagSeconds, failingRows }) => lagSeconds > 0 || failingRows > 0),
    },
  };
}
