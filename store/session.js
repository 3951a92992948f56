import { createSlice } from '@reduxjs/toolkit';
import { keepLink } from '../utils/launchLink';
import { signInHistory } from '../utils/signInHistory';
import { forgetToken, readToken, saveToken } from '../utils/token';

export const session = createSlice({
  name: 'session',
  initialState: () => ({ token: readToken() }),
  reducers: {
    signedIn: (state, { payload }) => ({ token: payload.token }),
    signedOut: (state, { payload }) => ({ token: null, expired: payload.expired }),
  },
  selectors: { selectToken: (state) => state.token, selectExpired: (state) => Boolean(state.expired) },
});

export const { signedIn, signedOut } = session.actions;
export const { selectToken, selectExpired } = session.selectors;

export const beginSession =
  ({ token, userId, sharedComputer }) =>
  async (dispatch) => {
    await saveToken(token, { sharedComputer });
    await signInHistory.leaveStep();
    dispatch(signedIn({ token, userId }));
  };

/** `expired` is true when the server ended the session rather than the user, who then returns to the same address. */
export const endSession =
  ({ expired, nextPath = '/' }) =>
  async (dispatch, getState) => {
    await forgetToken(selectToken(getState()));
    if (!expired) keepLink(nextPath);
    dispatch(signedOut({ expired }));
  };
