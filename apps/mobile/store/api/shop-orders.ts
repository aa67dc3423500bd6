import { api } from '@water/core';
import { everyPage } from './every-page';
import { changesOrder } from './orders';
import { call, orderTag, serverApi } from './server';

export const {
  useListAllOrdersQuery,
  useListCodeAttemptsQuery,
  useAcceptOrderMutation,
  useRejectOrderMutation,
  useAssignDriverMutation,
  useFailOrderMutation,
  useConfirmPaymentMutation,
  useMarkRefundSentMutation,
  useAcknowledgeLockMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listAllOrders: build.query({ ...everyPage(api.listOrders), providesTags: ['Orders'] }),
    listCodeAttempts: build.query({
      ...everyPage(api.listCodeAttempts),
      providesTags: (_attempts, _error, input) => (input ? [orderTag(input.id)] : []),
    }),
    acceptOrder: build.mutation({
      ...call(api.acceptOrder, { inline: ['out_of_stock'] }),
      ...changesOrder,
    }),
    rejectOrder: build.mutation({ ...call(api.rejectOrder), ...changesOrder }),
    acknowledgeLock: build.mutation({ ...call(api.acknowledgeLock), ...changesOrder }),
    // These are sent from a sheet, which would cover a toast.
    assignDriver: build.mutation({ ...call(api.assignDriver, { inline: true }), ...changesOrder }),
    failOrder: build.mutation({ ...call(api.failOrder, { inline: true }), ...changesOrder }),
    confirmPayment: build.mutation({
      ...call(api.confirmPayment, { inline: true }),
      ...changesOrder,
    }),
    markRefundSent: build.mutation({
      ...call(api.markRefundSent, { inline: true }),
      ...changesOrder,
    }),
  }),
});
