import { api } from '@water/core';
import { call, serverApi } from './server';

export const driverApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({
      ...call(api.getRound, { background: true }),
      providesTags: ['Orders'],
    }),
  }),
});

export const { useListTasksQuery } = driverApi;
