import { api } from '@water/core';
import { call, paged, removal, serverApi } from './server';

const changesBlocks = { invalidatesTags: ['Blocks'] } as const;
const changesSearches = { invalidatesTags: ['Blocks', 'Suppliers'] } as const;

export const {
  useListBlockedCustomersInfiniteQuery,
  useBlockCustomerMutation,
  useUnblockCustomerMutation,
  useListHiddenSuppliersInfiniteQuery,
  useHideSupplierMutation,
  useUnhideSupplierMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedCustomers: build.infiniteQuery({
      ...paged(api.listBlockedCustomers),
      providesTags: ['Blocks'],
    }),
    blockCustomer: build.mutation({ ...call(api.blockCustomer), ...changesBlocks }),
    unblockCustomer: build.mutation({ ...removal(api.unblockCustomer), ...changesBlocks }),
    listHiddenSuppliers: build.infiniteQuery({
      ...paged(api.listHiddenSuppliers),
      providesTags: ['Blocks'],
    }),
    hideSupplier: build.mutation({ ...call(api.hideSupplier), ...changesSearches }),
    unhideSupplier: build.mutation({ ...removal(api.unhideSupplier), ...changesSearches }),
  }),
});
