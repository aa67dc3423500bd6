import { api } from '@water/core';
import { everyPage } from './every-page';
import { call, removal, serverApi } from './server';

export const {
  useListTeamQuery,
  useLazyListTeamQuery,
  useListTeamInvitationsQuery,
  useInviteMemberMutation,
  useRevokeInvitationMutation,
  useRemoveMemberMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listTeam: build.query({ ...everyPage(api.listTeam), providesTags: ['Team'] }),
    listTeamInvitations: build.query({
      ...everyPage(api.listTeamInvitations),
      providesTags: ['Team'],
    }),
    inviteMember: build.mutation({
      ...call(api.inviteMember, { inline: true }),
      invalidatesTags: ['Team'],
    }),
    revokeInvitation: build.mutation({
      ...removal(api.revokeInvitation),
      invalidatesTags: ['Team'],
    }),
    removeMember: build.mutation({
      ...removal(api.removeMember),
      invalidatesTags: ['Team', 'Orders'],
    }),
  }),
});
