import { api } from '@water/core';
import { call, serverApi } from './server';

/** A quote's floor charge and reach depend on the address. */
const changesAddress = { invalidatesTags: ['Addresses', 'Quote'] } as const;

const addressReads = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listAddresses: build.query({ ...call(api.listAddresses), providesTags: ['Addresses'] }),
  }),
});

export const { useListAddressesQuery } = addressReads;

export const { useCreateAddressMutation, useUpdateAddressMutation, useDeleteAddressMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      createAddress: build.mutation({
        ...call(api.createAddress),
        ...changesAddress,
        // Listed at once, or the cart would price another address until the list is fetched again.
        async onQueryStarted(_input, { dispatch, queryFulfilled }) {
          const saved = (await queryFulfilled.catch(() => undefined))?.data;
          if (!saved) return;
          dispatch(
            addressReads.util.updateQueryData('listAddresses', undefined, (list) => {
              list.items = [saved, ...list.items.filter(({ id }) => id !== saved.id)];
            }),
          );
        },
      }),
      updateAddress: build.mutation({
        ...call(api.updateAddress, { inline: ['edit_conflict'] }),
        ...changesAddress,
      }),
      deleteAddress: build.mutation({
        ...call(api.deleteAddress, { inline: ['not_found'] }),
        ...changesAddress,
      }),
    }),
  });
