import { api, DAY } from '@water/core';
import { expireRows } from '../../platform/database/expiry';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { retryKeys } from '../orders/tables';
import { findEarlierOrder, placeOrder } from './place-once';
import { quoteBasket } from './quote';
import { reorder } from './reorder';

export const checkout: Feature = {
  routes: [
    route(api.quoteOrder, (call) => quoteBasket(call, call.user.id, call.body)),
    route(api.placeOrder, placeOrder),
    route(api.findPlacedOrder, async (call) => ({ order: await findEarlierOrder(call) })),
    route(api.reorder, reorder),
  ],
  jobs: [expireRows('forget retry keys', retryKeys.createdAt, 7 * DAY)],
};
