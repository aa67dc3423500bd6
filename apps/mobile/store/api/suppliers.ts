import type { fakeBaseQuery, TypedUseInfiniteQueryHookResult } from '@reduxjs/toolkit/query/react';
import { api, type Input, type Reply } from '@water/core';
import { isGone, type Failure } from '@/utils/failures';
import { call, paged, serverApi } from './server';

export type SearchQuery = TypedUseInfiniteQueryHookResult<
  Reply<typeof api.searchSuppliers>,
  Input<typeof api.searchSuppliers>,
  string,
  ReturnType<typeof fakeBaseQuery<Failure>>
>;

const SEARCHES = { type: 'Suppliers', id: 'searches' } as const;

export const { useSearchSuppliersInfiniteQuery, useGetSupplierQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchSuppliers: build.infiniteQuery({
      ...paged(api.searchSuppliers),
      providesTags: [SEARCHES],
    }),
    getSupplier: build.query({
      ...call(api.getSupplier),
      providesTags: ['Suppliers'],
      // A supplier found to be gone leaves the lists too.
      onQueryStarted: (_input, { queryFulfilled, dispatch }) =>
        void queryFulfilled.catch(({ error }: { error: unknown }) => {
          if (isGone(error)) dispatch(serverApi.util.invalidateTags([SEARCHES]));
        }),
    }),
  }),
});
