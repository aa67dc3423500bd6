import { api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { couponAdminRoutes } from './admin-routes';
import { listOffers } from './offers';

export const coupons: Feature = {
  routes: [
    route(api.listOffers, (call) => listOffers(call, call.user.id, call.query)),
    ...couponAdminRoutes,
  ],
};
