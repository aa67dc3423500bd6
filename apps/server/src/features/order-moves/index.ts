import { api, type OrderMove, orderMoves } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { actOnOrder, type OrderCall } from './act';
import { assignDriver, goNext, setOut } from './assign';
import { applyDeadlines } from './deadlines';
import type { Explanation } from './effects';
import { moveOrder } from './moves';
import type { OrderReply } from '../order-views/view';
import { takeOrdersRoute } from './take-orders';

/** `deliver` has no route of its own: only the right code makes that move. */
function makeMove(
  call: OrderCall,
  move: Exclude<OrderMove, 'deliver'>,
  why?: Explanation,
): Promise<OrderReply> {
  return actOnOrder(call, orderMoves[move].by, (tx, order, party) =>
    moveOrder(tx, order, move, party, why),
  );
}

export const moves: Feature = {
  routes: [
    route(api.acceptOrder, (call) => makeMove(call, 'accept')),
    route(api.rejectOrder, (call) =>
      makeMove(call, 'reject', { cancelReason: call.body.reason, reasonBy: call.user.id }),
    ),
    route(api.cancelOrder, (call) => makeMove(call, 'cancel')),
    route(api.startDelivery, (call) => actOnOrder(call, orderMoves.start.by, setOut)),
    route(api.goNext, (call) => actOnOrder(call, ['driver'], goNext)),
    takeOrdersRoute,
    route(api.failOrder, (call) => {
      const { reason, goodsReturned } = call.body;
      return makeMove(call, 'fail', {
        cancelReason: reason,
        reasonBy: call.user.id,
        goodsReturned,
      });
    }),
    route(api.assignDriver, (call) =>
      actOnOrder(call, ['supplier'], (tx, order) => assignDriver(tx, order, call.body.driverId)),
    ),
  ],
  jobs: [applyDeadlines],
};
