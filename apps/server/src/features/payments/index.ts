import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { actOnOrder } from '../order-moves/act';
import { claimPayment, collectCash, confirmPayment, settleClaim } from './payments';
import { markRefundReceived, markRefundSent, setRefundUpiId, settleRefund } from '../money/refunds';

export const payments: Feature = {
  routes: [
    route(api.claimPayment, (call) =>
      actOnOrder(call, ['customer'], (tx, order) => claimPayment(tx, order, call.body.utr ?? null)),
    ),
    route(api.confirmPayment, (call) =>
      actOnOrder(call, ['supplier'], (tx, order) =>
        confirmPayment(tx, order, call.body.utr ?? null),
      ),
    ),
    route(api.collectCash, (call) => actOnOrder(call, ['driver'], collectCash)),
    route(api.setRefundUpiId, (call) =>
      actOnOrder(call, ['customer'], (tx, order) => setRefundUpiId(tx, order, call.body.upiId)),
    ),
    route(api.markRefundSent, (call) =>
      actOnOrder(call, ['supplier'], (tx, order) =>
        markRefundSent(tx, order, call.body.utr ?? null),
      ),
    ),
    route(api.markRefundReceived, (call) => actOnOrder(call, ['customer'], markRefundReceived)),
    route(adminApi.settleClaim, (call) =>
      actOnOrder(call, ['admin'], (tx, order) => settleClaim(tx, order, call.body.upheld)),
    ),
    route(adminApi.settleRefund, (call) =>
      actOnOrder(call, ['admin'], (tx, order) => settleRefund(tx, order, call.body.status)),
    ),
  ],
};
