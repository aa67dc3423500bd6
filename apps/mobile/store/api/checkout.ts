import { api } from '@water/core';
import { asFailure, isOutage } from '@/utils/failures';
import { changesOrder } from './orders';
import { call, serverApi } from './server';

/** What a refusal shows to be out of date on other screens. */
function outdatedBy(refusal: unknown): ('Suppliers' | 'Addresses')[] {
  if (!refusal || isOutage(refusal)) return [];
  const { code } = asFailure(refusal);
  if (code === 'not_found') return ['Addresses'];
  return /^(supplier_|out_of_|price_changed)/.test(code) ? ['Suppliers'] : [];
}

export const {
  useQuoteOrderQuery,
  useListOffersQuery,
  usePlaceOrderMutation,
  useFindPlacedOrderQuery,
  useReorderMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    quoteOrder: build.query({
      ...call(api.quoteOrder),
      providesTags: ['Quote'],
      onQueryStarted: (_input, { queryFulfilled, dispatch }) =>
        void queryFulfilled.catch(({ error }: { error: unknown }) =>
          dispatch(serverApi.util.invalidateTags(outdatedBy(error))),
        ),
    }),
    listOffers: build.query({ ...call(api.listOffers), providesTags: ['Coupons', 'Orders'] }),
    placeOrder: build.mutation({
      ...call(api.placeOrder, {
        inline: ['price_changed', 'retry_key_reused', 'offline', 'timeout'],
      }),
      ...changesOrder,
      invalidatesTags: (_order, refusal) => (refusal ? ['Quote', ...outdatedBy(refusal)] : []),
    }),
    findPlacedOrder: build.query({
      ...call(api.findPlacedOrder, { background: true }),
      providesTags: ['Orders'],
    }),
    reorder: build.mutation({
      ...call(api.reorder, { inline: true }),
      invalidatesTags: (_reorder, refusal) => outdatedBy(refusal),
    }),
  }),
});
