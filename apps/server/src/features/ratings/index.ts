import { ratingEndpoints as api } from '@water/core';
import { adminApi as admin } from '@water/core/admin';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { refuseIfSuspended } from '../../platform/principal';
import { dismissReports, listAllReviews, moderate } from './moderation';
import { listPatterns, patternJob } from './patterns';
import { rateOrder } from './rate';
import {
  listPublicReviews,
  listReviews,
  readOwnReview,
  replyToReview,
  reportReview,
} from './reviews';

export const ratings: Feature = {
  routes: [
    route(api.rateOrder, ({ transact, user, params, body }) => {
      refuseIfSuspended(user);
      return transact((tx) => rateOrder(tx, user, params.id, body));
    }),
    route(api.getMyReview, ({ db, user, params }) => readOwnReview(db, user.id, params.id)),
    route(api.listReviews, (call) => listPublicReviews(call, call.params.id, call.query)),
    route(api.listShopReviews, ({ db, user, query }) => listReviews(db, user.supplierId, query)),
    route(api.replyToReview, ({ transact, user, params, body }) =>
      transact((tx) => replyToReview(tx, user, params.id, body.text)),
    ),
    route(api.reportReview, async ({ transact, user, params, body }) => {
      refuseIfSuspended(user);
      await transact((tx) => reportReview(tx, user.id, params.id, body.reason));
      return {};
    }),

    route(admin.listAllReviews, ({ db, query }) => listAllReviews(db, query)),
    route(admin.hideReview, ({ transact, params, body }) =>
      transact((tx) => moderate(tx, params.id, 'hidden', body.reason)),
    ),
    route(admin.voidReview, ({ transact, params, body }) =>
      transact((tx) => moderate(tx, params.id, 'void', body.reason)),
    ),
    route(admin.dismissReports, ({ transact, params, body }) =>
      transact((tx) => dismissReports(tx, params.id, body.upTo)),
    ),
    route(admin.listPatterns, listPatterns),
  ],
  jobs: [patternJob],
};
