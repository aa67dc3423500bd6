import { api } from '@water/core';
import { call, removal, serverApi } from './server';

export const accountApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getServiceInfo: build.query(call(api.getServiceInfo, { background: true })),
    requestSmsCode: build.mutation(call(api.requestSmsCode, { inline: true })),
    verifySmsCode: build.mutation(call(api.verifySmsCode, { inline: true })),
    getMe: build.query({ ...call(api.getMe, { background: true }), providesTags: ['Me'] }),
    updateMe: build.mutation({
      ...call(api.updateMe),
      // It may have been saved, with only the reply lost.
      invalidatesTags: (_user, error) => (error ? ['Me'] : []),
    }),
    // Fetched again even on failure, since a lost reply may hide a move that was made.
    changePhone: build.mutation({
      ...call(api.changePhone, { inline: true }),
      invalidatesTags: ['Me'],
    }),
    listMyInvitations: build.query({
      ...call(api.listMyInvitations, { background: true }),
      providesTags: ['Invitations'],
    }),
    acceptInvitation: build.mutation({
      ...call(api.acceptInvitation, { inline: true }),
      invalidatesTags: ['Invitations'],
    }),
    declineInvitation: build.mutation({
      ...removal(api.declineInvitation, { inline: true }),
      invalidatesTags: ['Invitations'],
    }),
    leaveTeam: build.mutation({ ...removal(api.leaveTeam), invalidatesTags: ['Me'] }),
  }),
});

export const {
  useGetServiceInfoQuery,
  useRequestSmsCodeMutation,
  useVerifySmsCodeMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useChangePhoneMutation,
  useListMyInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useLeaveTeamMutation,
} = accountApi;
