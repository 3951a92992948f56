import { addEndpoints } from './api';
import { postChanged } from './heldPosts';
import { fetchPost, postUrl, showOutcome } from './posts';

// Withdrawing what is already gone has no reply.
const showAnswers = showOutcome(({ viewer }, { communityId, ...news }) =>
  viewer ? postChanged({ ...news, fields: viewer }) : fetchPost(communityId, news.postId),
);

export const { useAnswerMutation, useWithdrawAnswerMutation, useShownCountsQuery } = addEndpoints(
  (build) => ({
    /** `responses` are `[{respondentId, answers, comment, revision}]`, saved all together or not at all. */
    answer: build.mutation({
      query: ({ communityId, postId, responses }) => ({
        communityId,
        url: postUrl(postId, '/responses'),
        method: 'put',
        data: { responses },
      }),
      onQueryStarted: showAnswers,
    }),
    withdrawAnswer: build.mutation({
      query: ({ communityId, postId, respondentId, revision }) => ({
        communityId,
        url: postUrl(postId, `/responses/${respondentId}`),
        method: 'delete',
        params: { revision },
      }),
      onQueryStarted: showAnswers,
    }),
    shownCounts: build.query({
      query: ({ communityId, postId }) => ({ communityId, url: postUrl(postId, '/counts') }),
      providesTags: ['Live'],
    }),
  }),
);
