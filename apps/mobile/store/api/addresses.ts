import { api } from '@water/core';
import { call, serverApi } from './server';

/** A quote's floor charge and reach depend on the address. */
const changesAddress = { invalidatesTags: ['Addresses', 'Quote'] } as const;

export const {
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listAddresses: build.query({ ...call(api.listAddresses), providesTags: ['Addresses'] }),
    createAddress: build.mutation({ ...call(api.createAddress), ...changesAddress }),
    updateAddress: build.mutation({ ...call(api.updateAddress), ...changesAddress }),
    deleteAddress: build.mutation({ ...call(api.deleteAddress), ...changesAddress }),
  }),
});
