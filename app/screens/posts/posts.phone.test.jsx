import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Photo } from '../../../components/files/Photo';
import {
  COMMUNITY_ID,
  layOutLists,
  listOf,
  MEMBERSHIP_ID,
  openApp,
  postReply,
  press,
  socket,
} from '../../testing';

const POST_ID = '44444444-4444-4444-8444-444444444444';

const published = (fields, role) => postReply({ ...fields, id: POST_ID }, role);

const button = (name) => screen.findByRole('button', { name });

test("the phone's pickers set a deadline on the community's clocks, and a double tap sends once", async () => {
  const requests = await openApp('C/compose', {
    routes: {
      'POST C/posts': ({ body }) => published({ title: body.title }),
      [`GET C/posts/${POST_ID}`]: published({ title: '集金のお願い' }),
    },
  });
  fireEvent.changeText(await screen.findByLabelText('タイトル'), '集金のお願い');
  fireEvent.press(screen.getByRole('switch', { name: '締切を設定' }));
  for (const name of ['締切日', '締切時刻']) {
    fireEvent.press(await button(name));
    const picker = screen.UNSAFE_getAllByType('DateTimePicker').at(-1);
    await act(async () => picker.props.onValueChange({}, new Date(2099, 3, 1, 8, 30)));
  }
  fireEvent.press(await button('内容を確認'));
  const send = await screen.findByRole('button', { name: '配信する', disabled: false });
  fireEvent.press(send);
  fireEvent.press(send);
  await button('管理');
  expect(requests.filter(({ route }) => route === 'POST C/posts')).toMatchObject([
    { body: { title: '集金のお願い', deadline: '2099-03-31T23:30:00.000Z', clientId: expect.any(String) } },
  ]);
});

test('a starting point, an event and an added motion are sent as one form', async () => {
  const requests = await openApp('C/compose', {
    routes: { 'POST C/posts': published(), [`GET C/posts/${POST_ID}`]: published() },
  });
  await press('投票', 'radio');
  await press(/書面総会のひな形/);
  await press('質問を追加');
  fireEvent.changeText(screen.getAllByLabelText('質問文').at(-1), '第4号議案');
  await press('＋行事');
  await press('開催日');
  const picker = screen.UNSAFE_getAllByType('DateTimePicker').at(-1);
  await act(async () => picker.props.onValueChange({}, new Date(2099, 4, 10)));
  await press('内容を確認');
  fireEvent.press(await screen.findByRole('button', { name: '配信する', disabled: false }));
  await button('管理');
  const { body } = requests.find(({ route }) => route === 'POST C/posts');
  expect(body).toMatchObject({
    answerPer: 'household',
    quorum: { numerator: 1, denominator: 2, moreThan: true },
    event: { date: '2099-05-10', time: null },
    language: 'ja',
  });
  expect(body.questions[3]).toEqual({ ...body.questions[0], label: '第4号議案' });
});

test('a double tap on "Preview" cannot send the post unseen', async () => {
  await openApp('C/compose');
  fireEvent.changeText(await screen.findByLabelText('タイトル'), '書きかけ');
  const preview = await button('内容を確認');
  jest.useFakeTimers();
  await act(async () => fireEvent.press(preview));
  expect(screen.getByRole('button', { name: '配信する' })).toBeDisabled();
  await act(async () => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  expect(await button('配信する')).toBeEnabled();
});

test('a card opens its post and marks it read, a link goes to the browser, and a retraction clears it', async () => {
  const post = published({ title: '休校', body: '詳しくはhttps://example.jp/newsへ' }, 'member');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const markRead = jest.fn(() => '');
  await openApp('C', {
    role: 'member',
    routes: {
      'GET C/posts': listOf(post),
      [`GET C/posts/${POST_ID}`]: post,
      [`POST C/posts/${POST_ID}/read`]: markRead,
    },
  });
  const open = await waitFor(() => {
    layOutLists();
    return screen.getByRole('button', { name: '詳しく見る' });
  });
  await fireEventAsync(open, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } });
  fireEvent.press(open);
  await waitFor(() => expect(markRead).toHaveBeenCalled());
  fireEvent.press(await screen.findByRole('link'), { preventDefault() {} });
  expect(openURL).toHaveBeenCalledWith('https://example.jp/news');

  act(() => void socket.receive('post:retract', { communityId: COMMUNITY_ID, postId: POST_ID }));
  expect(screen.getByText('この投稿は表示できません')).toBeOnTheScreen();
});

test("a post shows a photo's light copy, and fetches all of it only to enlarge it", async () => {
  const attachments = [{ id: 'f1', name: '学年だより.jpg', mimeType: 'image/jpeg', sizeBytes: 500_000 }];
  await openApp(`C/posts/${POST_ID}`, {
    role: 'member',
    routes: { [`GET C/posts/${POST_ID}`]: published({ title: '10月号', attachments }, 'member') },
  });
  const shownPaths = () =>
    screen.UNSAFE_getAllByType(Photo).map(({ props }) => props.source.uri.split(COMMUNITY_ID)[1]);
  const enlarge = await screen.findByText('大きく見る');
  expect(shownPaths()).toEqual(['/attachments/f1?small=true']);
  fireEvent.press(enlarge);
  fireEvent.press(await button('拡大する'));
  await button('全体を表示');
  expect(shownPaths()).toEqual(['/attachments/f1?small=true', '/attachments/f1']);
});

test('a form is sent with what was typed, and with the revision that was on screen', async () => {
  const questions = [
    { id: 'q1', label: '出欠', kind: 'single', required: true, options: [{ id: 'o1', label: '参加' }] },
    { id: 'q2', label: '人数', kind: 'number', required: true, options: [] },
  ];
  const respondents = [{ id: MEMBERSHIP_ID, name: '髙橋 花子', own: true, answered: false, response: null }];
  const save = jest.fn(() => ({ viewer: { unanswered: false } }));
  await openApp(`C/posts/${POST_ID}`, {
    role: 'member',
    routes: {
      [`GET C/posts/${POST_ID}`]: published({ type: 'survey', questions, respondents }, 'member'),
      [`PUT C/posts/${POST_ID}/responses`]: save,
    },
  });
  await press('参加', 'radio');
  await press('回答する');
  expect(screen.getByText('次の項目を確認してください：人数')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('人数'), '２人');
  await press('回答する');
  const answers = [
    { questionId: 'q1', optionIds: ['o1'] },
    { questionId: 'q2', number: '２人' },
  ];
  expect(save.mock.calls.map(([{ body }]) => body)).toEqual([
    { responses: [{ respondentId: MEMBERSHIP_ID, revision: 0, answers }] },
  ]);
});
