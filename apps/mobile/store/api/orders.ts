import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { api, type Order } from '@water/core';
import { call, orderTag, paged, serverApi } from './server';

const orderReads = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery({ ...paged(api.listOrders), providesTags: ['Orders'] }),
    getOrder: build.query({
      ...call(api.getOrder),
      providesTags: (_order, _error, { id }) => [orderTag(id)],
    }),
  }),
});

export const { useListOrdersInfiniteQuery, useGetOrderQuery } = orderReads;

/** Puts an order that the server has just sent where `useGetOrderQuery` reads it. */
export function showOrder(order: Order): UnknownAction {
  const entry = { endpointName: 'getOrder', arg: { id: order.id }, value: order } as const;
  return orderReads.util.upsertQueryEntries([entry]);
}

export interface Lifecycle<Data = Order> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- RTK's own type for this dispatch
  dispatch: ThunkDispatch<any, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Data }>;
}

/**
 * For a mutation that replies with the order. The reply shows at once; a refusal refetches too,
 * since it usually means that the screen was behind.
 */
export const changesOrder = {
  async onQueryStarted(input: object, { dispatch, queryFulfilled }: Lifecycle): Promise<void> {
    const order = (await queryFulfilled.catch(() => undefined))?.data;
    if (order) dispatch(showOrder(order));
    const own = 'id' in input ? [orderTag(String(input.id))] : [];
    dispatch(serverApi.util.invalidateTags(['Orders', ...own]));
  },
};
