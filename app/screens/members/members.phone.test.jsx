import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COMMUNITY_ID, layOutLists, linking, listOf, openApp, press, refusal, socket } from '../../testing';

const group = { id: '44444444-4444-4444-8444-444444444444', name: '1年1組', selfJoin: true, memberCount: 0 };
const ichiro = {
  id: '55555555-5555-4555-8555-555555555555',
  displayName: '佐藤 一郎',
  role: 'member',
  userId: 'u1',
  revision: 3,
  groupIds: [],
  ownGroupIds: [],
  leadsGroupIds: [],
  profileComplete: true,
  email: 'ichiro+pta@example.jp',
  phone: '+819012345678',
};

test('chosen members are added to a group', async () => {
  const requests = await openApp('C/members', {
    routes: {
      'GET C/groups': listOf(group),
      'GET C/members': { ...listOf(ichiro), total: 1 },
      'POST C/members/regroup': { changed: 1 },
    },
  });
  await screen.findByText('1人');
  layOutLists();
  await press('選択');
  await press(/佐藤 一郎/, 'checkbox');
  await press('グループを変更');
  await press(/1年1組/, 'checkbox');
  await press('保存');
  await screen.findByText('1人のグループを変更しました。');
  expect(requests.find(({ route }) => route === 'POST C/members/regroup').body).toEqual({
    membershipIds: [ichiro.id],
    addGroupIds: [group.id],
    removeGroupIds: [],
  });
});

test("a member's number and address open the phone's own apps", async () => {
  await openApp(`C/members/${ichiro.id}`, { routes: { [`GET C/members/${ichiro.id}`]: ichiro } });
  await press(/090-1234-5678/);
  await press(/メールを書く/);
  await waitFor(() =>
    expect(linking.openURL.mock.calls).toEqual([['tel:+819012345678'], ['mailto:ichiro%2Bpta@example.jp']]),
  );
});

test('removal closes the open screen', async () => {
  const listGroups = jest.fn(() => listOf(group));
  await openApp('C/profile', { role: 'member', routes: { 'GET C/groups': listGroups } });
  await screen.findByRole('checkbox', { name: /1年1組/ });
  listGroups.mockReturnValue(refusal(403, 'not_member'));
  await act(async () => void socket.receive('membership:update', { communityId: COMMUNITY_ID }));
  await waitFor(() => expect(screen.queryByLabelText('表示名')).not.toBeOnTheScreen());
});

test('an edit sends its revision and only what changed', async () => {
  const [address, landline] = ['住所', '固定電話'].map((name, place) => ({ id: `column-${place}`, name }));
  const member = { ...ichiro, reading: '', extraValues: { [address.id]: '1-2-3' } };
  const save = jest.fn(() => member);
  await openApp(`C/members/${ichiro.id}`, {
    routes: {
      [`GET C/members/${ichiro.id}`]: member,
      [`PATCH C/members/${ichiro.id}`]: save,
      'GET C/extra-columns': listOf(address, landline),
    },
  });
  await press('編集');
  fireEvent.changeText(await screen.findByLabelText('固定電話'), '03-1234-5678');
  await press('保存');
  await screen.findByText('保存しました。');
  expect(save.mock.calls[0][0].body).toEqual({ revision: 3, extraValues: { [landline.id]: '03-1234-5678' } });
});

test('a child whose reply was lost is sent again as the same child', async () => {
  const add = jest.fn().mockReturnValueOnce(refusal(502, 'unreachable')).mockReturnValue({ name: '髙橋 陽' });
  await openApp('C/profile', {
    role: 'member',
    routes: { 'GET C/household': { id: 'h1', members: [], children: [] }, 'POST C/children': add },
  });
  await press('子どもを追加');
  fireEvent.changeText(screen.getByLabelText('名前'), '髙橋 陽');
  fireEvent.changeText(screen.getByLabelText('出席番号（任意）'), '１２番');
  const save = () => act(async () => fireEvent.press(screen.getAllByRole('button', { name: '保存' })[0]));
  await save();
  await screen.findByText('unreachable');
  await save();
  await screen.findByText('髙橋 陽さんを追加しました。');
  const [first, second] = add.mock.calls.map(([{ body }]) => body);
  expect(first).toMatchObject({
    name: '髙橋 陽',
    number: 12,
    householdId: 'h1',
    clientId: expect.any(String),
  });
  expect(second).toEqual(first);
});

test('a member without a name or contact is no blank row', async () => {
  const nameless = { ...ichiro, displayName: '', email: null, phone: null };
  await openApp('C/members', { routes: { 'GET C/members': { ...listOf(nameless), total: 1 } } });
  await screen.findByText('1人');
  layOutLists();
  expect(await screen.findByRole('button', { name: /名前未設定/ })).toBeOnTheScreen();
});
