import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { ScrollView } from 'react-native';
import { communityPowers, postPowers } from '../../domain/policy';
import { contentOf } from '../../domain/posts';
import { forgetToken, saveToken } from '../../utils/token';
import { Root } from '../Root';
import '../screens/later';
import '../SignedIn';
import { linking, socket } from './standIns';

export { linking, socket };

export const COMMUNITY_ID = '11111111-1111-4111-8111-111111111111';
export const MEMBERSHIP_ID = '22222222-2222-4222-8222-222222222222';
export const USER_ID = '33333333-3333-4333-8333-333333333333';

export const listOf = (...items) => ({ items, nextCursor: null });
export const refusal = (status, code, message = code) => ({ status, error: { code, message } });
export const fileReply = (name, mimeType, content) => ({
  bytes: new TextEncoder().encode(content).buffer,
  headers: {
    'content-type': mimeType,
    'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(name)}`,
  },
});

/** An announcement to everyone as the server gives it, with `fields` changed. */
export function postReply(fields, role = 'admin') {
  const post = {
    ...contentOf({ type: 'announcement', title: '運動会', audienceAll: true }),
    id: 'p1',
    communityId: COMMUNITY_ID,
    revision: 1,
    authorName: '山田 会長',
    status: 'open',
    publishedAt: '2027-04-01T00:00:00.000Z',
    attachments: [],
    targeted: true,
    unread: true,
    respondents: [],
    ...fields,
  };
  return { ...post, can: postPowers({ isAdmin: role === 'admin', leadsGroupIds: [] }, post) };
}

const usualRoutes = (role) => ({
  'GET /host': { printsMail: false, offersPhone: true, sentryDsn: null },
  'GET /me': { id: USER_ID, email: 'hanako@example.jp', phone: null, language: 'ja' },
  'GET /communities': listOf(),
  'GET C': {
    id: COMMUNITY_ID,
    name: 'さくら小学校PTA',
    type: 'pta',
    timeZone: 'Asia/Tokyo',
    fiscalStartMonth: 4,
    storageUsedBytes: 0,
    storageLimitBytes: 104_857_600,
    role,
  },
  'GET C/profile': {
    id: MEMBERSHIP_ID,
    userId: USER_ID,
    displayName: '髙橋 花子',
    reading: '',
    groupIds: [],
    ownGroupIds: [],
    leadsGroupIds: [],
    profileComplete: true,
    can: communityPowers({ isAdmin: role === 'admin', leadsGroupIds: [] }),
    role,
  },
  'GET C/groups': listOf(),
  'GET C/posts': listOf(),
});

/**
 * Starts the whole phone app at a link, against a stand-in server. `routes` maps keys such as `POST C/posts`
 * to a reply, or to a function of the request. Gives the list of requests made.
 */
export async function openApp(path, { routes, role = 'admin', signedIn = true } = {}) {
  const replies = { ...usualRoutes(role), ...routes };
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const { method, url, data, params, headers } = config;
    const route = `${method.toUpperCase()} ${url.split('/api')[1].replace(`/communities/${COMMUNITY_ID}`, 'C')}`;
    const request = { route, params, headers, body: typeof data === 'string' ? JSON.parse(data) : data };
    requests.push(request);
    const known = route in replies ? replies[route] : refusal(404, 'not_found');
    const reply = typeof known === 'function' ? await known(request) : known;
    const response = {
      config,
      data: reply?.bytes ?? reply,
      status: reply?.error ? reply.status : 200,
      headers: reply?.headers ?? { 'content-type': 'application/json' },
    };
    if (reply?.error) throw Object.assign(new Error(route), { response });
    return response;
  };
  await (signedIn ? saveToken('token') : forgetToken());
  linking.arrive(`ccn:/${path.replace(/^C/, `/c/${COMMUNITY_ID}`)}`);
  render(<Root />);
  await act(async () => {});
  return requests;
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(control));
}

/** Everything that the app has saved, as one string. */
export const savedOnDevice = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const layOut = (view, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

/** Lists draw no rows until they learn their size, and the rows take no presses until they learn theirs. */
export function layOutLists() {
  for (const list of screen.UNSAFE_queryAllByType(ScrollView).filter(({ props }) => props.onLayout)) {
    layOut(list, 800);
    for (const row of list.findAll(({ type, props }) => type === 'View' && props.onLayout)) layOut(row, 80);
  }
}
