import { api } from '@water/core';
import { call, orderTag, paged, serverApi } from './server';

export const {
  useGetTrackingQuery,
  useListMessagesInfiniteQuery,
  useMarkMessagesReadMutation,
  useListNotificationsInfiniteQuery,
  useCountUnreadQuery,
  useMarkNotificationsReadMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getTracking: build.query({
      ...call(api.getTracking, { background: true }),
      providesTags: (_tracking, _error, { id }) => [orderTag(id)],
    }),
    listMessages: build.infiniteQuery({
      ...paged(api.listMessages),
      providesTags: (_pages, _error, { id }) => ['Messages', orderTag(id)],
    }),
    markMessagesRead: build.mutation(call(api.markMessagesRead, { background: true })),
    listNotifications: build.infiniteQuery({
      ...paged(api.listNotifications),
      providesTags: ['Notifications'],
    }),
    countUnread: build.query({
      ...call(api.listNotifications, { background: true }),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation({
      ...call(api.markNotificationsRead, { background: true }),
      invalidatesTags: (_done, error) => (error ? [] : ['Notifications']),
    }),
  }),
});
