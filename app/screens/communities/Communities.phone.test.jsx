import { fireEvent, screen } from '@testing-library/react-native';
import { COMMUNITY_ID, listOf, openApp } from '../../testing';

const SCHOOL = { id: COMMUNITY_ID, name: 'さくら小学校PTA', type: 'pta', role: 'admin', unreadCount: 0 };

test('the app starts in the only community', async () => {
  await openApp('/', { routes: { 'GET /communities': listOf(SCHOOL) } });
  expect(await screen.findByRole('tab', { name: 'ホーム' })).toBeSelected();
});

test('registering sends the starter groups and opens the new community', async () => {
  const register = jest.fn(() => SCHOOL);
  await openApp('/register', { routes: { 'POST /communities': register } });
  fireEvent.changeText(await screen.findByLabelText('コミュニティ名'), '青空クラブ');
  fireEvent.press(screen.getByRole('radio', { name: 'スポーツクラブ' }));
  fireEvent.press(screen.getByRole('button', { name: 'チームの数を増やす' }));
  fireEvent.press(screen.getByRole('button', { name: '登録する' }));
  await screen.findByRole('tab', { name: 'ホーム' });
  expect(register.mock.calls.map(([{ body }]) => body.groups.map(({ name }) => name))).toEqual([
    ['Aチーム', 'Bチーム', 'Cチーム', '役員'],
  ]);
});
