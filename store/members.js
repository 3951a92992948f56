import { addEndpoints, api, onSuccess, paged } from './api';

const PAGE_SIZE = 100;
const ROLL_TAGS = ['Members', 'Groups'];

const readAt =
  (url) =>
  ({ communityId, ...params }) => ({ communityId, url, params: { limit: PAGE_SIZE, ...params } });

const memberUrl = (membershipId) => `/members/${encodeURIComponent(membershipId)}`;

const rollChange = (method, url) => ({
  query: ({ communityId, ...data }) => ({ communityId, url, method, data }),
  invalidatesTags: [...ROLL_TAGS, 'Profile'],
});

export const {
  useMembersInfiniteQuery,
  useLazyMemberIdsQuery,
  useMemberQuery,
  useSaveProfileMutation,
  useLeaveCommunityMutation,
  useChangeRoleMutation,
  useRegroupMembersMutation,
  useRemoveMembersMutation,
  useActionLogInfiniteQuery,
} = addEndpoints((build) => ({
  members: build.infiniteQuery({ ...paged(readAt('/members')), providesTags: ['Members', 'Live'] }),
  memberIds: build.query({ query: readAt('/members/ids') }),
  member: build.query({
    query: ({ communityId, membershipId }) => ({ communityId, url: memberUrl(membershipId) }),
    providesTags: ['Members', 'Live'],
  }),
  saveProfile: build.mutation({
    ...rollChange('put', '/profile'),
    onQueryStarted: onSuccess(({ communityId }, profile) =>
      api.util.updateQueryData('profile', { communityId }, () => profile),
    ),
  }),
  leaveCommunity: build.mutation({
    query: ({ communityId }) => ({ communityId, url: '/profile', method: 'delete' }),
    invalidatesTags: ['Communities'],
  }),
  changeRole: build.mutation({
    query: ({ communityId, membershipId, role }) => ({
      communityId,
      url: memberUrl(membershipId),
      method: 'patch',
      data: { role },
    }),
    invalidatesTags: ['Members', 'Profile'],
  }),
  regroupMembers: build.mutation(rollChange('post', '/members/regroup')),
  removeMembers: build.mutation(rollChange('post', '/members/remove')),
  actionLog: build.infiniteQuery({ ...paged(readAt('/log')), providesTags: ROLL_TAGS }),
}));
