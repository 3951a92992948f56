import { createSlice, original } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { api, itemsOf } from '../api';
import { postsSaved } from '../heldPosts';
import { signedOut } from '../session';

// The endpoints kept for offline use. When space runs out, the highest rank goes first, oldest first.
const RANKS = {
  me: 0,
  communities: 0,
  myInvites: 0,
  community: 0,
  profile: 0,
  groups: 0,
  rooms: 0,
  feed: 1,
  pinnedPosts: 1,
  messages: 2,
};
const MOST_ENTRIES = 100;
// Android cannot read back a value over 2 MB, and a Japanese character takes three bytes.
const MOST_CHARACTERS = 500_000;

/** Searches and filtered lists are not kept. */
function isWorthSaving({ endpointName, originalArgs }) {
  const { communityId, roomId, ...filters } = originalArgs ?? {};
  return endpointName in RANKS && !Object.values(filters).some(Boolean);
}

/** As many of `items` as fit in one stored value, in their order. */
function thoseThatFit(items, sizeOf) {
  let characters = 0;
  return items.filter((item) => {
    const size = sizeOf(item);
    const fits = characters + size <= MOST_CHARACTERS;
    if (fits) characters += size;
    return fits;
  });
}

function withinBounds(entries) {
  entries.sort(([, a], [, b]) => RANKS[a.endpointName] - RANKS[b.endpointName] || b.savedAt - a.savedAt);
  return thoseThatFit(entries, ([, { size }]) => size).slice(0, MOST_ENTRIES);
}

/** Copies of query results by cache key. They are kept apart because RTK Query drops what no screen is showing. */
export const savedQueries = createSlice({
  name: 'savedQueries',
  initialState: { entries: {} },
  reducers: {
    querySaved(state, { payload: { key, ...entry } }) {
      state.entries = Object.fromEntries(
        withinBounds(Object.entries({ ...original(state).entries, [key]: entry })),
      );
    },
    queriesForgotten(state, { payload: keys }) {
      for (const key of keys) delete state.entries[key];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ entries: {} })),
});

const { querySaved } = savedQueries.actions;
export const { queriesForgotten } = savedQueries.actions;

const firstPageOnly = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

const queriesByKey = (state) =>
  Object.fromEntries(api.util.selectAllQueryEntries(state).map((query) => [query.queryCacheKey, query]));

/** Saves results as they change, and shows the saved copy while a query without data waits for the server. */
export const mirrorQueries = {
  predicate: (_, state, before) => state[api.reducerPath] !== before[api.reducerPath],
  effect(_, { dispatch, getState, getOriginalState }) {
    const before = queriesByKey(getOriginalState());
    for (const [key, query] of Object.entries(queriesByKey(getState()))) {
      const isSame = query.status === before[key]?.status && query.data === before[key].data;
      if (isSame || !isWorthSaving(query)) continue;
      const { endpointName, originalArgs, data, error } = query;
      const saved = getState().savedQueries.entries[key];
      if ([403, 404].includes(error?.status)) {
        dispatch(queriesForgotten([key]));
      } else if (data === undefined && saved) {
        const entry = { endpointName, arg: originalArgs, value: saved.data };
        dispatch(api.util.upsertQueryEntries([entry], { keepRequestState: true }));
      } else if (data !== undefined && data !== before[key]?.data && data !== saved?.data) {
        const kept = firstPageOnly(data);
        const size = JSON.stringify(kept).length;
        dispatch(querySaved({ key, endpointName, originalArgs, data: kept, size, savedAt: Date.now() }));
      }
    }
  },
};

const POST_LISTS = { feed: itemsOf, pinnedPosts: ({ items }) => items };

/** The device keeps the posts that its saved lists name. */
export const markSavedPosts = {
  predicate: (_, state, before) => state.savedQueries.entries !== before.savedQueries.entries,
  effect(_, { dispatch, getState }) {
    const entries = Object.values(getState().savedQueries.entries);
    dispatch(postsSaved(entries.flatMap(({ endpointName, data }) => POST_LISTS[endpointName]?.(data) ?? [])));
  },
};

/** How `heldPosts` is stored: the marked posts, newest first. Whatever is learnt after a restart is newer. */
export const savedPostsOnly = createTransform(
  (entries) =>
    thoseThatFit(
      Object.values(entries)
        .flatMap(({ post, isSaved }) => (post && isSaved ? [post] : []))
        .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)),
      (post) => JSON.stringify(post).length,
    ),
  (posts) => Object.fromEntries(posts.map((post) => [post.id, { post, learntAt: {}, isSaved: true }])),
  { whitelist: ['entries'] },
);
