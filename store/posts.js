import { shallowEqual, useSelector } from 'react-redux';
import { LIMITS } from '../domain/limits';
import { UNUSED_EXTRAS } from '../domain/posts';
import { addEndpoints, api, itemsOf, paged, patchQuery, selectProfile } from './api';
import { moment, postChanged, postGone, postsReceived, selectIsPostGone, selectPost } from './heldPosts';

const FILTERED_FEEDS = { type: 'Posts', id: 'filtered' };

export const postUrl = (postId, path = '') => `/posts/${encodeURIComponent(postId)}${path}`;

/** A `queryFn` for a list of posts, which hands them to `heldPosts` and keeps their ids. */
const listingIds =
  (toRequest) =>
  async (args, { dispatch }, _, request) => {
    const asOf = moment();
    const { data, error } = await request(toRequest(args));
    if (error) return { error };
    dispatch(postsReceived({ posts: data.items, asOf }));
    return { data: { ...data, items: data.items.map(({ id }) => id) } };
  };

function pagedIds(toRequest) {
  const { query, ...options } = paged(toRequest);
  return { ...options, queryFn: listingIds(query) };
}

/** Brings a post up to date, whether or not a screen has it open. */
export const fetchPost = (communityId, postId) => (dispatch) => {
  // A request that is already on its way may be answered from before the change.
  const running = dispatch(api.util.getRunningQueryThunk('post', { communityId, postId }));
  return Promise.resolve(running).then(() =>
    dispatch(api.util.prefetch('post', { communityId, postId }, { force: true })),
  );
};

/**
 * For `onQueryStarted` of a write to a post: dispatches `toAction(reply, {communityId, postId, asOf})`.
 * A refusal usually means that the post has changed, and after a lost reply it may have, so then it is fetched.
 */
export const showOutcome =
  (toAction) =>
  ({ communityId, postId }, { dispatch, queryFulfilled }) => {
    const asOf = moment();
    return queryFulfilled.then(
      ({ data }) => dispatch(toAction(data, { communityId, postId, asOf })),
      () => postId && dispatch(fetchPost(communityId, postId)),
    );
  };

const showPost = showOutcome((post, { asOf }) => postsReceived({ posts: [post], asOf }));

const toPost =
  (method, path) =>
  ({ communityId, postId, ...data }) => ({ communityId, url: postUrl(postId, path), method, data });

const postsApi = addEndpoints((build) => ({
  feed: build.infiniteQuery({
    ...pagedIds(({ communityId, ...params }) => ({ communityId, url: '/posts', params })),
    providesTags: (data, error, { communityId, ...filters }) => [
      Object.keys(filters).length > 0 ? FILTERED_FEEDS : 'Posts',
      'Live',
    ],
  }),
  pinnedPosts: build.query({
    queryFn: listingIds(({ communityId }) => ({
      communityId,
      url: '/posts',
      params: { pinned: true, limit: LIMITS.maxPageSize },
    })),
    providesTags: ['PinnedPosts', 'Live'],
  }),
  // New posts reach the feed, so this is not fetched again for each.
  markedPosts: build.query({
    queryFn: listingIds(({ communityId, mark }) => ({
      communityId,
      url: '/posts',
      params: { [mark]: true },
    })),
    providesTags: ['Live'],
  }),
  scheduledPosts: build.infiniteQuery({
    ...pagedIds(({ communityId }) => ({ communityId, url: '/scheduled-posts' })),
    providesTags: ['ScheduledPosts', 'Live'],
  }),
  post: build.query({
    async queryFn({ communityId, postId }, { dispatch }, _, request) {
      const asOf = moment();
      const { data, error } = await request({ communityId, url: postUrl(postId) });
      if (error?.status === 404) dispatch(postGone({ postId, asOf }));
      if (error) return { error };
      dispatch(postsReceived({ posts: [data], asOf }));
      return { data: data.id };
    },
    providesTags: (data, error, { postId }) => [{ type: 'Post', id: postId }, 'Live'],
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
    onQueryStarted: showPost,
    invalidatesTags: ['Posts', 'ScheduledPosts'],
  }),
  editPost: build.mutation({
    query: toPost('patch'),
    onQueryStarted: showPost,
    invalidatesTags: ['Storage', 'Results'],
  }),
  closePost: build.mutation({ query: toPost('post', '/close'), onQueryStarted: showPost }),
  retractPost: build.mutation({
    query: ({ communityId, postId, ...params }) => ({
      communityId,
      url: postUrl(postId),
      method: 'delete',
      params,
    }),
    onQueryStarted: showOutcome((_, { postId }) => dropPost({ postId })),
    invalidatesTags: ['Storage'],
  }),
  markPostRead: build.mutation({
    query: toPost('post', '/read'),
    onQueryStarted: showOutcome((_, news) => postChanged({ ...news, fields: { unread: false } })),
  }),
  discardUpload: build.mutation({
    query: ({ communityId, fileId }) => ({ communityId, url: `/attachments/${fileId}`, method: 'delete' }),
    invalidatesTags: ['Storage'],
  }),
}));

