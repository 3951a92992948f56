import { addEndpoints } from './api';
import { request } from './request';
import { beginSession, endSession } from './session';

const SIGN_OUT_TIMEOUT_MS = 5000;

const postTo = (url) => (data) => ({ method: 'post', url, data });

/** A step of signing in names its address, or the `token` of a link that went there. */
const signInStep = (step) => (data) => postTo(`/auth${data.token ? '/link' : ''}/${step}`)(data);

export const {
  useSignInLinkQuery,
  useRequestSignInCodeMutation,
  useReadCodeStatusMutation,
  useSignInMutation,
  useMeQuery,
  useSaveLanguageMutation,
  useRequestDestinationCodeMutation,
  useSaveDestinationMutation,
  useRemoveDestinationMutation,
} = addEndpoints((build) => ({
  signInLink: build.query({ query: (token) => postTo('/auth/link')({ token }), keepUnusedDataFor: 0 }),
  requestSignInCode: build.mutation({ query: signInStep('code') }),
  readCodeStatus: build.mutation({ query: signInStep('code/status') }),
  signIn: build.mutation({ query: signInStep('verify') }),
  me: build.query({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
  saveLanguage: build.mutation({
    query: (language) => ({ method: 'patch', url: '/me', data: { language } }),
    invalidatesTags: ['Me'],
  }),
  requestDestinationCode: build.mutation({ query: postTo('/me/code') }),
  saveDestination: build.mutation({ query: postTo('/me/verify'), invalidatesTags: ['Me', 'Invites'] }),
  removeDestination: build.mutation({
    query: (kind) => ({ method: 'delete', url: `/me/${kind}` }),
    invalidatesTags: ['Me', 'Invites'],
  }),
}));

export const keepSessionInCookies = () => (dispatch, getState) =>
  request({ method: 'put', url: '/auth/cookies' }, { dispatch, getState });

export const resumeSession = () => async (dispatch, getState) => {
  const { data } = await request({ url: '/auth/cookies' }, { dispatch, getState });
  if (data?.token) await dispatch(beginSession(data));
};

/** The device forgets the session even when the server cannot be told. The next sign-in leads to `nextPath`. */
export const signOut = (nextPath) => async (dispatch, getState) => {
  await request(
    { method: 'post', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS },
    { dispatch, getState },
  );
  await dispatch(endSession({ expired: false, nextPath }));
};

// These are not mutations: the socket may learn of the end first, and that aborts every mutation under way.
const endSessionAfter = (options) => async (dispatch, getState) => {
  const { error } = await request(options, { dispatch, getState });
  if (error) throw error;
  await dispatch(endSession({ expired: false }));
};

export const signOutEverywhere = () => endSessionAfter({ method: 'post', url: '/auth/sign-out-everywhere' });

export const deleteAccount = () => endSessionAfter({ method: 'delete', url: '/me' });
