import { addEndpoints } from './api';
import { postChanged } from './heldPosts';
import { postUrl, showOutcome } from './posts';

const showAnswer = (fieldsOf) =>
  showOutcome((reply, news) => postChanged({ ...news, fields: fieldsOf(reply) }));

export const { useAnswerMutation, useWithdrawAnswerMutation } = addEndpoints((build) => ({
  answer: build.mutation({
    query: ({ communityId, postId, ...data }) => ({
      communityId,
      url: postUrl(postId, '/response'),
      method: 'put',
      data,
    }),
    onQueryStarted: showAnswer(({ optionIds, comment }) => ({
      myResponse: { optionIds, comment },
      unread: false,
      unanswered: false,
    })),
  }),
  withdrawAnswer: build.mutation({
    query: ({ communityId, postId }) => ({
      communityId,
      url: postUrl(postId, '/response'),
      method: 'delete',
    }),
    onQueryStarted: showAnswer(() => ({ myResponse: null })),
    invalidatesTags: (data, error, { postId }) => [{ type: 'Post', id: postId }],
  }),
}));
