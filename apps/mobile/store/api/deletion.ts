import { api, type Deletion, type MyDataForm } from '@water/core';
import { call, removal, serverApi } from './server';

const readPending = call(api.getDeletion);
const downloads = { page: api.downloadMyDataPage, json: api.downloadMyData };
const changesRequest = { invalidatesTags: ['Deletion', 'Me', 'Quote'] } as const;

export const {
  useGetDeletionQuery,
  usePreviewDeletionQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useFetchMyDataMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null while nothing is pending. */
    getDeletion: build.query<Deletion | null, void>({
      async queryFn(input, context) {
        const outcome = await readPending.queryFn(input, context);
        return 'error' in outcome && outcome.error.code === 'not_found' ? { data: null } : outcome;
      },
      providesTags: ['Deletion'],
    }),
    previewDeletion: build.query({
      ...call(api.previewDeletion),
      providesTags: ['Deletion', 'Orders', 'Addresses'],
    }),
    requestDeletion: build.mutation({
      ...call(api.requestDeletion, { inline: true }),
      ...changesRequest,
    }),
    withdrawDeletion: build.mutation({ ...removal(api.withdrawDeletion), ...changesRequest }),
    // A mutation, so that the reply is not cached.
    fetchMyData: build.mutation({
      queryFn: (form: MyDataForm, context) => call(downloads[form]).queryFn(undefined, context),
    }),
  }),
});
