import { act, fireEvent, screen } from '@testing-library/react-native';
import '../../../components/notices/RangePicker';
import { todayIn } from '../../../domain/time';
import { listOf, openApp, press } from '../../testing';

test("a notice takes its date and time from the phone's pickers", async () => {
  const year = new Date().getFullYear();
  const send = jest.fn(() => ({}));
  await openApp('C/contact/new', {
    role: 'member',
    routes: { 'GET C/notices': listOf(), 'POST C/notices': send },
  });
  await press('遅刻', 'radio');
  await act(async () => fireEvent.changeText(screen.getByLabelText('対象者の名前'), 'Taro'));
  for (const label of ['日付', '時刻（任意）']) {
    await press(label);
    fireEvent(
      screen.UNSAFE_getAllByType('DateTimePicker').at(-1),
      'valueChange',
      {},
      new Date(year, 3, 1, 0, 30),
    );
  }
  await press('送信する');
  await screen.findByText('管理者に連絡しました。');
  expect(send.mock.calls[0][0].body).toMatchObject({
    reason: 'late',
    targetName: 'Taro',
    date: `${year}-04-01`,
    time: '00:30',
  });
});

test('two days on the calendar make the range, in either order', async () => {
  const month = todayIn('Asia/Tokyo').slice(0, 7);
  const totals = ({ params: { from, to } }) => ({
    byReason: {
      absent: 0,
      late: Number(from === `${month}-10` && to === `${month}-15`),
      early_leave: 0,
      other: 0,
    },
    byPerson: [],
  });
  await openApp('C/contact/totals', { routes: { 'GET C/notices/totals': totals } });
  await screen.findByLabelText('遅刻 0');
  await press(/月15日/);
  await press(/月10日/);
  expect(await screen.findByLabelText('遅刻 1')).toBeOnTheScreen();
});
