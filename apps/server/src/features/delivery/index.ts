import { api, chatParties, type Message } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { markRead } from '../chat/unread';
import { actOnOrder } from '../order-moves/act';
import { confirmReceipt, markArrived, markSetback } from './at-the-door';
import { enterCode } from './entries';
import { acknowledgeLock, reissueCode } from './lock';
import { reportOlderSecrets } from './rotation';
import { trailRoutes } from './trail-routes';

export const delivery: Feature = {
  routes: [
    route(api.enterCode, async ({ transact, user, params, body }) => {
      const answer = await transact((tx) => enterCode(tx, user, params.id, body));
      if (answer instanceof Refusal) throw answer;
      return answer;
    }),
    route(api.markArrived, (call) =>
      actOnOrder(call, ['driver'], (tx, order) => markArrived(tx, order, call.body)),
    ),
    route(api.cannotDeliver, (call) =>
      actOnOrder(call, ['driver'], (tx, order) => markSetback(tx, order, call.body)),
    ),
    route(api.confirmReceipt, (call) => actOnOrder(call, ['customer'], confirmReceipt)),
    route(api.markMessagesRead, (call) =>
      actOnOrder(call, chatParties, (tx, order, party) =>
        markRead(tx, order, party as Message['party'], call.body.upTo),
      ),
    ),
    route(api.reissueCode, (call) => actOnOrder(call, ['customer'], reissueCode)),
    route(api.acknowledgeLock, (call) => actOnOrder(call, ['supplier'], acknowledgeLock)),
    ...trailRoutes,
  ],
  start: reportOlderSecrets,
};
