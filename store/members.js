import { addEndpoints, api, onSuccess, paged } from './api';
import { DELETION } from './request';

const PAGE_SIZE = 100;
const DIRECTORY_TAGS = ['Members', 'Groups'];
const CHANGED_TAGS = [...DIRECTORY_TAGS, 'Profile', 'Invites'];

export const readAt =
  (url) =>
  ({ communityId, ...params }) => ({ communityId, url, params: { limit: PAGE_SIZE, ...params } });

const urlOf = (path, id) => path.replace(':id', encodeURIComponent(id));

/** Options for a query of the entry whose `id` fills `:id` in the path. */
export const entryAt = (path) => ({
  query: ({ communityId, id }) => ({ communityId, url: urlOf(path, id) }),
  providesTags: ['Members', 'Live'],
});

/** Options for a write to the directory. A refused one refetches too, which shows what has changed meanwhile. */
export const directoryChange = (method, path) => ({
  query: ({ communityId, id, ...data }) => ({ communityId, url: urlOf(path, id), method, data }),
  invalidatesTags: CHANGED_TAGS,
});

export const directoryDeletion = (path) => ({
  query: ({ communityId, id, ...params }) => ({ communityId, url: urlOf(path, id), params, ...DELETION }),
  invalidatesTags: CHANGED_TAGS,
});

export const {
  useMembersInfiniteQuery,
  useLazyMemberIdsQuery,
  useMemberQuery,
  useSaveProfileMutation,
  useLeaveCommunityMutation,
  useAddMemberMutation,
  useChangeMemberMutation,
  useInviteMemberMutation,
  useRelistMemberMutation,
  useMergeMembersMutation,
  useEraseMemberMutation,
  useRemoveMemberMutation,
  useRegroupMembersMutation,
  useRemoveMembersMutation,
  useActionLogInfiniteQuery,
} = addEndpoints((build) => ({
  members: build.infiniteQuery({ ...paged(readAt('/members')), providesTags: ['Members', 'Live'] }),
  memberIds: build.query({ query: readAt('/members/ids') }),
  member: build.query(entryAt('/members/:id')),
  saveProfile: build.mutation({
    ...directoryChange('put', '/profile'),
    onQueryStarted: onSuccess(({ communityId }, profile) =>
      api.util.updateQueryData('profile', { communityId }, () => profile),
    ),
  }),
  leaveCommunity: build.mutation({
    query: ({ communityId }) => ({ communityId, url: '/profile', method: 'delete' }),
    invalidatesTags: ['Communities'],
  }),
  addMember: build.mutation(directoryChange('post', '/members')),
  changeMember: build.mutation(directoryChange('patch', '/members/:id')),
  inviteMember: build.mutation(directoryChange('post', '/members/:id/invite')),
  relistMember: build.mutation(directoryChange('post', '/members/:id/relist')),
  mergeMembers: build.mutation(directoryChange('post', '/members/:id/merge')),
  eraseMember: build.mutation(directoryChange('post', '/members/:id/erase')),
  removeMember: build.mutation(directoryDeletion('/members/:id')),
  regroupMembers: build.mutation(directoryChange('post', '/members/regroup')),
  removeMembers: build.mutation(directoryChange('post', '/members/remove')),
  actionLog: build.infiniteQuery({ ...paged(readAt('/log')), providesTags: DIRECTORY_TAGS }),
}));
