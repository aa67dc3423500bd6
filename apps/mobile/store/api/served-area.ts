import { api, HOUR, SECOND } from '@water/core';
import { call, serverApi } from './server';

export const { useGetServedAreaQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getServedArea: build.query({
      ...call(api.getServedArea, { background: true }),
      keepUnusedDataFor: HOUR / SECOND,
    }),
  }),
});
