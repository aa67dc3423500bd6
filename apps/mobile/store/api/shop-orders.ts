import { api, field, isUnderWay, type Order } from '@water/core';
import { everyPage } from './every-page';
import { actsOnOrder } from './order-action';
import { call, orderTag, serverApi } from './server';

const isPaid = ({ paymentStatus }: Order): boolean => paymentStatus === 'paid';
const closedFor = (order: Order, { reason }: { reason: string }): boolean =>
  order.cancelReason === field.reason.parse(reason);
// A sheet would cover a toast.
const fromSheet = { inline: true } as const;

export const {
  useListOrderMoneyQuery,
  useRecordCashMutation,
  useListAllOrdersQuery,
  useListCodeAttemptsQuery,
  useAcceptOrderMutation,
  useRejectOrderMutation,
  useTakeOrdersMutation,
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
    listOrderMoney: build.query({
      ...call(api.listOrderMoney),
      providesTags: (_entries, _error, { id }) => [orderTag(id)],
    }),
    acceptOrder: build.mutation(
      actsOnOrder(api.acceptOrder, isUnderWay, { inline: ['out_of_stock'] }),
    ),
    takeOrders: build.mutation({
      ...call(api.takeOrders),
      invalidatesTags: ['Orders', 'Order', 'Team'],
    }),
    rejectOrder: build.mutation(actsOnOrder(api.rejectOrder, closedFor)),
    acknowledgeLock: build.mutation(actsOnOrder(api.acknowledgeLock, (order) => !order.lockAlert)),
    assignDriver: build.mutation(
      actsOnOrder(
        api.assignDriver,
        (order, { driverId }) => isUnderWay(order) && order.driverId === driverId,
        fromSheet,
      ),
    ),
    failOrder: build.mutation(actsOnOrder(api.failOrder, closedFor, fromSheet)),
    confirmPayment: build.mutation(actsOnOrder(api.confirmPayment, isPaid, fromSheet)),
    recordCash: build.mutation(
      actsOnOrder(
        api.collectCash,
        (order, { emptiesReturned }) =>
          isPaid(order) && (emptiesReturned === undefined || order.emptiesConfirmed),
        fromSheet,
      ),
    ),
    markRefundSent: build.mutation(
      actsOnOrder(
        api.markRefundSent,
        ({ refund }) => refund?.status === 'sent' || refund?.status === 'received',
        fromSheet,
      ),
    ),
  }),
});
