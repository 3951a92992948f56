import { LIMITS } from '../domain/limits';
import { addEndpoints, paged } from './api';
import { DELETION } from './request';

const providesTags = ['Invites', 'Live'];
const invalidatesTags = ['Invites'];

export const {
  useInvitesInfiniteQuery,
  useInviteSummaryQuery,
  useInviteMutation,
  useResendInviteMutation,
  useReaddressInviteMutation,
  useRevokeInviteMutation,
  useChangeInvitesMutation,
  useMyInvitesQuery,
  useInviteByTokenQuery,
  useAcceptInviteMutation,
  useDeclineInviteMutation,
} = addEndpoints((build) => ({
  invites: build.infiniteQuery({
    ...paged(({ communityId, ...params }) => ({ communityId, url: '/invites', params })),
    providesTags,
  }),
  inviteSummary: build.query({
    query: ({ communityId }) => ({ communityId, url: '/invites/summary' }),
    providesTags,
  }),
  invite: build.mutation({
    query: ({ communityId, ...data }) => ({ communityId, url: '/invites', method: 'post', data }),
    invalidatesTags,
  }),
  changeInvites: build.mutation({
    query: ({ communityId, change, ...data }) => ({
      communityId,
      url: `/invites/${change}`,
      method: 'post',
      data,
    }),
    invalidatesTags,
  }),
  resendInvite: build.mutation({
    query: ({ communityId, id, ...data }) => ({
      communityId,
      url: `/invites/${id}/resend`,
      method: 'post',
      data,
    }),
    invalidatesTags,
  }),
  readdressInvite: build.mutation({
    query: ({ communityId, id, ...data }) => ({
      communityId,
      url: `/invites/${id}/readdress`,
      method: 'post',
      data,
    }),
    invalidatesTags,
  }),
  revokeInvite: build.mutation({
    query: ({ communityId, id }) => ({ communityId, url: `/invites/${id}`, ...DELETION }),
    invalidatesTags,
  }),
  myInvites: build.query({
    query: () => ({ url: '/invites', params: { limit: LIMITS.maxPageSize } }),
    providesTags: [...providesTags, 'Me'],
  }),
  inviteByToken: build.query({
    query: (token) => ({ url: '/invites/look-up', method: 'post', data: { token } }),
    providesTags: ['Invites', 'Me'],
  }),
  acceptInvite: build.mutation({
    query: (data) => ({ url: '/invites/accept', method: 'post', data }),
    invalidatesTags: ['Invites', 'Communities'],
  }),
  declineInvite: build.mutation({
    query: (id) => ({ url: `/invites/${id}`, method: 'delete' }),
    invalidatesTags,
  }),
}));
