import { api } from '@water/core';
import { changesOrder } from './orders';
import { call, serverApi } from './server';

export const {
  useQuoteOrderQuery,
  useListOffersQuery,
  usePlaceOrderMutation,
  useFindPlacedOrderQuery,
  useReorderMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    quoteOrder: build.query({ ...call(api.quoteOrder), providesTags: ['Quote'] }),
    listOffers: build.query({ ...call(api.listOffers), providesTags: ['Coupons', 'Orders'] }),
    placeOrder: build.mutation({
      ...call(api.placeOrder, { inline: ['price_changed', 'offline', 'timeout'] }),
      ...changesOrder,
      invalidatesTags: (_order, refusal) => (refusal ? ['Quote'] : []),
    }),
    findPlacedOrder: build.query({
      ...call(api.findPlacedOrder, { background: true }),
      providesTags: ['Orders'],
    }),
    reorder: build.mutation(call(api.reorder)),
  }),
});
