import type { Vitals } from '@water/core';
import { readBacklogs } from '../../platform/backlog';
import { droppedLogLines } from '../../platform/log-output';
import { scopeOf, type Services } from '../../platform/services';
import { sentToday } from '../sms/counters';

export async function readVitals(services: Services): Promise<Vitals> {
  const backlogs = await readBacklogs(services);
  const { smsCodesPerDay, orderSmsPerDay } = services.config.rateLimits;
  const scope = scopeOf(services);
  return {
    droppedLogLines: droppedLogLines(),
    smsToday: {
      codes: { sent: await sentToday(scope, 'codes'), allowance: smsCodesPerDay },
      orders: { sent: await sentToday(scope, 'orders'), allowance: orderSmsPerDay },
    },
    timedWork: {
      lagSeconds: Math.max(...backlogs.map(({ lagSeconds }) => lagSeconds)),
      failingRows: backlogs.reduce((sum, { failingRows }) => sum + failingRows, 0),
      behind: backlogs.filter(({ lagSeconds, failingRows }) => lagSeconds > 0 || failingRows > 0),
    },
  };
}
