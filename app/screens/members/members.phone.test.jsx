import { act, screen, waitFor } from '@testing-library/react-native';
import { COMMUNITY_ID, layOutLists, linking, listOf, openApp, press, refusal, socket } from '../../testing';

const group = { id: '44444444-4444-4444-8444-444444444444', name: '1年1組', selfJoin: true, memberCount: 0 };
const ichiro = {
  id: '55555555-5555-4555-8555-555555555555',
  displayName: '佐藤 一郎',
  role: 'member',
  groupIds: [],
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
