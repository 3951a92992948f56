import { LIMITS } from '../domain/limits';
import { addEndpoints, api, onSuccess, paged } from './api';

const params = { limit: LIMITS.maxPageSize };

export const {
  useCommunitiesInfiniteQuery,
  useDeletedCommunitiesQuery,
  useRegistrationQuery,
  useRegisterCommunityMutation,
  useChangeCommunityMutation,
  useDeleteCommunityMutation,
  useRestoreCommunityMutation,
  useSetupQuery,
} = addEndpoints((build) => ({
  communities: build.infiniteQuery({
    ...paged(() => ({ url: '/communities', params })),
    providesTags: ['Communities'],
  }),
  deletedCommunities: build.query({
    query: () => ({ url: '/deleted-communities', params }),
    providesTags: ['Communities'],
  }),
  registration: build.query({ query: () => ({ url: '/registration' }), providesTags: ['Me'] }),
  registerCommunity: build.mutation({
    query: (data) => ({ method: 'post', url: '/communities', data }),
    invalidatesTags: ['Communities'],
  }),
  changeCommunity: build.mutation({
    query: ({ communityId, ...data }) => ({ method: 'patch', communityId, data }),
    onQueryStarted: onSuccess(({ communityId }, community) =>
      api.util.updateQueryData('community', { communityId }, () => community),
    ),
    invalidatesTags: (_, error) => (error ? ['Community'] : []),
  }),
  deleteCommunity: build.mutation({
    query: ({ communityId, ...data }) => ({ method: 'delete', communityId, data }),
    invalidatesTags: ['Communities'],
  }),
  restoreCommunity: build.mutation({
    query: (id) => ({ method: 'post', url: `/deleted-communities/${id}/restore` }),
    invalidatesTags: ['Communities'],
  }),
  setup: build.query({
    query: ({ communityId }) => ({ communityId, url: '/setup' }),
    providesTags: ['Groups', 'Members', 'Invites', 'JoinLinks'],
  }),
}));
