import { createSlice, original } from '@reduxjs/toolkit';
import { api } from '../api';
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

function withinBounds(entries) {
  let characters = 0;
  return entries
    .sort(([, a], [, b]) => RANKS[a.endpointName] - RANKS[b.endpointName] || b.savedAt - a.savedAt)
    .filter(([, { size }]) => {
      const fits = characters + size <= MOST_CHARACTERS;
      if (fits) characters += size;
      return fits;
    })
    .slice(0, MOST_ENTRIES);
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
    /** Takes an item out of every saved list, also those that no screen has open. */
    savedItemDropped(state, { payload: itemId }) {
      const pages = Object.values(state.entries).flatMap(({ data }) => data.pages ?? [data]);
      for (const page of pages.filter(({ items }) => items?.some(({ id }) => id === itemId)))
        page.items = page.items.filter(({ id }) => id !== itemId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ entries: {} })),
});

const { querySaved } = savedQueries.actions;
export const { queriesForgotten, savedItemDropped } = savedQueries.actions;

const firstPageOnly = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Saves results as they change, and shows the saved copy while a query without data waits for the server. */
export const mirrorQueries = {
  predicate: (_, state, before) => state.api.queries !== before.api.queries,
  effect(_, { dispatch, getState, getOriginalState }) {
    const before = getOriginalState().api.queries;
    for (const [key, query] of Object.entries(getState().api.queries)) {
      if (query === before[key] || !isWorthSaving(query)) continue;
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
