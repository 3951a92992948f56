import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import '../utils/crashReports';
import { COMMUNITY_ID, listOf, openApp } from './testing';

jest.mock('./tabs/Home', () => ({
  Home() {
    throw new RangeError('髙橋 花子');
  },
}));

test('a crash is reported without its message, and the way back avoids the screen that crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const send = jest.fn(() => Promise.reject(new Error('unreachable')));
  global.fetch = send;
  await openApp('C', {
    routes: {
      'GET /communities': listOf({ id: COMMUNITY_ID, name: 'さくら小学校PTA', type: 'pta', role: 'admin' }),
      'GET /host': { sentryDsn: 'https://key@sentry.invalid/1' },
    },
  });
  await screen.findByText('問題が発生しました');

  await waitFor(() => expect(send).toHaveBeenCalledTimes(1));
  const { body } = send.mock.lastCall[1];
  expect(body).toContain('"type":"RangeError"');
  expect(body).not.toContain('髙橋');

  fireEvent.press(screen.getByRole('button', { name: '最初の画面に戻る' }));
  expect(await screen.findByRole('button', { name: /さくら小学校PTA/ })).toBeOnTheScreen();
});
