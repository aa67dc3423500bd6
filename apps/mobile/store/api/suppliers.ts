import type { fakeBaseQuery, TypedUseInfiniteQueryHookResult } from '@reduxjs/toolkit/query/react';
import { api, type Input, type Reply, type SupplierCard } from '@water/core';
import { isGone, type Failure } from '@/utils/failures';
import { agrees } from '@/utils/suppliers';
import { shelfSeen } from '../slices/cart';
import { call, paged, serverApi } from './server';

export type SearchQuery = TypedUseInfiniteQueryHookResult<
  Reply<typeof api.searchSuppliers>,
  Input<typeof api.searchSuppliers>,
  string,
  ReturnType<typeof fakeBaseQuery<Failure>>
>;

const SEARCHES = { type: 'Suppliers', id: 'searches' } as const;

const searches = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchSuppliers: build.infiniteQuery({
      ...paged(api.searchSuppliers),
      providesTags: [SEARCHES],
    }),
  }),
});

export const { useSearchSuppliersInfiniteQuery } = searches;

type State = Parameters<typeof searches.util.selectInvalidatedBy>[0];

function cardsHeld(state: State): SupplierCard[] {
  return searches.util
    .selectCachedArgsForQuery(state, 'searchSuppliers')
    .flatMap((asked) => searches.endpoints.searchSuppliers.select(asked)(state).data?.pages ?? [])
    .flatMap(({ items }) => items);
}

export const { useGetSupplierQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getSupplier: build.query({
      ...call(api.getSupplier),
      providesTags: ['Suppliers'],
      // What a page learns, the lists, the reviews and the cart show too.
      async onQueryStarted(_input, { queryFulfilled, dispatch, getState, getCacheEntry }) {
        const before = getCacheEntry().data;
        const { invalidateTags } = serverApi.util;
        const outcome = await queryFulfilled.catch(({ error }: { error: unknown }) => {
          if (isGone(error)) dispatch(invalidateTags([SEARCHES]));
        });
        if (!outcome) return;
        const page = outcome.data;
        dispatch(shelfSeen(page));
        if (cardsHeld(getState()).some((card) => card.id === page.id && !agrees(card, page))) {
          dispatch(invalidateTags([SEARCHES]));
        }
        if (before && before.starCounts.join() !== page.starCounts.join()) {
          dispatch(invalidateTags(['Reviews']));
        }
      },
    }),
  }),
});
