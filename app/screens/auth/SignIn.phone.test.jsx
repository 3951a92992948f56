import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { readToken } from '../../../utils/token';
import { COMMUNITY_ID, listOf, openApp, press, refusal, savedOnDevice, USER_ID } from '../../testing';

const DESTINATION = 'メールアドレスまたは携帯電話番号';
const routes = {
  'GET /communities': listOf({ id: COMMUNITY_ID, type: 'pta' }),
  'POST /auth/code': {},
  'POST /auth/verify': ({ body }) =>
    body.code === '123456'
      ? { token: 'fresh', userId: USER_ID }
      : refusal(400, 'wrong_code', 'コードが違います'),
};

async function askForCode() {
  await openApp('C/more', { routes, signedIn: false });
  fireEvent.changeText(await screen.findByLabelText(DESTINATION), 'hanako@example.jp');
  await press('確認コードを送る');
  return screen.findByLabelText('確認コード');
}

test('the right code puts the token in the keychain and follows the link that opened the app', async () => {
  const input = await askForCode();
  fireEvent(input, 'change', { nativeEvent: { text: '654321' } });
  await screen.findByText('コードが違います');
  expect(readToken()).toBeNull();
  fireEvent(input, 'change', { nativeEvent: { text: '１２３４５６' } });
  await screen.findByRole('tab', { name: 'その他', selected: true });
  expect(readToken()).toBe('fresh');
});

test("the phone's back button leaves the code step, and keeps the address", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await askForCode();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getByLabelText(DESTINATION)).toHaveDisplayValue('hanako@example.jp');
});

test('signing out empties the keychain and the cache, even when the server fails', async () => {
  await openApp('C/more', { routes: { ...routes, 'POST /auth/sign-out': refusal(500, 'server_error') } });
  await waitFor(async () => expect(await savedOnDevice()).toContain('さくら小学校PTA'));
  await press('ログアウト');
  await press('ログアウトする');
  await screen.findByLabelText(DESTINATION);
  expect(readToken()).toBeNull();
  await waitFor(async () => expect(await savedOnDevice()).not.toContain('さくら小学校PTA'));
});

test("a mail's link names its community, and signs in without an address being typed", async () => {
  const requests = await openApp('C/more#link=TOKEN', {
    signedIn: false,
    routes: {
      ...routes,
      'POST /auth/link': { communityName: 'みどり町内会', hint: 'h***@example.jp', channel: 'email' },
      'POST /auth/link/code': {},
      'POST /auth/link/verify': routes['POST /auth/verify'],
    },
  });
  await screen.findByText('みどり町内会');
  expect(screen.queryByLabelText(DESTINATION)).toBeNull();
  await press('確認コードを送る');
  fireEvent(await screen.findByLabelText('確認コード'), 'change', { nativeEvent: { text: '123456' } });
  await screen.findByRole('tab', { name: 'その他', selected: true });
  expect(requests.find(({ route }) => route === 'POST /auth/link/verify').body.token).toBe('TOKEN');
});

test('a dead link asks for the address', async () => {
  await openApp('C/more#link=DEAD', { routes, signedIn: false });
  expect(await screen.findByLabelText(DESTINATION)).toBeOnTheScreen();
});
