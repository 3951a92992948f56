import { Buffer } from 'node:buffer';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal } from 'react-native';
import { plainQuestion } from '../../../domain/questions';
import { COMMUNITY_ID, fileReply, layOutLists, listOf, openApp, postReply, socket } from '../../testing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
beforeEach(() => shareAsync.mockClear());

const options = [
  { id: 'o1', label: '無事' },
  { id: 'o2', label: 'けが' },
];
const tallyOf = (...counts) => ({
  responders: counts[0] + counts[1],
  audienceSize: 5,
  invited: 0,
  needHelp: 0,
  withoutAccount: { invited: 0, paper: 0, waiting: 0 },
  questions: [
    { id: 'q1', ...plainQuestion(options.map((option, place) => ({ ...option, count: counts[place] }))) },
  ],
});
const post = postReply({
  type: 'survey',
  title: '4/10 総会の出欠',
  options,
  questions: [{ id: 'q1', ...plainQuestion(options) }],
});

async function openResults(routes) {
  await openApp('C/posts/p1/results', {
    routes: {
      'GET C/posts/p1': post,
      'GET C/posts/p1/tally': tallyOf(1, 1),
      'GET C/posts/p1/responses': listOf(),
      ...routes,
    },
  });
  return screen.findByRole('button', { name: 'CSVを送る' });
}

async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  const file = new File(uri);
  return {
    name: decodeURIComponent(file.name),
    mimeType,
    hex: Buffer.from(await file.bytes()).toString('hex'),
  };
}

test('Skia draws a bar for each option, and follows the live tally', async () => {
  await openResults();
  layOutLists();
  await screen.findByLabelText('無事 1人（50%）');
  for (const canvas of screen.UNSAFE_getAllByType('SkiaCanvas'))
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 200 } } });
  await act(async () =>
    socket.receive('tally:update', { communityId: COMMUNITY_ID, postId: 'p1', ...tallyOf(3, 1) }),
  );
  await screen.findByLabelText('無事 3人（75%）');
  const widths = () =>
    screen.UNSAFE_getAllByType('SkiaRoundedRect').map(({ props: { width } }) => width.value ?? width);
  await waitFor(() => expect(widths()).toEqual([200, 150, 200, 50]));
});

const NAME = '4_10 総会の出欠_2027-04-01.csv';
const ROWS = [
  '"名前","グループ","回答","コメント","回答日時"',
  '"髙橋 花子","A","無事","遅れます\n""10時"",頃","2027-04-01 00:30:00"',
  ...[...'=+-@＝＋－＠\t\r'].map((sign) => `"'${sign}1",`.repeat(4)),
  ',,"反対",,',
]
  .map((row) => `${row}\r\n`)
  .join('');

test('"Send CSV" writes the server’s bytes unchanged, under one byte-order mark, and shares them', async () => {
  fireEvent.press(
    await openResults({
      'GET C/posts/p1/results.csv': fileReply(NAME, 'text/csv; charset=utf-8', `\ufeff${ROWS}`),
    }),
  );
  expect(await sharedFile()).toEqual({
    name: NAME,
    mimeType: 'text/csv',
    hex: `efbbbf${Buffer.from(ROWS).toString('hex')}`,
  });
});

test('the sheet shares a workbook, and a long name keeps its date and table', async () => {
  const name = `${'総会の出欠'.repeat(12)}_2027-04-01_集計表.xlsx`;
  await openResults({
    'GET C/posts/p1/results/choices': { groups: [], columns: [], extraColumns: [] },
    'GET C/posts/p1/results/preview': ({ params }) => ({
      header: [params.table],
      rows: [],
      rowCount: 0,
      groups: [],
    }),
    'GET C/posts/p1/results.xlsx': fileReply(name, 'application/zip', 'PK'),
  });
  fireEvent.press(screen.getByRole('button', { name: 'その他の出力' }));
  fireEvent.press(screen.getByRole('radio', { name: '集計表' }));
  await screen.findByText('summary');
  fireEvent.press(screen.getByRole('button', { name: 'Excelで出力' }));
  expect(await sharedFile()).toMatchObject({ name, hex: '504b' });
});

test('a write that fails half-way leaves no file and shares nothing', async () => {
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  fireEvent.press(await openResults({ 'GET C/posts/p1/results.csv': fileReply(NAME, 'text/csv', ROWS) }));
  await screen.findByText(/この端末に保存できませんでした/);
  expect(write.mock.contexts.map((file) => file.exists)).toEqual([false]);
  expect(shareAsync).not.toHaveBeenCalled();
  write.mockRestore();
});

test('a period’s zip shows how far the server has come, and is then shared', async () => {
  let finish;
  await openApp('C/export', {
    routes: {
      'GET C/results/preview': { posts: [post], postCount: 1 },
      'GET C/results.zip': ({ params: { transferId } }) => {
        socket.receive('export:progress', { transferId, progress: 0.5 });
        socket.receive('export:progress', { transferId: 'another', progress: 1 });
        return new Promise((resolve) => (finish = resolve));
      },
    },
  });
  await screen.findByText('対象の投稿 1件');
  fireEvent.press(screen.getByRole('button', { name: 'ZIPで出力する' }));
  await screen.findByText('ダウンロード中… 45%');
  await act(async () => finish(fileReply('集計結果.zip', 'application/zip', 'PK')));
  expect(await sharedFile()).toEqual({ name: '集計結果.zip', mimeType: 'application/zip', hex: '504b' });
});

test('an export from the sheet shows its progress over the sheet', async () => {
  await openResults({
    'GET C/posts/p1/results/choices': { groups: [], columns: [], extraColumns: [] },
    'GET C/posts/p1/results/preview': { header: ['名前'], rows: [], rowCount: 0, groups: [] },
    'GET C/posts/p1/results.xlsx': () => new Promise(() => {}),
  });
  fireEvent.press(screen.getByRole('button', { name: 'その他の出力' }));
  await screen.findByText('名前');
  fireEvent.press(screen.getByRole('button', { name: 'Excelで出力' }));
  expect(await within(screen.UNSAFE_getByType(Modal)).findByText('ダウンロード中… 0%')).toBeOnTheScreen();
});
