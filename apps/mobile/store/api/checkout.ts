import { api } from '@water/core';
import { changesOrder } from './orders';
import { call, serverApi } from './server';

export const { useQuoteOrderQuery, useListOffersQuery, usePlaceOrderMutation, useReorderMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      quoteOrder: build.query({ ...call(api.quoteOrder), providesTags: ['Quote'] }),
      listOffers: build.query({ ...call(api.listOffers), providesTags: ['Coupons', 'Orders'] }),
      placeOrder: build.mutation({
        ...call(api.placeOrder, { inline: ['price_changed', 'offline', 'timeout'] }),
        ...changesOrder,
        invalidatesTags: (_order, refusal) => (refusal ? ['Quote'] : []),
      }),
      reorder: build.mutation(call(api.reorder)),
    }),
  });
