import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { nextCode } from '../../testing/codes.js';
import { assertRefused, createClient, startTestServer } from '../../testing/index.js';
import { letDaysPass, sendInvite, tokenIn, within } from './testing.js';

const server = await startTestServer();
after(server.close);

const accept = (person, { token }) => person.post('/api/invites/accept', { token });
const lookUp = (person, { token }) => person.post('/api/invites/look-up', { token });

async function invited(fields) {
  const community = await server.addCommunity({ groups: ['1年1組'] });
  const person = await server.addUser();
  const invite = await sendInvite(server, community.admin, { destination: person.email, ...fields });
  return { community, admin: community.admin, person, invite };
}

test('an address in any letter case finds its invite, without the link', async () => {
  const { admin } = await server.addCommunity();
  const invite = await admin.ok.post('C/invites', { destination: ' Hanako@Example.jp', role: 'admin' });
  const destination = 'hanako@example.jp';
  await server.stranger.ok.post('/api/auth/code', { destination });
  const code = await nextCode(server.gateways, destination);
  const hanako = createClient(
    server.url,
    await server.stranger.ok.post('/api/auth/verify', { destination, code }),
  );

  const { items } = await hanako.ok.get('/api/invites');
  assert.deepEqual(
    items.map(({ id, communityName }) => [id, communityName]),
    [[invite.id, 'さくら小学校PTA']],
  );
  const membership = await hanako.ok.post('/api/invites/accept', { inviteId: invite.id });
  assert.deepEqual([membership.role, membership.status], ['admin', 'active']);
  assert.deepEqual((await hanako.ok.get('/api/invites')).items, []);
});

test('a mobile number is invited by SMS, and the name and groups prefill the profile', async () => {
  const { admin, groups } = await server.addCommunity({ groups: ['役員'] });
  const fields = {
    destination: '０９０－２３４５－６７８９',
    displayName: '髙橋 花子',
    groupIds: [groups.役員],
  };
  const invite = await sendInvite(server, admin, fields);
  assert.deepEqual([invite.channel, invite.destination, invite.status], ['sms', '+819023456789', 'pending']);
  const { body } = await accept(await server.addUser({ phone: '+819023456789' }), invite);
  assert.deepEqual(
    [body.role, body.displayName, body.groupIds, body.profileComplete],
    ['member', '髙橋 花子', [groups.役員], false],
  );
});

test('the token is in the message alone', async () => {
  const { admin, invite } = await invited();
  const stored = await server.db.column(
    'SELECT i::text FROM invites i UNION ALL SELECT t::text FROM invite_tokens t UNION ALL SELECT j::text FROM pgboss.job j',
  );
  assert.ok(!JSON.stringify([stored, await admin.ok.get('C/invites')]).includes(invite.token));
});

test('opening the link uses nothing up', async () => {
  const { admin, person, invite } = await invited();
  await server.stranger.get(`/invite/${invite.token}?openExternalBrowser=1`);
  assert.equal((await lookUp(person, invite)).body.inviterName, '山田 会長');
  assert.equal((await admin.ok.get('C/invites')).items[0].status, 'pending');
  assert.equal((await accept(person, invite)).status, 200);
});

test('a forwarded link admits nobody and shows only a hint of the address', async () => {
  const { community, invite } = await invited();
  const other = await server.addUser();
  for (const reply of [await lookUp(other, invite), await accept(other, invite)]) {
    assertRefused(reply, 403, 'invite_for_other');
    assert.match(reply.body.error.message, / .\*\*\*@example\.jp/);
  }
  assertRefused(await other.post('/api/invites/accept', { inviteId: invite.id }), 404, 'invite_unknown');
  assertRefused(await other.delete(`/api/invites/${invite.id}`), 404, 'invite_unknown');
  assertRefused(await within(server, community, other).get('C/profile'), 403, 'not_member');
});

