import { api, type Party } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { checkPhoto } from '../../platform/photos/check';
import { refuseIfSuspended } from '../../platform/principal';
import type { Tx } from '../../platform/services';
import { actOnOrder, type OrderCall } from '../order-moves/act';
import type { OrderReply } from '../order-views/view';
import { disputeOf, problemDeadlines } from './deadlines';
import { readingRoutes } from './reading';
import { addPhoto, report } from './report';
import { accept, answer, decide, type Dispute, escalate } from './steps';

function actOnProblem(
  call: OrderCall,
  party: Party,
  step: (tx: Tx, dispute: Dispute) => Promise<void>,
): Promise<OrderReply> {
  return actOnOrder(call, [party], async (tx, order) => step(tx, await disputeOf(tx, order)));
}

export const disputes: Feature = {
  routes: [
    ...readingRoutes,
    route(api.reportProblem, (call) =>
      actOnOrder(call, ['customer'], (tx, order) => {
        refuseIfSuspended(call.user);
        return report(tx, order, call.body);
      }),
    ),
    route(api.addProblemPhoto, async (call) => {
      const photo = await checkPhoto(call.body);
      return actOnProblem(call, 'customer', (tx, dispute) => addPhoto(tx, dispute, photo));
    }),
    route(api.answerProblem, (call) =>
      actOnProblem(call, 'supplier', (tx, dispute) => answer(tx, dispute, call.body, call.user.id)),
    ),
    route(api.acceptAnswer, (call) => actOnProblem(call, 'customer', accept)),
    route(api.escalateProblem, (call) =>
      actOnProblem(call, 'customer', (tx, dispute) => escalate(tx, dispute, call.body.text)),
    ),
    route(adminApi.decideProblem, (call) =>
      actOnProblem(call, 'admin', (tx, dispute) => decide(tx, dispute, call.body)),
    ),
  ],
  jobs: [problemDeadlines],
};
