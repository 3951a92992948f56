import axios from 'axios';
import { i18n } from '../utils/i18n';
import { SERVER_URL } from '../utils/serverUrl';
import { membershipLost } from './communityMemory';
import { endSession, selectToken } from './session';

const TIMEOUT_MS = 30_000;

export const apiUrl = (communityId, url = '') =>
  `${SERVER_URL}/api${communityId ? `/communities/${encodeURIComponent(communityId)}` : ''}${url}`;

export const requestHeaders = (token) => ({
  'Accept-Language': i18n.language,
  ...(token && { Authorization: `Bearer ${token}` }),
});

/** Options for a deletion. What is already gone counts as deleted: the reply to an earlier try may have been lost. */
export const DELETION = { method: 'delete', validateStatus: (status) => status < 300 || status === 404 };

function refusalIn(response) {
  if (!response?.headers['content-type']?.startsWith('application/json')) return undefined;
  const { data, config } = response;
  return (config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data).error;
}

/**
 * The one door to the server. Takes axios options, with `url` under the community when `communityId` is given.
 * Gives `{data}` or `{error: {status, code, message, fields}}`.
 */
export async function request({ communityId, url, ...options }, { dispatch, getState, signal, type }) {
  const token = selectToken(getState());
  try {
    const { data, headers } = await axios({
      timeout: TIMEOUT_MS,
      signal,
      ...options,
      url: apiUrl(communityId, url),
      headers: { ...requestHeaders(token), ...options.headers },
    });
    return { data, meta: { headers: { ...headers } } };
  } catch ({ response }) {
    // A write may have been saved though its reply was lost, and the screen may already show it.
    const mayBeSaved = type === 'mutation' && options.method !== undefined;
    const refusal = refusalIn(response) ?? {
      code: 'unreachable',
      message: i18n.t(mayBeSaved ? 'errors.unconfirmed' : 'errors.unreachable'),
    };
    // A late reply to an earlier session says nothing about this one.
    if (token && token === selectToken(getState())) {
      if (response?.status === 401) dispatch(endSession({ expired: true }));
      if (refusal.code === 'not_member') dispatch(membershipLost(communityId, refusal));
    }
    return { error: { status: response?.status ?? 0, ...refusal } };
  }
}
