import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { actOnOrder } from '../order-moves/act';
import { collectCash } from './cash';
import { claimPayment, confirmPayment, settleClaim } from './payments';
import { markRefundReceived, markRefundSent, setRefundUpiId, settleRefund } from '../money/refunds';

export const payments: Feature = {
  routes: [
    route(api.claimPayment, (call) =>
      actOnOrder(call, ['customer'], (tx, order) => claimPayment(tx, order, call.body.utr)),
    ),
    route(api.confirmPayment, (call) =>
      actOnOrder(call, ['supplier'], (tx, order) =>
        confirmPayment(tx, order, call.body.utr, call.user.id),
      ),
    ),
    route(api.collectCash, ({ transact, user, params, body }) =>
      transact((tx) => collectCash(tx, user, params.id, body)),
    ),
    route(api.setRefundUpiId, (call) =>
      actOnOrder(call, ['customer'], (tx, order) => setRefundUpiId(tx, order, call.body.upiId)),
    ),
    route(api.markRefundSent, (call) =>
      actOnOrder(call, ['supplier'], (tx, order) =>
        markRefundSent(tx, order, call.body, call.user.id),
      ),
    ),
    route(api.markRefundReceived, (call) => actOnOrder(call, ['customer'], markRefundReceived)),
    route(adminApi.settleClaim, (call) =>
      actOnOrder(call, ['admin'], (tx, order) => settleClaim(tx, order, call.body)),
    ),
    route(adminApi.settleRefund, (call) =>
      actOnOrder(call, ['admin'], (tx, order) => settleRefund(tx, order, call.body)),
    ),
  ],
};
