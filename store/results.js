import { newClientId } from '../utils/clientId';
import { addEndpoints, paged, patchQuery } from './api';
import { selectPost } from './heldPosts';
import { changePost, postUrl } from './posts';
import { socket } from './socket';
import { fetchFile } from './transfers';

const SHARE_OF_MAKING = 0.9;

const underPost = (path, { communityId, postId, ...params }) => ({
  communityId,
  url: postUrl(postId, `/${path}`),
  params,
});

const followsTally = (data, error, { postId }) => ['Live', { type: 'Results', id: postId }];

export const {
  useTallyQuery,
  useBreakdownQuery,
  useResultPeopleInfiniteQuery,
  useExportPreviewQuery,
  usePeriodPreviewQuery,
} = addEndpoints((build) => ({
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