export const {
  useFeedInfiniteQuery,
  useMarkedPostsQuery,
  useAudiencePreviewInfiniteQuery,
  useCreatePostMutation,
  useEditPostMutation,
  useClosePostMutation,
  useRetractPostMutation,
  useMarkPostReadMutation,
  useDiscardUploadMutation,
} = postsApi;
const { usePinnedPostsQuery, usePostQuery, useScheduledPostsInfiniteQuery } = postsApi;

/** The posts with these ids, less any that have gone. */
export const usePosts = (postIds) =>
  useSelector((state) => postIds.map((postId) => selectPost(state, postId)).filter(Boolean), shallowEqual);

/** The post's query. Until it answers, and when offline, the copy that a list brought stands in. */
export function usePost(communityId, postId) {
  const query = usePostQuery({ communityId, postId });
  const isGone = useSelector((state) => selectIsPostGone(state, postId));
  const post = usePosts([postId]).find((held) => held.communityId === communityId);
  return { ...query, isGone, currentData: post };
}

export function usePinnedPosts(communityId) {
  const { currentData } = usePinnedPostsQuery({ communityId });
  return usePosts(currentData?.items ?? []).filter((post) => post.pinned);
}

/** Gives `{query, posts}`. */
export function useScheduledPosts(communityId) {
  const query = useScheduledPostsInfiniteQuery({ communityId });
  return { query, posts: usePosts(itemsOf(query.currentData)).filter((post) => !post.publishedAt) };
}

export const changePost = (postId, fields) => postChanged({ postId, fields, asOf: moment() });

export const dropPost = ({ postId }) => postGone({ postId, asOf: moment() });

export const refetchFilteredFeeds = () => api.util.invalidateTags([FILTERED_FEEDS]);

// One event serves a whole room, so it cannot say what this member may do, or for whom they answer.
function asFirstSeenBy(profile, post) {
  const answersAlone = post.targeted && post.type !== 'announcement' && post.answerPer === 'member';
  const self = { id: profile.id, name: profile.displayName, own: true, answered: false, response: null };
  return {
    ...post,
    unread: post.unread && post.authorId !== profile.id,
    can: {},
    respondents: answersAlone ? [self] : [],
  };
}

export const showNewPost = (news) => (dispatch, getState) => {
  const post = { ...UNUSED_EXTRAS, ...news };
  const { communityId, id: postId } = post;
  const profile = selectProfile(getState(), communityId);
  if (!profile) return;
  // A reply can overtake the event, and knows the viewer better.
  if (!selectPost(getState(), postId)?.publishedAt) {
    dispatch(postsReceived({ posts: [asFirstSeenBy(profile, post)], asOf: moment() }));
    if (profile.can.post || post.answerPer !== 'member') dispatch(fetchPost(communityId, postId));
  }
  dispatch(
    patchQuery('feed', { communityId }, (feed) => {
      if (!itemsOf(feed).includes(postId)) feed.pages[0].items.unshift(postId);
    }),
  );
  dispatch(api.util.invalidateTags([FILTERED_FEEDS, post.pinned ? 'PinnedPosts' : null]));
};

const audienceOf = ({ audienceAll, audienceGroupIds }) => String([audienceAll, audienceGroupIds]);

// The event's `audienceMemberIds` is left out, as only administrators' own replies name those people.
export const showChangedPost =
  ({ audienceMemberIds, ...post }) =>
  (dispatch, getState) => {
    const { communityId, id: postId } = post;
    const held = selectPost(getState(), postId);
    const mayBeAdded = !held || audienceOf(held) !== audienceOf(post);
    dispatch(changePost(postId, post));
    if (held && (mayBeAdded || held.can?.manage)) dispatch(fetchPost(communityId, postId));
    dispatch(
      api.util.invalidateTags([
        mayBeAdded && post.publishedAt ? 'Posts' : null,
        held ? null : { type: 'Post', id: postId },
        post.pinned ? 'PinnedPosts' : null,
        held?.event?.date !== post.event?.date ? FILTERED_FEEDS : null,
      ]),
    );
  };
