import { addEndpoints, paged, patchQuery } from './api';
import { selectPost } from './heldPosts';
import { changePost, postUrl } from './posts';

const underPost = (path, { communityId, postId, ...params }) => ({
  communityId,
  url: postUrl(postId, `/${path}`),
  params,
});

const followsTally = (data, error, { postId }) => ['Live', { type: 'Results', id: postId }];

/** What every endpoint about a post takes. */
export const targetOf = ({ communityId, id }) => ({ communityId, postId: id });

// Others' answers are fetched at leisure, but one's own at once. So is what a refusal was about.
const changesLists = (data, error, { postId }) => ['Results', 'Reach'].map((type) => ({ type, id: postId }));

export const {
  useTallyQuery,
  useBreakdownQuery,
  useSafetyQuery,
  useResultPeopleInfiniteQuery,
  useFetchListedMembersMutation,
  useEnterAnswerMutation,
  useRemoveAnswerMutation,
} = addEndpoints((build) => ({
  tally: build.query({ query: (post) => underPost('tally', post), providesTags: ['Live', 'Invites'] }),
  breakdown: build.query({ query: (post) => underPost('breakdown', post), providesTags: followsTally }),
  safety: build.query({ query: (post) => underPost('safety', post), providesTags: followsTally }),
  resultPeople: build.infiniteQuery({
    ...paged(({ list, ...rest }) => underPost(list, rest)),
    providesTags: followsTally,
  }),
  fetchListedMembers: build.mutation({ query: (view) => underPost('membership-ids', view) }),
  enterAnswer: build.mutation({
    query: ({ communityId, postId, respondentId, ...data }) => ({
      communityId,
      url: postUrl(postId, `/responses/${respondentId}`),
      method: 'put',
      data,
    }),
    invalidatesTags: changesLists,
  }),
  removeAnswer: build.mutation({
    query: ({ respondentId, ...rest }) => ({
      ...underPost(`responses/${respondentId}`, rest),
      method: 'delete',
    }),
    invalidatesTags: changesLists,
  }),
}));

/** Those who follow a post up hear its tally, and a recruitment's audience its places. */
export const showTally =
  ({ communityId, postId, ...tally }) =>
  (dispatch, getState) => {
    const { responders, taken = null } = tally;
    if ('audienceSize' in tally) dispatch(patchQuery('tally', { communityId, postId }, () => tally));
    // A leader's tally is of their own groups, and says nothing of the places left.
    if (!tally.scope && selectPost(getState(), postId)?.type === 'recruitment')
      dispatch(changePost(postId, { responders, taken }));
  };
