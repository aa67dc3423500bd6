import { api } from '@water/core';
import { call, paged, removal, serverApi } from './server';

export const {
  useListProductsInfiniteQuery,
  useGetProductQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.infiniteQuery({ ...paged(api.listProducts), providesTags: ['Products'] }),
    // Read afresh for each edit, and never under the fingers of whoever is editing.
    getProduct: build.query({ ...call(api.getProduct), keepUnusedDataFor: 0 }),
    createProduct: build.mutation({ ...call(api.createProduct), invalidatesTags: ['Products'] }),
    updateProduct: build.mutation({
      ...call(api.updateProduct, { inline: ['stock_changed', 'edit_conflict'] }),
      invalidatesTags: ['Products'],
    }),
    deleteProduct: build.mutation({ ...removal(api.deleteProduct), invalidatesTags: ['Products'] }),
  }),
});
