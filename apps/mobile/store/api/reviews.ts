import { api } from '@water/core';
import { call, orderTag, paged, serverApi } from './server';

export const { useListReviewsInfiniteQuery, useGetMyReviewQuery, useReportReviewMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      listReviews: build.infiniteQuery({ ...paged(api.listReviews), providesTags: ['Reviews'] }),
      getMyReview: build.query({
        ...call(api.getMyReview),
        providesTags: (_review, _error, { id }) => [orderTag(id), 'Reviews'],
      }),
      reportReview: build.mutation(call(api.reportReview)),
    }),
  });
