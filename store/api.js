import { createApi } from '@reduxjs/toolkit/query/react';
import { LIMITS } from '../domain/limits';
import { request } from './request';

/**
 * Features add their endpoints with `addEndpoints`. A community's queries take an object with `communityId`,
 * by which its cache is purged. Queries that socket events keep fresh provide `Live`, and are fetched
 * again whenever the socket may have missed something.
 */
export const api = createApi({
  baseQuery: request,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Live',
    'Me',
    'Communities',
    'Community',
    'Profile',
    'Groups',
    'Members',
    'Invites',
    'JoinLinks',
    'JoinRequests',
    'Notices',
    'NoticeCount',
    'Posts',
    'PinnedPosts',
    'ScheduledPosts',
    'Post',
    'Reach',
    'Results',
    'Rooms',
    'Storage',
  ],
  endpoints: (build) => ({
    host: build.query({ query: () => ({ url: '/host' }) }),
    community: build.query({
      query: ({ communityId }) => ({ communityId }),
      providesTags: ['Community', 'Storage', 'Live'],
    }),
    profile: build.query({
      query: ({ communityId }) => ({ communityId, url: '/profile' }),
      providesTags: ['Profile', 'Live'],
    }),
  }),
});

export const { useHostQuery, useCommunityQuery, useProfileQuery } = api;

export const selectProfile = (state, communityId) =>
  api.endpoints.profile.select({ communityId })(state).data;

export const addEndpoints = (endpoints, addTagTypes = []) =>
  api.enhanceEndpoints({ addTagTypes }).injectEndpoints({ endpoints });

/** Options for `build.infiniteQuery` over a list route. `toRequest` turns the hook's argument into a request. */
export const paged = (toRequest) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  query({ queryArg, pageParam }) {
    const options = toRequest(queryArg);
    return { ...options, params: { ...options.params, cursor: pageParam || undefined } };
  },
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** For a `queryFn` that needs a whole list. `send` is that function's fourth argument. */
export async function everyPage(send, options) {
  const items = [];
  let cursor;
  do {
    const params = { ...options.params, limit: LIMITS.maxPageSize, cursor };
    const { data, error } = await send({ ...options, params });
    if (error) return { error };
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: items };
}

/** Changes a query's data. A reply already on its way may be older, so `change` runs again once it has come. */
export const patchQuery = (endpointName, arg, change) => (dispatch) => {
  const apply = () => dispatch(api.util.updateQueryData(endpointName, arg, change));
  apply();
  dispatch(api.util.getRunningQueryThunk(endpointName, arg))?.then(apply);
};

/** For `onQueryStarted`: dispatches `toAction(argument, reply)`. A refusal is the caller's to show. */
export const onSuccess =
  (toAction) =>
  (args, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(toAction(args, data)),
      () => {},
    );
