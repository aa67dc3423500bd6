import { api } from '@water/core';
import { call, serverApi } from './server';

export const { useFindPlacesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({ findPlaces: build.query(call(api.findPlaces, { background: true })) }),
});
