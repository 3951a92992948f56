import { skipToken } from '@reduxjs/toolkit/query/react';
import { showsReaders } from '../domain/delivery';
import { addEndpoints, everyPage, paged } from './api';

const reachTags = (_data, _error, { postId }) => [
  'Live',
  'Members',
  'Invites',
  { type: 'Reach', id: postId },
];

const recipientsRequest = ({ communityId, postId, ...params }) => ({
  communityId,
  url: `/posts/${postId}/recipients`,
  params,
});

export const deliveryApi = addEndpoints(
  (build) => ({
    reach: build.query({
      query: ({ communityId, postId }) => ({ communityId, url: `/posts/${postId}/reach` }),
      providesTags: reachTags,
    }),
    postRecipients: build.infiniteQuery({ ...paged(recipientsRequest), providesTags: reachTags }),
    fetchRecipients: build.mutation({
      queryFn: (scope, _api, _options, request) => everyPage(request, recipientsRequest(scope)),
    }),
    fetchCirculation: build.mutation({
      query: ({ communityId, postId }) => ({ communityId, url: `/posts/${postId}/circulation` }),
    }),
    setReadMark: build.mutation({
      query: ({ communityId, postId, membershipId, isRead }) => ({
        communityId,
        url: `/posts/${postId}/reads/${membershipId}`,
        method: isRead ? 'put' : 'delete',
      }),
      invalidatesTags: (_data, _error, { postId }) => [{ type: 'Reach', id: postId }],
    }),
    remind: build.mutation({
      query: ({ communityId, postId, ...data }) => ({
        communityId,
        url: `/posts/${postId}/remind`,
        method: 'post',
        data,
      }),
    }),
    notificationSettings: build.query({
      query: ({ communityId }) => ({ communityId, url: '/notification-settings' }),
      providesTags: ['NotificationSettings'],
    }),
    saveNotificationSettings: build.mutation({
      query: ({ communityId, ...data }) => ({
        communityId,
        url: '/notification-settings',
        method: 'patch',
        data,
      }),
      invalidatesTags: ['NotificationSettings'],
    }),
    registerPushToken: build.mutation({ query: (data) => ({ url: '/push-tokens', method: 'post', data }) }),
  }),
  ['NotificationSettings'],
);

export const {
  usePostRecipientsInfiniteQuery,
  useFetchRecipientsMutation,
  useFetchCirculationMutation,
  useSetReadMarkMutation,
  useRemindMutation,
  useNotificationSettingsQuery,
  useSaveNotificationSettingsMutation,
} = deliveryApi;

export const useReach = (post) =>
  deliveryApi.useReachQuery(
    post && showsReaders(post) ? { communityId: post.communityId, postId: post.id } : skipToken,
  );
