import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../../testing/client.js';
import { startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';

const server = await startTestServer();
after(() => server.close());
const { stranger } = server;
const school = await server.addCommunity();

const cookiesSetBy = ({ headers }) => headers.getSetCookie();
const pairsFor = async (person) =>
  cookiesSetBy(await person.put('/api/auth/cookies')).map((line) => line.split(';')[0]);
const sending = (...pairs) => ({ Cookie: pairs.join('; ') });
const resumed = async (headers) => (await stranger.get('/api/auth/cookies', undefined, headers)).body?.token;

test('the two cookies give the session back, to this site alone, and authorise nothing', async () => {
  const member = await school.addMember();
  const [hidden, readable] = cookiesSetBy(await member.put('/api/auth/cookies'));
  assert.match(hidden, /Max-Age=7776000; Path=\/api\/auth;.*HttpOnly; SameSite=Strict/);
  assert.doesNotMatch(readable, /HttpOnly/);
  const pairs = await pairsFor(member);
  const both = sending(...pairs);
  assert.equal(await resumed(both), member.token);
  for (const pair of pairs) assert.equal(await resumed(sending(pair)), undefined);
  for (const site of ['cross-site', 'same-site'])
    assert.equal(await resumed({ ...both, 'Sec-Fetch-Site': site }), undefined);
  assertRefused(await stranger.get('/api/me', undefined, both), 401, 'not_signed_in');
  assertRefused(await stranger.patch('/api/me', { language: 'en' }, both), 401, 'not_signed_in');
  assertRefused(await stranger.post('/api/auth/sign-out', undefined, both), 401, 'not_signed_in');
});

for (const way of ['sign-out', 'sign-out-everywhere']) {
  test(`${way} clears its own cookies, and leaves another person's`, async () => {
    const [owner, guest] = [await school.addMember(), await school.addMember()];
    const cookies = sending(...(await pairsFor(owner)));
    assert.deepEqual(cookiesSetBy(await guest.post(`/api/auth/${way}`, undefined, cookies)), []);
    const cleared = cookiesSetBy(await owner.post(`/api/auth/${way}`, undefined, cookies));
    assert.deepEqual(
      cleared.map((line) => line.split(';')[0]),
      ['ccn_session=', 'ccn_resume='],
    );
    assert.equal(await resumed(cookies), undefined);
  });
}

async function linkFor(person, path, headers) {
  const asked = { path: `/api/communities/${school.id}${path}` };
  const { url } = await person.ok.post('/api/download-links', asked, headers);
  assert.ok(!url.includes(person.token));
  return url.slice(server.url.length);
}

test('a download link fetches its one file, with the folder grant, until sign-out', async () => {
  const member = await school.addMember();
  const folder = await school.admin.ok.post('C/folders', {
    name: '役員',
    access: 'password',
    password: 'sakura-2027',
  });
  const file = await school.admin.ok.post(
    `C/folders/${folder.id}/files`,
    formWith('議事録', { name: '議事録.txt' }),
  );
  const { grant } = await member.ok.post(`C/folders/${folder.id}/unlock`, { password: 'sakura-2027' });
  const granted = { 'X-Folder-Grant': grant };
  assert.equal((await stranger.get(await linkFor(member, `/files/${file.id}`))).status, 403);

  const link = await linkFor(member, `/files/${file.id}`, granted);
  for (const reply of [await stranger.get(link), await stranger.get(link)]) {
    assert.equal(String(reply.bytes), '議事録');
    assert.match(reply.headers.get('Content-Disposition'), /^attachment/);
  }
  const token = link.match(/([\w-]+)\?/)[1];
  assertRefused(
    await stranger.get('/api/me', undefined, { Authorization: `Bearer ${token}` }),
    401,
    'not_signed_in',
  );
  await member.ok.post('/api/auth/sign-out');
  assertRefused(await stranger.get(link), 404, 'download_expired');
});

test('a download link gives no more than its maker may read, and says why in words', async () => {
  const member = await school.addMember();
  const link = await linkFor(member, '/members.csv');
  assertRefused(await stranger.get(link), 403, 'admin_only');
  assert.equal((await member.post('/api/download-links', { path: '/api/me' })).status, 400);

  await server.services.db.run("UPDATE download_links SET expires_at = now() - interval '1 second'");
  const page = await stranger.get(link, undefined, { Accept: 'text/html,*/*;q=0.8' });
  assert.deepEqual([page.status, page.headers.get('Content-Type')], [404, 'text/plain; charset=utf-8']);
  assert.match(String(page.bytes), /^This download link has expired/);
});
