import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Share } from 'react-native';
import { printPage } from '../../../utils/print';
import { SERVER_URL } from '../../../utils/serverUrl';
import { COMMUNITY_ID, layOutLists, listOf, openApp, press, refusal, socket, USER_ID } from '../../testing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../utils/print', () => ({ printPage: jest.fn() }));

const offer = {
  communityId: COMMUNITY_ID,
  communityName: 'さくら小学校PTA',
  groupNames: [],
  expiresAt: '2027-04-08T00:00:00Z',
};

test('an invite link survives a change of account, and leads into the community', async () => {
  let reply = refusal(403, 'invite_for_other');
  const requests = await openApp('/invite/TOKEN?openExternalBrowser=1', {
    routes: {
      'POST /invites/look-up': () => reply,
      'POST /auth/code': {},
      'POST /auth/verify'() {
        reply = { ...offer, id: 'i1', role: 'member', status: 'pending' };
        return { token: 'second', userId: USER_ID };
      },
      'POST /invites/accept': () => (reply = { ...reply, status: 'accepted' }),
    },
  });
  await press('招待された宛先でログインし直す');
  fireEvent.changeText(await screen.findByLabelText(/^メールアドレス/), 'partner@example.jp');
  await press('確認コードを送る');
  fireEvent(await screen.findByLabelText('確認コード'), 'change', { nativeEvent: { text: '123456' } });
  await press('参加する');
  await screen.findByRole('tab', { name: 'ホーム' });
  expect(requests.findLast(({ route }) => route === 'POST /invites/look-up').body).toEqual({
    token: 'TOKEN',
  });
});

test("an applicant's screen moves on when the approval arrives", async () => {
  let link = { ...offer, joined: false, request: { ...offer, status: 'waiting', displayName: '花子' } };
  await openApp('/join/TOKEN', { role: 'member', routes: { 'POST /join-links/look-up': () => link } });
  await screen.findByText('承認待ち');
  link = { ...offer, joined: true, request: null };
  await act(async () => socket.receive('join-requests:update', offer));
  expect(await screen.findByRole('tab', { name: 'ホーム' })).toBeOnTheScreen();
});

test("a join link goes to the phone's share sheet and onto paper", async () => {
  const url = 'https://renraku.example.jp/join/TOKEN?openExternalBrowser=1';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('C/join-links/l1', {
    routes: { 'GET C/join-links/l1': { ...offer, url, groupName: '<1組>' } },
  });
  await press('共有');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) }));
  await press('A4で印刷');
  expect(printPage.mock.lastCall[0].html).toMatch(/<h2>&#60;1組&#62;<\/h2>\s*<svg/);
});

test('a picked roster is uploaded from its place on the phone, and imported only when confirmed', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///名簿.xlsx', name: '名簿.xlsx', size: 9000 }],
  });
  const row = {
    key: '0a0',
    line: 2,
    lines: [2],
    name: '佐藤 一郎',
    destination: '+819012345678',
    standing: 'new',
    groups: [],
    action: 'add',
    willInvite: true,
    children: [],
    changes: [],
    questions: [],
    notes: [],
    sheets: [],
  };
  const requests = await openApp('C/invites/import', {
    routes: {
      'POST C/roster/preview': {
        sheets: ['名簿'],
        chosenSheets: [0],
        columns: [],
        newGroups: [],
        openClasses: [],
        missing: [],
        counts: { households: 1, adults: 1, children: 0 },
        outcome: { listed: 1, invited: 1, childrenAdded: 0, changed: 0, left: 0, childrenLeft: 0 },
        rows: [row],
      },
      'POST C/roster/import': { invited: 1 },
      'GET C/invites': listOf(),
    },
  });
  const imports = () => requests.filter(({ route }) => route === 'POST C/roster/import');
  await press(/名簿ファイルを選ぶ/);
  await screen.findByText('取り込む内容の確認');
  layOutLists();
  await screen.findByText('090-1234-5678');
  expect(imports()).toEqual([]);
  await press('1人に招待を送る');
  await screen.findByRole('button', { name: '1人を招待' });
  expect(imports().map(({ body }) => body.getAll('file')[0].uri)).toEqual(['file:///名簿.xlsx']);
});

test("More opens the server's guide in the browser, and prints a handout with the server's address", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openApp('C/more');
  await press(/管理者の手引き/);
  expect(openURL).toHaveBeenCalledWith(`${SERVER_URL}/guide`);
  await press(/配布用の案内を印刷/);
  expect(printPage.mock.lastCall[0].html).toContain(`<strong>${SERVER_URL}</strong>`);
});
