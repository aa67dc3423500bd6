import { api } from '@water/core';
import { call, serverApi } from './server';

export const { useGetUsualQuery, useGetMonthQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getUsual: build.query({
      ...call(api.getUsual, { background: true }),
      providesTags: ['Orders', 'Suppliers', 'Quote'],
    }),
    getMonth: build.query({
      ...call(api.getMonth, { background: true }),
      providesTags: ['Orders'],
    }),
  }),
});
