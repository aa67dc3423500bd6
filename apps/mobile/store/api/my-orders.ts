import { api, field, hasOpenClaim, isOpenStatus } from '@water/core';
import { actsOnOrder } from './order-action';
import { call, orderTag, serverApi } from './server';

export const {
  useListMyOrdersQuery,
  useGetInvoiceQuery,
  useCancelOrderMutation,
  useReissueCodeMutation,
  useConfirmReceiptMutation,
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
    cancelOrder: build.mutation(
      actsOnOrder(api.cancelOrder, ({ status }) => status === 'cancelled'),
    ),
    reissueCode: build.mutation(
      actsOnOrder(api.reissueCode, (order) => isOpenStatus(order.status) && !order.codeLocked),
    ),
    confirmReceipt: build.mutation(
      actsOnOrder(api.confirmReceipt, ({ farDelivery }) => farDelivery === 'confirmed'),
    ),
    claimPayment: build.mutation(
      actsOnOrder(
        api.claimPayment,
        (order, { utr }) =>
          order.paymentStatus === 'paid' || (hasOpenClaim(order) && order.upiRef === utr),
        { inline: ['utr_used'] },
      ),
    ),
    setRefundUpiId: build.mutation(
      actsOnOrder(
        api.setRefundUpiId,
        ({ refund }, { upiId }) => refund?.upiId === field.upiId.parse(upiId),
      ),
    ),
    markRefundReceived: build.mutation(
      actsOnOrder(api.markRefundReceived, ({ refund }) => refund?.status === 'received'),
    ),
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