test('resent on day 6, either mail is good until day 13, once', async () => {
  const { community, admin, person, invite } = await invited();
  await letDaysPass(server, community, 6);
  await admin.ok.post(`C/invites/${invite.id}/resend`);
  const resent = { token: tokenIn((await server.gateways.next(person.email)).text) };
  await letDaysPass(server, community, 6.9);
  for (const mail of [invite, resent]) assert.equal((await lookUp(person, mail)).body.status, 'pending');
  const replies = await Promise.all([invite, resent].map((mail) => accept(person, mail)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('opened before expiry and accepted after, it is refused with advice', async () => {
  const { community, person, invite } = await invited();
  assert.equal((await lookUp(person, invite)).status, 200);
  await letDaysPass(server, community, 7);
  const reply = await accept(person, invite);
  assertRefused(reply, 409, 'invite_expired');
  assert.match(reply.body.error.message, /ask an administrator for a new one/);
});

test('removal voids invites, and returning reuses the membership with the new role', async () => {
  const { admin, person, invite } = await invited({ role: 'admin' });
  const first = (await accept(person, invite)).body;
  const spare = await sendInvite(server, admin, { destination: person.email });
  await admin.ok.delete(`C/members/${first.id}`);
  assertRefused(await accept(person, invite), 409, 'invite_used');
  assertRefused(await lookUp(person, invite), 409, 'invite_used');
  assertRefused(await accept(person, spare), 404, 'invite_unknown');

  const { body } = await accept(person, await sendInvite(server, admin, { destination: person.email }));
  assert.deepEqual([body.id, body.role], [first.id, 'member']);
});

const DEPARTURES = {
  leaves: (admin, deputy) => deputy.ok.delete('C/profile'),
  'is removed': (admin, deputy) => admin.ok.delete(`C/members/${deputy.id}`),
  'is demoted': (admin, deputy) => admin.ok.patch(`C/members/${deputy.id}`, { role: 'member' }),
};
for (const [departure, depart] of Object.entries(DEPARTURES)) {
  test(`when an administrator ${departure}, only their member invites stand`, async () => {
    const { admin, addMember } = await server.addCommunity();
    const deputy = await addMember({ role: 'admin' });
    const [friend, parent] = [await server.addUser(), await server.addUser()];
    const asAdmin = await sendInvite(server, deputy, { destination: friend.email, role: 'admin' });
    const asMember = await sendInvite(server, deputy, { destination: parent.email });
    await depart(admin, deputy);
    assertRefused(await accept(friend, asAdmin), 404, 'invite_unknown');
    assert.equal((await accept(parent, asMember)).body.role, 'member');
  });
}

test('an unused administrator invite does not undo a demotion', async () => {
  const { admin, addMember } = await server.addCommunity();
  const [deputy, next] = [await addMember(), await addMember()];
  const spare = await sendInvite(server, admin, { destination: deputy.email, role: 'admin' });
  const offer = await sendInvite(server, admin, { destination: next.email, role: 'admin' });
  for (const role of ['admin', 'member']) await admin.ok.patch(`C/members/${deputy.id}`, { role });
  assertRefused(await accept(deputy, spare), 404, 'invite_unknown');
  await admin.ok.patch(`C/members/${next.id}`, { displayName: '次期 会長' });
  assert.equal((await accept(next, offer)).body.role, 'admin');
});

test('a member invite never demotes an administrator or renames them', async () => {
  const { admin } = await server.addCommunity();
  const { body } = await accept(
    admin,
    await sendInvite(server, admin, { destination: admin.email, displayName: '別名' }),
  );
  assert.deepEqual([body.role, body.displayName], ['admin', '山田 会長']);
});

test('inviting again as a member corrects an administrator invite, on the old link too', async () => {
  const { admin, person, invite } = await invited({ role: 'admin' });
  assert.equal((await sendInvite(server, admin, { destination: person.email })).id, invite.id);
  assert.equal((await accept(person, invite)).body.role, 'member');
});

test('a group archived since the invite is left out', async () => {
  const { admin, groups } = await server.addCommunity({ groups: ['1年1組', '役員'] });
  const person = await server.addUser();
  const invite = await sendInvite(server, admin, {
    destination: person.email,
    groupIds: Object.values(groups),
  });
  await admin.ok.patch(`C/groups/${groups['1年1組']}`, { archived: true });
  assert.deepEqual((await accept(person, invite)).body.groupIds, [groups.役員]);
});

test('a declined invite is gone', async () => {
  const { person, invite } = await invited();
  await person.ok.delete(`/api/invites/${invite.id}`);
  assertRefused(await accept(person, invite), 404, 'invite_unknown');
});

test("a deleted community's invites admit nobody", async () => {
  const { community, person, invite } = await invited();
  await server.db.run('UPDATE communities SET deleted_at = now() WHERE id = $1', [community.id]);
  assert.deepEqual((await person.ok.get('/api/invites')).items, []);
  assertRefused(await accept(person, invite), 404, 'invite_unknown');
});
