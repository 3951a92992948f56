import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { DOUBLE_TAP_MS } from '../../../components/ui/Pressable';
import { plainQuestion } from '../../../domain/questions';
import { COMMUNITY_ID, layOutLists, listOf, openApp, postReply, press, socket } from '../../testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(() => new Promise(() => {})) }));

const options = [
  { id: 'o1', label: '賛成', count: 0 },
  { id: 'o2', label: '<反対>', count: 0 },
];
const questions = [{ id: 'q1', ...plainQuestion(options) }];
const personOf = (id, displayName, fields) => ({
  id,
  respondentId: id,
  displayName,
  groupNames: [],
  reach: 'paper',
  adults: [{ id, displayName }],
  ...fields,
});

async function openResults(type, routes) {
  const requests = await openApp('C/posts/p1/results', {
    routes: {
      'GET C/posts/p1': postReply({ type, questions, answerPer: 'household' }),
      'GET C/posts/p1/tally': {
        responders: 0,
        audienceSize: 2,
        needHelp: 0,
        withoutAccount: { invited: 0, paper: 2, waiting: 2 },
        quorum: { numerator: 1, denominator: 2, moreThan: true, needed: 2, met: false },
        questions,
      },
      'GET C/posts/p1/responses': listOf(),
      'GET C/posts/p1/non-responders': listOf(personOf('h1', '青木'), personOf('h2', '石井')),
      ...routes,
    },
  });
  await screen.findByRole('button', { name: 'CSVを送る' });
  return requests;
}

const rowsToSettle = () => act(() => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)));

const findInList = (find) =>
  waitFor(() => {
    layOutLists();
    return find();
  });

test('one press enters a household’s ballot, and the next household is shown', async () => {
  const answers = [{ questionId: 'q1', optionIds: ['o1'] }];
  const requests = await openResults('vote', { 'PUT C/posts/p1/responses/h1': { answers, revision: 1 } });
  await press('未回答者', 'radio');
  await findInList(() => screen.getByRole('button', { name: '代理で入力（青木さん）' }));
  await press('代理で入力（青木さん）');
  await rowsToSettle();
  await press('賛成');
  await screen.findByText('石井さんの回答');
  expect(screen.getByText('青木さん：「賛成」で保存しました。')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.startsWith('PUT'))).toMatchObject([
    { body: { answers, revision: 0 } },
  ]);
});

test('the reader’s own household is answered on the post, and not entered for', async () => {
  const respondents = [{ id: 'h1', name: '青木', own: true, answered: false, response: null }];
  await openResults('vote', {
    'GET C/posts/p1': postReply({ type: 'vote', questions, answerPer: 'household', respondents }),
  });
  await press('未回答者', 'radio');
  await findInList(() => screen.getByRole('button', { name: '代理で入力（石井さん）' }));
  expect(screen.queryByRole('button', { name: '代理で入力（青木さん）' })).toBeNull();
  await press('自分で回答');
  await screen.findByRole('button', { name: '投票する' });
});

test('a comment is handed back when its sheet is taken away, but not after it was discarded', async () => {
  await openResults('vote');
  await press('未回答者', 'radio');
  async function typeComment(comment) {
    await findInList(() => screen.getByRole('button', { name: '代理で入力（青木さん）' }));
    await press('代理で入力（青木さん）');
    await rowsToSettle();
    await press('コメントを付ける');
    fireEvent.changeText(screen.getByLabelText('コメント（任意）'), comment);
  }
  await typeComment('書き損じ');
  await press('閉じる');
  await press('破棄する');
  expect(screen.queryByText('書き損じ')).toBeNull();

  await typeComment('避難所にいる');
  await act(async () => socket.receive('post:retract', { communityId: COMMUNITY_ID, postId: 'p1' }));
  await screen.findByText('青木さんの分の入力は保存されていません');
  expect(screen.getByText('避難所にいる')).toBeOnTheScreen();
  await press('コピーする');
  expect(setStringAsync.mock.calls).toEqual([['避難所にいる']]);
});

test('a vote’s record goes to the phone’s printer with its quorum, and labels as text', async () => {
  await openResults('vote');
  await press('投票の記録を印刷');
  const [{ html }] = printToFileAsync.mock.lastCall;
  for (const words of ['途中経過', '定足数：2世帯（全体の2分の1を超える数）', '&#60;反対&#62; 0世帯'])
    expect(html).toContain(words);
});

test('someone who answered and has left has no contact button', async () => {
  const answered = { optionIds: ['o1'], answers: [], via: 'app', updatedAt: '2027-04-01T00:00:00.000Z' };
  await openResults('safety', {
    'GET C/posts/p1/safety': { groups: [] },
    'GET C/posts/p1/responses': listOf(
      personOf('h1', '青木', answered),
      personOf('h2', '', { ...answered, hasLeft: true, reach: null, adults: [] }),
    ),
  });
  await press('回答者', 'radio');
  await findInList(() => screen.getByText('退会したメンバー'));
  expect(screen.getAllByRole('button', { name: /さんの連絡先$/ })).toHaveLength(1);
});
