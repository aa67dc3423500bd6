import { api, type Shop } from '@water/core';
import { everyPage } from './every-page';
import type { Lifecycle } from './orders';
import { call, paged, serverApi } from './server';

const shopReads = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getShop: build.query({ ...call(api.getShop, { background: true }), providesTags: ['Shop'] }),
    listShopHistory: build.query({ ...everyPage(api.listShopHistory), providesTags: ['Shop'] }),
    listShopReviews: build.infiniteQuery({
      ...paged(api.listShopReviews),
      providesTags: ['Reviews'],
    }),
  }),
});

export const { useGetShopQuery, useListShopHistoryQuery, useListShopReviewsInfiniteQuery } =
  shopReads;

/** The reply shows at once; the refetch brings the history, or what a refusal was about. */
const changesShop = {
  async onQueryStarted(
    _input: object | void,
    { dispatch, queryFulfilled }: Lifecycle<Shop>,
  ): Promise<void> {
    const value = (await queryFulfilled.catch(() => undefined))?.data;
    if (value) dispatch(shopReads.util.updateQueryData('getShop', undefined, () => value));
    dispatch(serverApi.util.invalidateTags(['Shop']));
  },
};

export const {
  useUpdateShopMutation,
  useUploadDocumentMutation,
  useSubmitShopMutation,
  useWithdrawChangesMutation,
  useReplyToReviewMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    updateShop: build.mutation({
      ...call(api.updateShop, { inline: ['edit_conflict'] }),
      ...changesShop,
    }),
    uploadDocument: build.mutation({
      ...call(api.uploadDocument),
      ...changesShop,
    }),
    submitShop: build.mutation({ ...call(api.submitShop), ...changesShop }),
    withdrawChanges: build.mutation({ ...call(api.withdrawChanges), ...changesShop }),
    replyToReview: build.mutation({
      ...call(api.replyToReview, { inline: true }),
      invalidatesTags: ['Reviews'],
    }),
  }),
});
