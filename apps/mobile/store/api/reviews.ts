import { api } from '@water/core';
import { call, paged, serverApi } from './server';

export const { useListReviewsInfiniteQuery, useReportReviewMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.infiniteQuery({ ...paged(api.listReviews), providesTags: ['Reviews'] }),
    reportReview: build.mutation(call(api.reportReview)),
  }),
});
