import { newClientId } from '../utils/clientId';
import { addEndpoints, api, paged } from './api';
import { patchPost } from './postCache';
import { onSocketEvent, refetchSoon, socket } from './socket';
import { fetchFile } from './transfers';

const SHARE_OF_MAKING = 0.9;

const underPost = (path, { communityId, postId, ...params }) => ({
  communityId,
  url: `/posts/${encodeURIComponent(postId)}/${path}`,
  params,
});

const followsTally = (data, error, { postId }) => ['Live', { type: 'Results', id: postId }];

/** Shows the member's saved or withdrawn answer on every copy of the post. */
const showOutcome =
  (changesOf) =>
  ({ postId }, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(patchPost(postId, changesOf(data))),
      // A refusal usually means that the post has closed, filled up or changed.
      () => dispatch(api.util.invalidateTags([{ type: 'Post', id: postId }])),
    );

export const {
  useAnswerMutation,
  useWithdrawAnswerMutation,
  useTallyQuery,
  useBreakdownQuery,
  useResultPeopleInfiniteQuery,
  useExportPreviewQuery,
  usePeriodPreviewQuery,
} = addEndpoints((build) => ({
  answer: build.mutation({
    query: ({ optionIds, comment, ...post }) => ({
      ...underPost('response', post),
      method: 'put',
      data: { optionIds, comment },
    }),
    onQueryStarted: showOutcome(({ optionIds, comment }) => ({
      myResponse: { optionIds, comment },
      unread: false,
    })),
  }),
  withdrawAnswer: build.mutation({
    query: (post) => ({ ...underPost('response', post), method: 'delete' }),
    onQueryStarted: showOutcome(() => ({ myResponse: null })),
  }),
  tally: build.query({ query: (post) => underPost('tally', post), providesTags: ['Live', 'Invites'] }),
  breakdown: build.query({ query: (post) => underPost('breakdown', post), providesTags: followsTally }),
  resultPeople: build.infiniteQuery({
    ...paged(({ list, ...rest }) => underPost(list, rest)),
    providesTags: followsTally,
  }),
  exportPreview: build.query({
    query: (asked) => underPost('results/preview', asked),
    providesTags: followsTally,
  }),
  periodPreview: build.query({
    query: ({ communityId, ...params }) => ({ communityId, url: '/results/preview', params }),
  }),
}));

/** `fetchFile` for a period's zip, where most of the wait is for the server to make it. */
export function fetchArchive(store, { params, ...options }, { signal, onProgress }) {
  const transferId = newClientId();
  const onMaking = (news) =>
    news.transferId === transferId && onProgress({ progress: news.progress * SHARE_OF_MAKING });
  const onArriving = ({ progress = 0 }) =>
    onProgress({ progress: SHARE_OF_MAKING + progress * (1 - SHARE_OF_MAKING) });
  socket.on('export:progress', onMaking);
  return fetchFile(
    store,
    { ...options, params: { ...params, transferId } },
    { signal, onProgress: onArriving },
  ).finally(() => socket.off('export:progress', onMaking));
}

const latestTallies = new Map();

onSocketEvent('tally:update', async ({ communityId, postId, ...tally }, { dispatch }) => {
  // Members hear only a recruitment's count, and a recruitment has no options.
  function show() {
    if (tally.options) dispatch(api.util.updateQueryData('tally', { communityId, postId }, () => tally));
    if (!tally.options?.length) dispatch(patchPost(postId, { responders: tally.responders }));
  }
  latestTallies.set(postId, tally);
  show();
  if (tally.options) refetchSoon('Results', postId);

  // A reply that was already on its way may carry an older figure.
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  if (latestTallies.get(postId) !== tally) return;
  latestTallies.delete(postId);
  show();
});
