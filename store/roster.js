import { addEndpoints } from './api';

export const { useSendPastedRosterMutation, useClassListsMutation } = addEndpoints((build) => ({
  sendPastedRoster: build.mutation({ query: (options) => ({ ...options, method: 'post' }) }),
  // Fetched for each printing, and kept out of the saved cache.
  classLists: build.mutation({
    query: ({ communityId, ...params }) => ({ communityId, url: '/roster/class-lists', params }),
  }),
}));
