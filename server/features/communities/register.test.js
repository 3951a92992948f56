import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { COMMUNITY_TYPES } from '../../../domain/communities.js';
import { LARGEST_COUNTS, STARTER_COUNTS, starterGroups } from '../../../domain/starterGroups.js';
import { LANGUAGES } from '../../../locales/options.js';
import { translator } from '../../platform/translate.js';
import { assertRefused, startTestServer } from '../../testing/index.js';

const server = await startTestServer({
  REGISTRATION_ALLOWLIST: '@Example.jp, Chair@example.com, 090-1234-5678',
});
after(server.close);

const CLUB = { name: 'Test Club', type: 'sports_club' };
const register = (person, changes) => person.post('/api/communities', { ...CLUB, ...changes });
const communitiesOf = async (person) => (await person.ok.get('/api/communities')).items;
const groupsOf = async (person, { id }) =>
  (await person.ok.get(`/api/communities/${id}/groups?limit=200`)).items;

test('the registrant is the first administrator, and nobody else gets in', async () => {
  const [founder, outsider] = [await server.addUser(), await server.addUser()];
  const { status, body } = await register(founder, { name: '﨑山小学校ＰＴＡ', type: 'pta' });
  assert.deepEqual(
    [status, body.name, body.type, body.role, body.timeZone, body.fiscalStartMonth, body.storageLimitBytes],
    [201, '﨑山小学校ＰＴＡ', 'pta', 'admin', 'Asia/Tokyo', 4, 104_857_600],
  );
  assert.equal((await founder.ok.get(`/api/communities/${body.id}/profile`)).profileComplete, false);
  assert.deepEqual(await groupsOf(founder, body), []);
  assert.deepEqual(await communitiesOf(outsider), []);
  assertRefused(await outsider.get(`/api/communities/${body.id}`), 403, 'not_member');
});

test("every type's starter groups can be registered, at their largest and in both languages", async () => {
  const founder = await server.addUser();
  for (const language of LANGUAGES) {
    for (const type of COMMUNITY_TYPES) {
      const counts = Object.fromEntries(
        Object.keys(STARTER_COUNTS[type]).map((unit) => [unit, LARGEST_COUNTS[unit]]),
      );
      const groups = starterGroups({ counts, edits: {} }, translator(language));
      const saved = await groupsOf(founder, (await register(founder, { type, groups })).body);
      const outline = (list) => list.map(({ name, selfJoin }) => [name, selfJoin]);
      assert.deepEqual(outline(saved), outline(groups));
      assert.deepEqual(
        saved.filter(({ selfJoin }) => !selfJoin),
        [saved.at(-1)],
      );
    }
  }
});

test("a double tap or a retry makes one community, and another person's id makes their own", async () => {
  const [founder, other] = [await server.addUser(), await server.addUser()];
  const request = { clientId: 'one-tap', groups: [{ name: 'Aチーム' }] };
  const replies = await Promise.all([1, 2, 3, 4].map(() => register(founder, request)));
  replies.push(await register(founder, request));
  const [community, ...more] = await communitiesOf(founder);
  assert.deepEqual(more, []);
  assert.deepEqual(
    replies.map(({ body }) => body.id),
    Array(5).fill(community.id),
  );
  assert.equal((await groupsOf(founder, community)).length, 1);
  const theirs = await register(other, request);
  assert.equal(theirs.status, 201);
  assert.notEqual(theirs.body.id, community.id);
});

test('a retry with a changed form is refused by the name that was registered', async () => {
  const founder = await server.addUser();
  await register(founder, { clientId: 'lost-reply' });
  for (const changes of [{ name: 'Best Club' }, { type: 'pta' }, { groups: [{ name: 'Aチーム' }] }]) {
    const reply = await register(founder, { clientId: 'lost-reply', ...changes });
    assertRefused(reply, 409, 'already_registered');
    assert.match(reply.body.error.message, /Test Club/);
  }
  assert.equal((await communitiesOf(founder)).length, 1);
});

test('a refused registration saves nothing, and can be corrected under the same id', async () => {
  const founder = await server.addUser();
  const tooManyGroups = Array.from({ length: 201 }, (_, index) => ({ name: `${index}班` }));
  for (const changes of [
    { name: '　' },
    { name: '𠮷'.repeat(61) },
    { type: 'firm' },
    { groups: tooManyGroups },
  ]) {
    assertRefused(await register(founder, changes), 400, 'bad_input');
  }
  const twins = [{ name: '1年1組' }, { name: '１年１組' }];
  assertRefused(await register(founder, { clientId: 'again', groups: twins }), 409, 'group_name_taken');
  assert.deepEqual(await communitiesOf(founder), []);
  assert.equal((await register(founder, { clientId: 'again', name: '𠮷'.repeat(60) })).status, 201);
});

test("the host's allowlist admits a domain, an address and a number, and nothing that only resembles them", async () => {
  for (const [account, allowed] of [
    [{ email: 'anyone@example.jp' }, true],
    [{ email: 'chair@example.com' }, true],
    [{ phone: '+819012345678' }, true],
    [{ email: 'vice-chair@example.com' }, false],
    [{ email: 'anyone@not-example.jp' }, false],
    [{ email: 'anyone@example.jp.example.com' }, false],
    [{ phone: '+819012345679' }, false],
  ]) {
    const person = await server.addUser(account);
    assert.deepEqual(await person.ok.get('/api/registration'), { allowed });
    const reply = await register(person);
    if (allowed) assert.equal(reply.status, 201);
    else assertRefused(reply, 403, 'registration_limited');
  }
});

test('one account registers 50 communities a day, which its list pages through', async () => {
  const founder = await server.addUser();
  const ids = [];
  while (ids.length < 50) ids.push((await register(founder)).body.id);
  assertRefused(await register(founder), 429, 'too_many_registrations');
  const first = await founder.ok.get('/api/communities?limit=30');
  const rest = await founder.ok.get(`/api/communities?limit=30&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...rest.items].map(({ id }) => id).sort(), ids.sort());
  assert.equal(rest.nextCursor, null);
  assertRefused(await founder.get('/api/communities?cursor=x'), 400, 'bad_cursor');
});

test('each community counts the unread posts addressed to the caller, and no others', async () => {
  const school = await server.addCommunity({ name: '学校', groups: ['A', 'B'] });
  const member = await school.addMember({ groups: ['A'] });
  await (await server.addCommunity({ name: '町内会' })).addMember({ user: member });
  const announce = (audienceGroupIds) =>
    school.admin.ok.post('C/posts', {
      type: 'announcement',
      title: 'お知らせ',
      audienceAll: !audienceGroupIds,
      audienceGroupIds,
    });
  const unread = async () =>
    Object.fromEntries((await communitiesOf(member)).map(({ name, unreadCount }) => [name, unreadCount]));
  const forAll = await announce();
  await announce([school.groups.A]);
  await announce([school.groups.B]);
  assert.deepEqual(await unread(), { 学校: 2, 町内会: 0 });
  await member.ok.post(`C/posts/${forAll.id}/read`);
  assert.deepEqual(await unread(), { 学校: 1, 町内会: 0 });
});

test('the set-up steps follow the community', async () => {
  const { admin, addMember } = await server.addCommunity();
  assert.deepEqual(await admin.ok.get('C/setup'), { hasGroups: false, hasInvited: false });
  await admin.ok.post('C/groups', { name: '役員' });
  assert.deepEqual(await admin.ok.get('C/setup'), { hasGroups: true, hasInvited: false });
  await addMember();
  assert.deepEqual(await admin.ok.get('C/setup'), { hasGroups: true, hasInvited: true });
});
