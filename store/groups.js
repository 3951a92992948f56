import { addEndpoints, everyPage } from './api';

const groupsApi = addEndpoints((build) => ({
  groups: build.query({
    queryFn: ({ communityId }, _api, _options, request) =>
      everyPage(request, { communityId, url: '/groups', params: { includeArchived: true } }),
    providesTags: ['Groups', 'Live'],
  }),
  createGroup: build.mutation({
    query: ({ communityId, ...data }) => ({ communityId, url: '/groups', method: 'post', data }),
    invalidatesTags: ['Groups'],
  }),
  changeGroup: build.mutation({
    query: ({ communityId, groupId, ...data }) => ({
      communityId,
      url: `/groups/${groupId}`,
      method: 'patch',
      data,
    }),
    invalidatesTags: ['Groups', 'Profile', 'Members'],
  }),
  orderGroups: build.mutation({
    query: ({ communityId, ...data }) => ({ communityId, url: '/groups/order', method: 'put', data }),
    invalidatesTags: ['Groups'],
  }),
}));

export const { useCreateGroupMutation, useChangeGroupMutation, useOrderGroupsMutation } = groupsApi;
const { useGroupsQuery } = groupsApi;

// Rows of long lists call useGroups as they scroll into view; socket events keep it fresh in between.
const FRESH_SECONDS = 30;

/** `groups` are the live ones in order, and `archivedGroups` the rest, latest first. `groupName` knows both. */
export function useGroups(communityId) {
  const query = useGroupsQuery({ communityId }, { refetchOnMountOrArgChange: FRESH_SECONDS });
  const all = query.currentData ?? [];
  return {
    groups: all.filter((group) => !group.archived),
    archivedGroups: all
      .filter((group) => group.archived)
      .sort((a, b) => b.archivedAt.localeCompare(a.archivedAt)),
    groupName: (groupId) => all.find((group) => group.id === groupId)?.name ?? '',
    query,
  };
}
