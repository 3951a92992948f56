import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readToken } from '../utils/token';
import { openApp, refusal, socket } from './testing';

test('a link opens its tab, with the keychain token on every request', async () => {
  const requests = await openApp('C/more');
  await screen.findByRole('tab', { name: 'その他', selected: true });
  fireEvent.press(screen.getByRole('tab', { name: 'ホーム' }));
  await screen.findByRole('tab', { name: 'ホーム', selected: true });
  expect(new Set(requests.map(({ headers }) => headers.Authorization))).toEqual(new Set(['Bearer token']));
});

test('a dropped socket shows the offline banner', async () => {
  await openApp('C');
  await screen.findByRole('tab', { name: 'ホーム' });
  await act(async () => void socket.disconnect('transport close'));
  expect(screen.getByText('オフライン')).toBeOnTheScreen();
});

test('a 401 empties the keychain', async () => {
  await openApp('C', { routes: { 'GET C': refusal(401, 'not_signed_in') } });
  await waitFor(() => expect(readToken()).toBeNull());
});
