import { addListener, createAction, createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** The server says the user no longer belongs to this community. The payload is its id. */
export const membershipLost = createAction('membershipLost');

/** Dispatching this gives the function that stops listening. */
export const whenMembershipLost = (communityId, effect) =>
  addListener({
    predicate: (action) => membershipLost.match(action) && action.payload === communityId,
    effect,
  });

/** What this device remembers for the user in each community, such as a draft or a dismissed hint. */
export const communityMemory = createSlice({
  name: 'communityMemory',
  initialState: {},
  reducers: {
    remembered(state, { payload: { communityId, key, value } }) {
      state[communityId] = { ...state[communityId], [key]: value };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => ({}))
      .addCase(membershipLost, (state, { payload }) => {
        delete state[payload];
      }),
  selectors: { selectRemembered: (state, communityId, key) => state[communityId]?.[key] },
});

export const { remembered } = communityMemory.actions;
export const { selectRemembered } = communityMemory.selectors;
