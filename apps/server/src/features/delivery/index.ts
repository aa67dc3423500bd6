import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { actOnOrder } from '../order-moves/act';
import { enterCode } from './entries';
import { acknowledgeLock, reissueCode } from './lock';
import { reportOlderSecrets } from './rotation';
import { trailRoutes } from './trail-routes';

export const delivery: Feature = {
  routes: [
    route(api.enterCode, (call) =>
      actOnOrder(call, ['driver'], (tx, order) => enterCode(tx, order, call.body)),
    ),
    route(api.reissueCode, (call) => actOnOrder(call, ['customer'], reissueCode)),
    route(api.acknowledgeLock, (call) => actOnOrder(call, ['supplier'], acknowledgeLock)),
    ...trailRoutes,
  ],
  start: reportOlderSecrets,
};
