import { api } from '@water/core';
import { changesOrder } from './orders';
import { call, serverApi } from './server';

export const driverApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({
      ...call(api.listOrders, { background: true }),
      providesTags: ['Orders'],
    }),
    startDelivery: build.mutation({ ...call(api.startDelivery), ...changesOrder }),
    collectCash: build.mutation({
      ...call(api.collectCash, { background: true }),
      ...changesOrder,
    }),
  }),
});

export const { useListTasksQuery, useStartDeliveryMutation } = driverApi;
