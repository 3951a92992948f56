import { addEndpoints } from './api';

export const { useSendingQuery } = addEndpoints((build) => ({
  sending: build.query({
    query: ({ communityId }) => ({ communityId, url: '/sending' }),
    providesTags: ['Invites', 'Live'],
  }),
}));
