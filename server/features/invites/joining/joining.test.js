import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, eventually, startTestServer } from '../../../testing/index.js';
import { queueEmptied } from '../../../testing/queue.js';
import { letDaysPass, tokenIn, within } from '../testing.js';
import { announceWaitingRequests } from './messages.js';

const server = await startTestServer();
after(server.close);

async function withLink(groupName) {
  const community = await server.addCommunity({ groups: ['1年1組', '役員'] });
  const link = await community.admin.ok.post('C/join-links', { groupId: community.groups[groupName] });
  return { ...community, community, link, person: await server.addUser() };
}

const lookUp = (person, { url }) => person.post('/api/join-links/look-up', { token: tokenIn(url) });
const ask = (person, { url }, fields) =>
  person.post('/api/join-requests', { token: tokenIn(url), displayName: '髙橋 花子', ...fields });
const decide = (admin, decision, ...replies) =>
  admin.post(`C/join-requests/${decision}`, { requestIds: replies.map(({ body }) => body.id) });

test('an applicant sees nothing until approved, and then is a plain member of the group', async () => {
  const { community, admin, groups, link, person } = await withLink('役員');
  const asked = await ask(person, link, { role: 'admin' });
  assert.equal((await ask(person, link)).body.id, asked.body.id);
  const inside = within(server, community, person);
  for (const path of ['C', 'C/posts', 'C/groups']) assertRefused(await inside.get(path), 403, 'not_member');
  assert.deepEqual((await person.ok.get('/api/communities')).items, []);
  const { items } = await admin.ok.get('C/join-requests');
  assert.deepEqual(
    items.map((each) => [each.displayName, each.destination, each.groupNames]),
    [['髙橋 花子', person.email, ['役員']]],
  );

  await decide(admin, 'approve', asked);
  const { role, displayName, groupIds } = await inside.ok.get('C/profile');
  assert.deepEqual([role, displayName, groupIds], ['member', '髙橋 花子', [groups.役員]]);
  assert.equal((await lookUp(person, link)).body.joined, true);
  assert.match((await server.gateways.next(person.email)).subject, /参加が承認されました/);
  assertRefused(await decide(admin, 'approve', asked), 400, 'join_requests_gone');
});

test('approval in bulk passes over the declined, the withdrawn and other communities', async () => {
  const [{ admin, link }, other] = [await withLink(), await withLink()];
  const people = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
  const asked = await Promise.all(people.map((person) => ask(person, link)));
  await decide(admin, 'decline', asked[0]);
  await people[1].ok.delete(`/api/join-requests/${asked[1].body.id}`);
  assertRefused(await people[1].delete(`/api/join-requests/${asked[2].body.id}`), 404, 'not_found');

  assert.deepEqual((await decide(admin, 'approve', ...asked, await ask(other.person, other.link))).body, {
    count: 2,
  });
  assert.equal((await admin.ok.get('C/members')).items.length, 3);
  assert.equal((await lookUp(people[0], link)).body.request.status, 'declined');
  assert.deepEqual(await other.admin.ok.get('C/join-requests/summary'), { waiting: 1 });
});

test('a link lasts seven days, is extended at the same address, and is revoked for good', async () => {
  const { community, admin, link, person } = await withLink();
  await letDaysPass(server, community, 6.9);
  assert.equal((await lookUp(person, link)).status, 200);
  await letDaysPass(server, community, 0.1);
  assertRefused(await ask(person, link), 409, 'join_link_expired');
  assert.equal((await admin.ok.post(`C/join-links/${link.id}/extend`)).url, link.url);
  assert.equal((await ask(person, link)).status, 201);

  await admin.ok.delete(`C/join-links/${link.id}`);
  assertRefused(await ask(await server.addUser(), link), 404, 'join_link_unknown');
  assert.notEqual((await admin.ok.post('C/join-links', {})).url, link.url);
});

test('another administrator hears when a link is revoked', async () => {
  const { addMember, admin } = await server.addCommunity();
  const socket = await (await addMember({ role: 'admin' })).connect();
  const heard = (times) => eventually(() => socket.payloads('invites:update').length === times);
  const link = await admin.ok.post('C/join-links', {});
  await heard(1);
  await admin.ok.delete(`C/join-links/${link.id}`);
  await heard(2);
  socket.close();
});

test("a group's link ends when the group is archived", async () => {
  const { admin, groups, link, person } = await withLink('1年1組');
  await admin.ok.patch(`C/groups/${groups['1年1組']}`, { archived: true });
  assertRefused(await ask(person, link), 404, 'join_link_unknown');
  assert.deepEqual((await admin.ok.get('C/join-links')).items, []);
});

test('an approval grants only what the administrator saw', async () => {
  const { admin, groups, link, person } = await withLink();
  const seen = await ask(person, link);
  await ask(person, await admin.ok.post('C/join-links', { groupId: groups.役員 }));
  assertRefused(await decide(admin, 'approve', seen), 400, 'join_requests_gone');
});

for (const [role, status, groupCount] of [
  ['member', 'accepted', 1],
  ['admin', 'pending', 0],
]) {
  test(`joining by QR code leaves an invite as ${role} ${status}`, async () => {
    const { community, admin, groups, link, person } = await withLink();
    await admin.ok.post('C/invites', { destination: person.email, role, groupIds: [groups['1年1組']] });
    await decide(admin, 'approve', await ask(person, link));
    const profile = await within(server, community, person).ok.get('C/profile');
    assert.deepEqual([profile.role, profile.groupIds.length], ['member', groupCount]);
    assert.equal((await admin.ok.get('C/invites')).items[0].status, status);
  });
}

