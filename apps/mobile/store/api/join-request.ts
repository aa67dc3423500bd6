import { api } from '@water/core';
import { call, removal, serverApi } from './server';

// A request ends as an invitation, so the two are refetched together.
const changesRequest = { invalidatesTags: ['Invitations'] } as const;

export const { useGetJoinRequestQuery, useAskToJoinMutation, useWithdrawJoinRequestMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      getJoinRequest: build.query({ ...call(api.getJoinRequest), providesTags: ['Invitations'] }),
      askToJoin: build.mutation({ ...call(api.askToJoin), ...changesRequest }),
      withdrawJoinRequest: build.mutation({
        ...removal(api.withdrawJoinRequest),
        ...changesRequest,
      }),
    }),
  });
