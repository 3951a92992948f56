import { isUnanswered, searchKeyOf, searchWords } from '../domain/posts';
import { api, itemsOf } from './api';
import { savedItemDropped } from './offline/savedQueries';

// A post may be cached in several feeds, in the pin strip and by itself. These keep the copies alike.

const TAGS = { feed: 'Posts', pinnedPosts: 'PinnedPosts', post: 'Post' };

const entriesOf = (state, endpoint) =>
  api.util
    .selectCachedArgsForQuery(state, endpoint)
    .map((args) => ({ args, ...api.endpoints[endpoint].select(args)(state) }));

const revise = (recipes) => (dispatch, getState) => {
  for (const [endpoint, recipe] of Object.entries(recipes)) {
    for (const { args, isLoading } of entriesOf(getState(), endpoint)) {
      dispatch(api.util.updateQueryData(endpoint, args, (data) => recipe(data, args)));
      // A reply that is on its way may be older than this change.
      if (isLoading) dispatch(api.util.invalidateTags([TAGS[endpoint]]));
    }
  }
};

export const selectFromFeed = (state, postId) =>
  entriesOf(state, 'feed')
    .flatMap(({ data }) => itemsOf(data))
    .find((post) => post.id === postId);

export const selectFromPins = (state, { communityId, postId }) =>
  api.endpoints.pinnedPosts
    .select({ communityId })(state)
    .data?.items.find((post) => post.id === postId);

/** `change` gives the post's new form, or null to drop it. */
function changeCopies(postId, change) {
  const changed = (post) => (post?.id === postId ? change(post) : post);
  function changeIn(page) {
    if (page.items.some((post) => post.id === postId)) page.items = page.items.map(changed).filter(Boolean);
  }
  return revise({ feed: ({ pages }) => pages.forEach(changeIn), pinnedPosts: changeIn, post: changed });
}

export const patchPost = (postId, fields) =>
  changeCopies(postId, (post) => ({ ...post, ...fields, unanswered: isUnanswered({ ...post, ...fields }) }));

export const dropPost = (postId) => (dispatch) => {
  dispatch(changeCopies(postId, () => null));
  dispatch(savedItemDropped(postId));
};

const belongsIn = ({ communityId, type, unread, unanswered, search }, post) =>
  communityId === post.communityId &&
  (!type || type === post.type) &&
  (!unread || post.unread) &&
  (!unanswered || post.unanswered) &&
  searchWords(search).every((word) => searchKeyOf(post).includes(word));

export const addPost = (post) =>
  revise({
    feed(data, filters) {
      const isKnown = itemsOf(data).some(({ id }) => id === post.id);
      if (!isKnown && belongsIn(filters, post)) data.pages[0].items.unshift(post);
    },
  });
