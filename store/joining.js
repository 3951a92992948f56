import { LIMITS } from '../domain/limits';
import { addEndpoints, paged } from './api';
import { DELETION } from './request';

const params = { limit: LIMITS.maxPageSize };

export const {
  useJoinLinksInfiniteQuery,
  useJoinLinkQuery,
  useCreateJoinLinkMutation,
  useExtendJoinLinkMutation,
  useRevokeJoinLinkMutation,
  useJoinRequestsInfiniteQuery,
  useJoinRequestSummaryQuery,
  useDecideJoinRequestsMutation,
  useJoinLinkByTokenQuery,
  useMyJoinRequestsQuery,
  useAskToJoinMutation,
  useWithdrawJoinRequestMutation,
} = addEndpoints((build) => {
  const changeLinks = (query) => build.mutation({ query, invalidatesTags: ['JoinLinks'] });
  const changeRequests = (query) => build.mutation({ query, invalidatesTags: ['JoinRequests'] });
  const readRequests = (query) => build.query({ query, providesTags: ['JoinRequests', 'Live'] });
  return {
    joinLinks: build.infiniteQuery({
      ...paged(({ communityId }) => ({ communityId, url: '/join-links', params })),
      providesTags: ['JoinLinks', 'Groups'],
    }),
    joinLink: build.query({
      query: ({ communityId, id }) => ({ communityId, url: `/join-links/${encodeURIComponent(id)}` }),
      providesTags: ['JoinLinks', 'Groups'],
    }),
    createJoinLink: changeLinks(({ communityId, ...data }) => ({
      communityId,
      url: '/join-links',
      method: 'post',
      data,
    })),
    extendJoinLink: changeLinks(({ communityId, id }) => ({
      communityId,
      url: `/join-links/${id}/extend`,
      method: 'post',
    })),
    revokeJoinLink: changeLinks(({ communityId, id }) => ({
      communityId,
      url: `/join-links/${id}`,
      ...DELETION,
    })),
    joinRequests: build.infiniteQuery({
      ...paged(({ communityId }) => ({ communityId, url: '/join-requests', params })),
      providesTags: ['JoinRequests', 'Live'],
    }),
    joinRequestSummary: readRequests(({ communityId }) => ({ communityId, url: '/join-requests/summary' })),
    decideJoinRequests: changeRequests(({ communityId, decision, ...data }) => ({
      communityId,
      url: `/join-requests/${decision}`,
      method: 'post',
      data,
    })),
    joinLinkByToken: readRequests((token) => ({
      url: '/join-links/look-up',
      method: 'post',
      data: { token },
    })),
    myJoinRequests: readRequests(() => ({ url: '/join-requests', params })),
    askToJoin: changeRequests((data) => ({ url: '/join-requests', method: 'post', data })),
    withdrawJoinRequest: changeRequests((id) => ({ url: `/join-requests/${id}`, method: 'delete' })),
  };
});
