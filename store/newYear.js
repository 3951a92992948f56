import { addEndpoints } from './api';

const sendPlan =
  (url) =>
  ({ communityId, ...data }) => ({ communityId, url, method: 'post', data });

export const {
  useNewYearOutlookQuery,
  useLazyNewYearOutlookQuery,
  useNewYearPreviewQuery,
  useStartNewYearMutation,
} = addEndpoints((build) => ({
  newYearOutlook: build.query({
    query: ({ communityId }) => ({ communityId, url: '/new-year' }),
    providesTags: ['Groups', 'Live'],
    keepUnusedDataFor: 0,
  }),
  newYearPreview: build.query({ query: sendPlan('/new-year/preview'), keepUnusedDataFor: 0 }),
  startNewYear: build.mutation({
    query: sendPlan('/new-year'),
    invalidatesTags: ['Members', 'Groups', 'Profile', 'Invites', 'JoinRequests'],
  }),
}));
