import { api } from '@water/core';
import { changesOrder } from './orders';
import { call, orderTag, serverApi } from './server';

export const {
  useListMyOrdersQuery,
  useGetInvoiceQuery,
  useCancelOrderMutation,
  useReissueCodeMutation,
  useClaimPaymentMutation,
  useSetRefundUpiIdMutation,
  useMarkRefundReceivedMutation,
  useRateOrderMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listMyOrders: build.query({
      ...call(api.listOrders, { background: true }),
      providesTags: ['Orders'],
    }),
    getInvoice: build.query({
      ...call(api.getInvoice),
      providesTags: (_invoice, _error, { id }) => [orderTag(id)],
    }),
    cancelOrder: build.mutation({ ...call(api.cancelOrder), ...changesOrder }),
    reissueCode: build.mutation({ ...call(api.reissueCode), ...changesOrder }),
    claimPayment: build.mutation({
      ...call(api.claimPayment, { inline: ['utr_used'] }),
      ...changesOrder,
    }),
    setRefundUpiId: build.mutation({ ...call(api.setRefundUpiId), ...changesOrder }),
    markRefundReceived: build.mutation({ ...call(api.markRefundReceived), ...changesOrder }),
    rateOrder: build.mutation({
      ...call(api.rateOrder),
      invalidatesTags: (_rating, _error, { id }) => [
        orderTag(id),
        'Orders',
        'Reviews',
        'Suppliers',
      ],
    }),
  }),
});
