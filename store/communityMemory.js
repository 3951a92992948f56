import { addListener, createAction, createSlice } from '@reduxjs/toolkit';
import { recordsLoaded, takeRecords } from './offline/records';
import { signedOut } from './session';

/** The server says the user no longer belongs to this community. The payload is its id. */
export const membershipLost = createAction('membershipLost', (communityId, refusal) => ({
  payload: communityId,
  meta: { refusal },
}));

/** Dispatching this gives the function that stops listening. */
export const whenMembershipLost = (communityId, effect) =>
  addListener({
    predicate: (action) => membershipLost.match(action) && action.payload === communityId,
    effect,
  });

const memoryId = (communityId, key) => `${communityId}.${key}`;

/** What this device remembers for the user in each community, such as a draft or a dismissed hint. */
export const communityMemory = createSlice({
  name: 'communityMemory',
  initialState: {},
  reducers: {
    remembered(state, { payload: { communityId, key, value } }) {
      state[memoryId(communityId, key)] = value ?? undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, takeRecords('communityMemory'))
      .addCase(signedOut, () => ({}))
      .addCase(membershipLost, (state, { payload }) => {
        for (const id of Object.keys(state)) if (id.startsWith(memoryId(payload, ''))) delete state[id];
      }),
  selectors: {
    selectRemembered: (state, communityId, key) => state[memoryId(communityId, key)],
    /** Everything whose key starts with `prefix`, by the rest of its key. */
    selectAllRemembered(state, communityId, prefix) {
      const start = memoryId(communityId, prefix);
      const found = Object.entries(state).filter(([id, value]) => value && id.startsWith(start));
      return Object.fromEntries(found.map(([id, value]) => [id.slice(start.length), value]));
    },
  },
});

export const { remembered } = communityMemory.actions;
export const { selectRemembered, selectAllRemembered } = communityMemory.selectors;