test('an applicant whose address was invited is shown with the name on that invite', async () => {
  const [{ admin, link, person }, other] = [await withLink(), await withLink()];
  await admin.ok.post('C/invites', { destination: person.email, displayName: '髙橋 太郎' });
  await other.admin.ok.post('C/invites', { destination: other.person.email, displayName: '他校' });
  for (const each of [person, other.person]) await ask(each, link);
  const { items } = await admin.ok.get('C/join-requests');
  assert.deepEqual(items.map(({ invitedName }) => invitedName).sort(), [null, '髙橋 太郎']);
});

test('a member needs approval for a group too; removal voids the request, and a new one is marked', async () => {
  const { admin, addMember, link } = await withLink('役員');
  const member = await addMember();
  const standing = async () => (await admin.ok.get('C/join-requests')).items[0].membershipStatus;
  const asked = await ask(member, link);
  assert.deepEqual([(await member.ok.get('C/profile')).groupIds, await standing()], [[], 'active']);
  await admin.ok.delete(`C/members/${member.id}`);
  assertRefused(await decide(admin, 'approve', asked), 400, 'join_requests_gone');
  await ask(member, link);
  assert.equal(await standing(), 'removed');
});

test('administrators alone are told, once, of a request left for half an hour', async () => {
  const { admin, addMember, link, person } = await withLink();
  const [member, former] = [await addMember(), await addMember({ role: 'admin' })];
  await admin.ok.delete(`C/members/${former.id}`);
  const { body } = await ask(person, link);
  async function toldAfter(minutes) {
    await server.db.run(
      `UPDATE join_requests SET created_at = now() - $2 * interval '1 minute' WHERE id = $1`,
      [body.id, minutes],
    );
    await announceWaitingRequests(server.services);
    await queueEmptied(server.db);
    return [admin, member, former].map(
      ({ email }) => server.gateways.messages.filter(({ to }) => to === email).length,
    );
  }
  assert.deepEqual(await toldAfter(5), [0, 0, 0]);
  assert.deepEqual(await toldAfter(31), [1, 0, 0]);
  assert.deepEqual(await toldAfter(60), [1, 0, 0]);
});

test('whoever waits at a revoked code still sees their request there, and then that they are in', async () => {
  const { admin, link, person } = await withLink('役員');
  const asked = await ask(person, link);
  await admin.ok.delete(`C/join-links/${link.id}`);
  assert.equal((await lookUp(person, link)).body.request.status, 'waiting');
  assertRefused(await lookUp(await server.addUser(), link), 404, 'join_link_unknown');
  assertRefused(await ask(person, link, { displayName: '別名' }), 404, 'join_link_unknown');
  await decide(admin, 'approve', asked);
  assert.equal((await lookUp(person, link)).body.joined, true);
});

test('making a code for a class whose code has expired keeps the printed sheets, unless asked not to', async () => {
  const { community, admin, link, person } = await withLink('1年1組');
  await letDaysPass(server, community, 8);
  const again = await admin.ok.post('C/join-links', { groupId: link.groupId });
  assert.deepEqual([again.url, again.expired], [link.url, false]);

  await letDaysPass(server, community, 8);
  const replace = () => admin.ok.post('C/join-links', { groupId: link.groupId, replace: true });
  const fresh = await replace();
  assert.notEqual(fresh.url, link.url);
  assert.equal((await replace()).url, fresh.url);
  assertRefused(await ask(person, link), 404, 'join_link_unknown');
});

test('a declined applicant is told, and is marked on asking again even after dismissing it', async () => {
  const { admin, link, person } = await withLink();
  const asked = await ask(person, link);
  assert.equal((await admin.ok.get('C/join-requests')).items[0].declinedAt, null);
  await decide(admin, 'decline', asked);
  assert.match((await server.gateways.next(person.email)).text, /承認されませんでした/);
  await person.ok.delete(`/api/join-requests/${asked.body.id}`);
  await ask(person, link);
  assert.ok((await admin.ok.get('C/join-requests')).items[0].declinedAt);
});

test('an applicant is attached to the listed member whom the administrator picks, once', async () => {
  const { community, admin, addListed, groups, link, person } = await withLink('役員');
  const listed = await addListed({ name: '髙橋花子', groups: ['1年1組'], invited: true });
  const asked = [await ask(person, link), await ask(await server.addUser(), link)];
  const [{ listedMatches }] = (await admin.ok.get('C/join-requests')).items;
  assert.deepEqual(listedMatches, [
    { id: listed.id, displayName: '髙橋花子', groupNames: ['1年1組'], by: 'name' },
  ]);

  const approveAsListed = (...replies) => {
    const requestIds = replies.map(({ body }) => body.id);
    const attach = Object.fromEntries(requestIds.map((id) => [id, listed.id]));
    return admin.post('C/join-requests/approve', { requestIds, attach });
  };
  assertRefused(await approveAsListed(...asked), 400, 'not_listed');
  assert.equal((await approveAsListed(asked[0])).status, 200);
  const { id, groupIds } = await within(server, community, person).ok.get('C/profile');
  assert.deepEqual([id, groupIds], [listed.id, Object.values(groups)]);
  assert.deepEqual((await admin.ok.get('C/invites')).items, []);
  assertRefused(await approveAsListed(asked[1]), 400, 'not_listed');
});

test('two who once shared a household, and are approved together, each return alone', async () => {
  const { admin, addMember, link } = await withLink();
  const first = await addMember();
  const second = await addMember({ householdId: first.householdId });
  await admin.ok.post('C/members/remove', { membershipIds: [first.id, second.id] });
  await decide(admin, 'approve', await ask(first, link), await ask(second, link));
  for (const { id, ok } of [first, second])
    assert.deepEqual(
      (await ok.get('C/household')).members.map((member) => member.id),
      [id],
    );
});
