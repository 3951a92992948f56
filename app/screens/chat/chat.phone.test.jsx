import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  COMMUNITY_ID,
  layOutLists,
  listOf,
  MEMBERSHIP_ID,
  openApp,
  press,
  refusal,
  savedOnDevice,
  socket,
} from '../../testing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ROOM = `C/rooms/${COMMUNITY_ID}`;

let lastPosition = 0;
const messageOf = (fields) => ({
  id: `m${++lastPosition}`,
  position: lastPosition,
  communityId: COMMUNITY_ID,
  roomId: COMMUNITY_ID,
  senderMembershipId: MEMBERSHIP_ID,
  senderName: '髙橋 花子',
  createdAt: '2027-01-05T01:00:00Z',
  ...fields,
});

const ROUTES = {
  'GET C/rooms': listOf({ id: COMMUNITY_ID, groupId: null }),
  [`GET ${ROOM}/messages`]: listOf(messageOf({ text: '明日は9時です' })),
  [`POST ${ROOM}/read`]: {},
};
const NO_ANSWERS = Object.fromEntries(
  ['GET C', 'GET C/profile', ...Object.keys(ROUTES)].map((route) => [route, () => new Promise(() => {})]),
);

async function openRoom(routes) {
  const requests = await openApp(`C/chat/${COMMUNITY_ID}`, {
    routes: {
      'GET /communities': listOf({ id: COMMUNITY_ID, name: 'さくら小学校PTA', type: 'pta', role: 'admin' }),
      ...ROUTES,
      ...routes,
    },
  });
  await waitFor(() => {
    layOutLists();
    screen.getByText('明日は9時です');
  });
  return requests;
}

const type = (words) => fireEvent.changeText(screen.getByLabelText('メッセージ'), words);

test('history and outbox survive a restart, and an unanswered message is repeated before the next', async () => {
  const send = (socket.replies['message:send'] = jest.fn(messageOf));
  await openRoom();
  await act(async () => void socket.disconnect('transport close'));
  for (const words of ['一つ目', '二つ目']) {
    type(words);
    await press('送信');
  }
  layOutLists();
  expect(screen.getAllByText('送信待ち')).toHaveLength(2);
  await waitFor(async () => expect(await savedOnDevice()).toContain('明日は9時です'));
  expect(send).not.toHaveBeenCalled();

  screen.unmount();
  send.mockRejectedValueOnce(new Error('operation has timed out'));
  await openRoom(NO_ANSWERS);
  await waitFor(async () => expect(await savedOnDevice()).not.toContain('ccn.outbox'));
  expect(send.mock.calls.map(([{ text }]) => text)).toEqual(['一つ目', '一つ目', '二つ目']);
  expect(send.mock.calls[1]).toEqual(send.mock.calls[0]);
  expect(screen.queryByText('送信待ち')).not.toBeOnTheScreen();
});

test('the return key sends nothing, and a failed upload keeps its file, words and client id', async () => {
  const name = '令和8年度 総会資料①.pdf';
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.pdf', name, size: 4 }] });
  const upload = jest.fn(() => messageOf({ text: '資料です' }));
  upload.mockReturnValueOnce(refusal(413, 'storage_full', '残り1 MBです。'));
  await openRoom({ [`POST ${ROOM}/messages`]: upload });
  await press('添付する');
  await press('ファイルを選ぶ');
  await screen.findByText(name);
  type('資料です');
  fireEvent(screen.getByLabelText('メッセージ'), 'keyPress', { nativeEvent: { key: 'Enter' } });
  expect(screen.getByRole('button', { name: '送信' })).toBeEnabled();

  await press('送信');
  await screen.findByText('残り1 MBです。');
  await waitFor(() => expect(screen.getByRole('button', { name: '送信' })).toBeEnabled());
  await press('送信');
  await waitFor(() => expect(screen.getByLabelText('メッセージ')).toHaveDisplayValue(''));
  const [first, second] = upload.mock.calls.map(([{ body }]) =>
    ['clientId', 'text', 'fileName'].flatMap((part) => body.getAll(part)),
  );
  expect(first).toEqual([expect.any(String), '資料です', name]);
  expect(second).toEqual(first);
});

test('an ended session takes the saved chat off the phone', async () => {
  await openRoom();
  await waitFor(async () => expect(await savedOnDevice()).toContain('明日は9時です'));
  await act(async () => void socket.receive('connect_error', new Error('not_signed_in')));
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['persist:preferences']));
});

test('a pending message that is cancelled is never sent, and the server is told in case it had arrived', async () => {
  const [send, cancel] = [jest.fn(messageOf), jest.fn()];
  Object.assign(socket.replies, { 'message:send': send, 'message:cancel': cancel });
  await openRoom();
  await act(async () => void socket.disconnect('transport close'));
  type('やっぱりやめる');
  await press('送信');
  layOutLists();
  await press('取り消す');
  await waitFor(async () => expect(await savedOnDevice()).not.toContain('やっぱりやめる'));
  await act(async () => void socket.connect());
  await waitFor(async () => expect(await savedOnDevice()).not.toContain('ccn.outbox'));
  expect(cancel.mock.calls).toEqual([[{ communityId: COMMUNITY_ID, clientId: expect.any(String) }]]);
  expect(send).not.toHaveBeenCalled();
});

test('in a crowd, the app takes a place of its own for reconnecting', async () => {
  socket.replies.ping = () => ({ spreadMs: 10_000 });
  await openRoom();
  const { reconnectionDelay } = socket.io;
  await waitFor(() => expect(reconnectionDelay.mock.lastCall?.[0]).toBeGreaterThan(1000));
  expect(reconnectionDelay.mock.lastCall[0]).toBeLessThan(11_000);
});
