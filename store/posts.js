import { useSelector } from 'react-redux';
import { LIMITS } from '../domain/limits';
import { addEndpoints, api, onSuccess, paged } from './api';
import { addPost, dropPost, patchPost, selectFromFeed, selectFromPins } from './postCache';
import { onSocketEvent } from './socket';

const showReply = onSuccess(({ postId }, post) => patchPost(postId, post));

const toPost =
  (method, path = '') =>
  ({ communityId, postId, ...data }) => ({ communityId, url: `/posts/${postId}${path}`, method, data });

const postsApi = addEndpoints(
  (build) => ({
    feed: build.infiniteQuery({
      ...paged(({ communityId, ...params }) => ({ communityId, url: '/posts', params })),
      providesTags: ['Posts', 'Live'],
    }),
    pinnedPosts: build.query({
      query: ({ communityId }) => ({
        communityId,
        url: '/posts',
        params: { pinned: true, limit: LIMITS.maxPageSize },
      }),
      providesTags: ['PinnedPosts', 'Live'],
    }),
    scheduledPosts: build.infiniteQuery({
      ...paged(({ communityId }) => ({ communityId, url: '/scheduled-posts' })),
      providesTags: ['ScheduledPosts', 'Live'],
    }),
    post: build.query({
      query: ({ communityId, postId }) => ({ communityId, url: `/posts/${encodeURIComponent(postId)}` }),
      providesTags: (post, error, { postId }) => [{ type: 'Post', id: postId }, 'Live'],
      onQueryStarted: ({ postId }, { dispatch, queryFulfilled }) =>
        queryFulfilled.catch(({ error }) => error?.status === 404 && dispatch(dropPost(postId))),
    }),
    audiencePreview: build.infiniteQuery({
      ...paged(({ communityId, ...data }) => ({
        communityId,
        url: '/audience/preview',
        method: 'post',
        params: { limit: 50 },
        data,
      })),
      providesTags: ['Members', 'Invites', 'Live'],
    }),
    createPost: build.mutation({
      query: ({ communityId, ...data }) => ({ communityId, url: '/posts', method: 'post', data }),
      invalidatesTags: ['Posts', 'ScheduledPosts'],
    }),
    editPost: build.mutation({
      query: toPost('patch'),
      onQueryStarted: showReply,
      invalidatesTags: ['Storage', 'Results'],
    }),
    closePost: build.mutation({ query: toPost('post', '/close'), onQueryStarted: showReply }),
    retractPost: build.mutation({
      query: toPost('delete'),
      onQueryStarted: onSuccess(({ postId }) => dropPost(postId)),
      invalidatesTags: ['Storage'],
    }),
    markPostRead: build.mutation({
      query: toPost('post', '/read'),
      onQueryStarted: onSuccess(({ postId }) => patchPost(postId, { unread: false })),
    }),
    discardUpload: build.mutation({
      query: ({ communityId, fileId }) => ({ communityId, url: `/attachments/${fileId}`, method: 'delete' }),
      invalidatesTags: ['Storage'],
    }),
  }),
  ['PinnedPosts', 'ScheduledPosts'],
);

export const {
  useFeedInfiniteQuery,
  usePinnedPostsQuery,
  useScheduledPostsInfiniteQuery,
  useAudiencePreviewInfiniteQuery,
  useCreatePostMutation,
  useEditPostMutation,
  useClosePostMutation,
  useRetractPostMutation,
  useMarkPostReadMutation,
  useDiscardUploadMutation,
} = postsApi;
const { usePostQuery } = postsApi;

/** The post's query. Until it answers, and when offline, the copy from Home stands in. */
export function usePost(communityId, postId) {
  const query = usePostQuery({ communityId, postId });
  const listed = useSelector(
    (state) => selectFromFeed(state, postId) ?? selectFromPins(state, { communityId, postId }),
  );
  const isGone = query.currentData === null || query.error?.status === 404;
  return { ...query, isGone, currentData: isGone ? undefined : (query.currentData ?? listed) };
}

const refetch = (...tags) => api.util.invalidateTags(['ScheduledPosts', ...tags.filter(Boolean)]);

onSocketEvent('post:new', (post, { dispatch, getState }) => {
  const { data: profile } = api.endpoints.profile.select({ communityId: post.communityId })(getState());
  dispatch(addPost({ ...post, unread: post.unread && post.authorId !== profile?.id }));
  dispatch(refetch({ type: 'Post', id: post.id }, post.pinned && 'PinnedPosts'));
});

onSocketEvent('post:update', (post, { dispatch, getState }) => {
  // The viewer's group may just have been added: a member lacks the post, and an administrator its marks.
  const known = selectFromFeed(getState(), post.id);
  const mayBeAdded = known
    ? !known.targeted && known.audienceGroupIds.length < post.audienceGroupIds.length
    : post.publishedAt;
  dispatch(patchPost(post.id, post));
  const stale = mayBeAdded ? ['Posts', { type: 'Post', id: post.id }] : [];
  dispatch(refetch(...stale, post.pinned && 'PinnedPosts'));
});

onSocketEvent('post:retract', ({ postId }, { dispatch }) => {
  dispatch(dropPost(postId));
  dispatch(refetch());
});

onSocketEvent('post:read', ({ postId }, { dispatch }) => dispatch(patchPost(postId, { unread: false })));
onSocketEvent('post:unread', ({ postId }, { dispatch }) => dispatch(patchPost(postId, { unread: true })));

export const useHasNoPosts = (communityId) =>
  useFeedInfiniteQuery(
    { communityId },
    { selectFromResult: ({ currentData }) => ({ isEmpty: currentData?.pages[0].items.length === 0 }) },
  ).isEmpty;
