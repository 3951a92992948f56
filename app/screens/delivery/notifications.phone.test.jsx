import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { COMMUNITY_ID, linking, openApp, refusal, socket } from '../../testing';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const POST_ID = '44444444-4444-4444-8444-444444444444';
const data = { communityId: COMMUNITY_ID, postId: POST_ID };
const elsewhere = { communityId: 'another community', postId: 'another post' };

const receive = (name, payload) => act(async () => void socket.receive(name, payload));
const answers = (method, authorizationStatus) => notifee[method].mockResolvedValue({ authorizationStatus });
const made = (requests, route) => requests.filter((request) => request.route === route);

async function openHome(routes) {
  const requests = await openApp('C', { role: 'member', routes });
  await screen.findByRole('tab', { name: 'ホーム' });
  return requests;
}

beforeEach(() => {
  jest.clearAllMocks();
  answers('getNotificationSettings', AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getDisplayedNotifications.mockResolvedValue(
    [elsewhere, data].map((each) => ({ id: each.postId, notification: { data: each } })),
  );
});

test('an urgent post shows on its own channel, with its title as plain text', async () => {
  await openHome();
  await receive('notification:show', { title: 'PTA', body: '<重要> 休校', urgent: true, ...data });
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'urgent',
    importance: AndroidImportance.HIGH,
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: POST_ID,
    body: Platform.select({ ios: '<重要> 休校', android: '&#60;重要&#62; 休校' }),
    android: { channelId: 'urgent', smallIcon: 'ic_notification' },
    data,
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('a tap heard by %s opens the post', async (listen) => {
  const requests = await openHome();
  const hear = (type) =>
    act(() => notifee[listen].mock.lastCall[0]({ type, detail: { notification: { data } } }));
  await hear(EventType.DISMISSED);
  expect(made(requests, `GET C/posts/${POST_ID}`)).toEqual([]);
  await hear(EventType.PRESS);
  await waitFor(() => expect(made(requests, `GET C/posts/${POST_ID}`)).not.toEqual([]));
});

test('a tap that starts the app opens the post, with Home behind it', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data } });
  const requests = await openApp('/', { role: 'member' });
  await waitFor(() => expect(made(requests, `GET C/posts/${POST_ID}`)).not.toEqual([]));
  fireEvent.press(screen.getByRole('button', { name: '戻る' }));
  await screen.findByRole('tab', { name: 'ホーム', selected: true });
});

test("reading or retracting a post takes away that post's notification", async () => {
  await openHome();
  for (const event of ['post:read', 'post:retract']) await receive(event, data);
  await waitFor(() => expect(notifee.cancelNotification.mock.calls).toEqual([[POST_ID], [POST_ID]]));
});

test.each([
  ['removal', refusal(403, 'not_member'), [POST_ID]],
  ['the end of the session', refusal(401, 'not_signed_in'), [elsewhere.postId, POST_ID]],
])('%s takes away the notifications that it covers', async (_, refused, dismissed) => {
  let feed = { items: [], nextCursor: null };
  await openHome({ 'GET C/posts': () => feed });
  feed = refused;
  await receive('membership:update', data);
  await waitFor(() =>
    expect(new Set(notifee.cancelNotification.mock.calls.flat())).toEqual(new Set(dismissed)),
  );
});

test('the system asks only after a tap on the offer, and consent registers the device', async () => {
  answers('getNotificationSettings', NOT_DETERMINED);
  const requests = await openHome();
  const offer = await screen.findByRole('button', { name: 'オンにする' });
  expect([notifee.requestPermission.mock.calls, made(requests, 'POST /push-tokens')]).toEqual([[], []]);

  for (const method of ['requestPermission', 'getNotificationSettings']) answers(method, AUTHORIZED);
  fireEvent.press(offer);
  await waitFor(() =>
    expect(made(requests, 'POST /push-tokens')).toMatchObject([{ body: { platform: Platform.OS } }]),
  );
  expect(offer).not.toBeOnTheScreen();
});

test("Home's hint at denied notifications leads to the system's settings", async () => {
  for (const method of ['requestPermission', 'getNotificationSettings']) answers(method, DENIED);
  await openHome();
  await screen.findByText(/通知がオフになっています/);
  fireEvent.press(screen.getByRole('button', { name: 'オンにする' }));
  await waitFor(() => expect(linking.openSettings).toHaveBeenCalledTimes(1));
});

test('the app carries on when notifee fails', async () => {
  for (const method of ['getNotificationSettings', 'getInitialNotification', 'createChannel'])
    notifee[method].mockRejectedValueOnce(new Error('Notifee native module not found.'));
  await openHome();
  await receive('notification:show', { title: 'PTA', body: '休校', ...data });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(screen.getByRole('tab', { name: 'ホーム' })).toBeOnTheScreen();
});
