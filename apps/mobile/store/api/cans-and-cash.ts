import { api } from '@water/core';
import { call, paged, serverApi } from './server';

// An order's events refetch `Orders`. A handover or a return comes as an account's change, which refetches `Team`.
const reads = { providesTags: ['Orders', 'Team'] } as const;
const writes = { invalidatesTags: ['Team'] } as const;

export const {
  useListMyCansQuery,
  useListCanHoldersInfiniteQuery,
  useReturnCansMutation,
  useGetDaySheetQuery,
  useFetchDaySheetFileMutation,
  useGetMyDayQuery,
  useRecordHandoverMutation,
  useReverseHandoverMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listMyCans: build.query({ ...call(api.listMyCans, { background: true }), ...reads }),
    listCanHolders: build.infiniteQuery({ ...paged(api.listCanHolders), ...reads }),
    returnCans: build.mutation({ ...call(api.returnCans, { inline: true }), ...writes }),
    getDaySheet: build.query({ ...call(api.getDaySheet), ...reads }),
    fetchDaySheetFile: build.mutation(call(api.downloadDaySheet)),
    getMyDay: build.query({ ...call(api.getMyDay, { background: true }), ...reads }),
    recordHandover: build.mutation({ ...call(api.recordHandover, { inline: true }), ...writes }),
    reverseHandover: build.mutation({ ...call(api.reverseHandover), ...writes }),
  }),
});
