import { LIMITS } from '../domain/limits';
import { addEndpoints, api } from './api';
import { onSocketEvent } from './socket';

const groupsApi = addEndpoints((build) => ({
  groups: build.query({
    async queryFn({ communityId }, _api, _options, request) {
      const groups = [];
      let cursor;
      do {
        const params = { includeArchived: true, limit: LIMITS.maxPageSize, cursor };
        const { data, error } = await request({ communityId, url: '/groups', params });
        if (error) return { error };
        groups.push(...data.items);
        cursor = data.nextCursor;
      } while (cursor);
      return { data: groups };
    },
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

onSocketEvent('groups:update', (_, { dispatch }) => dispatch(api.util.invalidateTags(['Groups'])));

// Rows of long lists call useGroups as they scroll into view; socket events keep it fresh in between.
const FRESH_SECONDS = 30;

/** `groups` are the live ones in order. `groupName` knows the archived ones too. */
export function useGroups(communityId) {
  const query = useGroupsQuery({ communityId }, { refetchOnMountOrArgChange: FRESH_SECONDS });
  const all = query.currentData ?? [];
  return {
    groups: all.filter((group) => !group.archived),
    groupName: (groupId) => all.find((group) => group.id === groupId)?.name ?? '',
    query,
  };
}
