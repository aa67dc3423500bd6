import { api } from '@water/core';
import { call, orderTag, paged, serverApi } from './server';

export const { useListReviewsInfiniteQuery, useGetMyReviewQuery, useReportReviewMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.infiniteQuery({ ...paged(api.listReviews), providesTags: ['Reviews'] }),
    getMyReview: build.query({
      ...call(api.getMyReview),
      // A reply comes only as a notification.
      providesTags: (_review, _error, { id }) => [orderTag(id), 'Notifications'],
    }),
    reportReview: build.mutation(call(api.reportReview)),
  }),
});
