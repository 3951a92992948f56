import { createSlice } from '@reduxjs/toolkit';
import { forgetToken, readToken, saveToken } from '../utils/token';

export const session = createSlice({
  name: 'session',
  initialState: () => ({ token: readToken() }),
  reducers: {
    signedIn: (state, { payload }) => ({ token: payload.token }),
    signedOut: () => ({ token: null }),
  },
  selectors: { selectToken: (state) => state.token },
});

export const { signedIn, signedOut } = session.actions;
export const { selectToken } = session.selectors;

export const beginSession =
  ({ token, userId, sharedComputer }) =>
  async (dispatch) => {
    await saveToken(token, { sharedComputer });
    dispatch(signedIn({ token, userId }));
  };

/** `expired` is true when the server ended the session rather than the user. */
export const endSession =
  ({ expired }) =>
  async (dispatch) => {
    await forgetToken();
    dispatch(signedOut({ expired }));
  };
