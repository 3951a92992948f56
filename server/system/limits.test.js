import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MB } from '../../domain/limits.js';
import { workbookOf } from '../roster/testing.js';
import { choice, dateIn, inHours, labelled, postOf } from '../features/posts/testing.js';
import { assertRefused } from '../testing/client.js';
import { spawnServer } from '../testing/process.js';
import { createSeededSite } from '../testing/seededSite.js';
import { formWith } from '../testing/uploads.js';
import { eventually } from '../testing/wait.js';

const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const letters = (count) => '𠮷'.repeat(count);
const rosterOf = (rows) =>
  formWith(`メールアドレス\n${numbered(rows, (row) => `p${row}@example.jp`).join('\n')}`);

const { admin, crowdIds, newcomer, ...site } = await createSeededSite(
  async ({ addCommunity, addUser }, db) => {
    const { id, admin } = await addCommunity({ groups: numbered(200, String) });
    await db.run(
      `WITH people AS (INSERT INTO users (email) SELECT n || '@example.jp' FROM generate_series(2, 10000) n RETURNING id)
     INSERT INTO memberships (community_id, user_id) SELECT $1, id FROM people`,
      [id],
    );
    await db.run(
      `INSERT INTO children (community_id, household_id, name, name_key)
     SELECT community_id, household_id, '太郎', '太郎' FROM memberships WHERE community_id = $1`,
      [id],
    );
    const crowdIds = await db.column('SELECT id FROM memberships WHERE community_id = $1 LIMIT 501', [id]);
    return { admin, crowdIds, newcomer: await addUser(), small: (await addCommunity()).admin };
  },
);
const { small } = site;
const server = await spawnServer({
  ...site.env,
  NODE_OPTIONS: '--max-old-space-size=128',
  TRUST_PROXY: '1',
  SMS_CODES_PER_DAY: '1',
});
after(async () => {
  await server.stop('SIGKILL');
  await site.remove();
});

const survey = await small.ok.post('C/posts', postOf({ type: 'survey' }));
const publish = (fields) => small.post('C/posts', postOf({ type: 'survey', ...fields }));
const form = await small.ok.post(
  'C/posts',
  postOf({
    type: 'survey',
    questions: ['text', 'number'].map((kind) => ({ label: kind, kind, required: false })),
  }),
);
const answerForm = (kind, value) =>
  small.put(`C/posts/${form.id}/response`, {
    answers: [{ questionId: form.questions.find(({ label }) => label === kind).id, [kind]: value }],
  });
const column = await small.ok.post('C/extra-columns', { name: '住所' });

const LENGTHS = {
  'community name': [60, (n) => small.post('/api/communities', { name: letters(n), type: 'pta' })],
  'display name': [30, (n) => small.put('C/profile', { displayName: letters(n) })],
  'group name': [30, (n) => small.post('C/groups', { name: letters(n) })],
  title: [100, (n) => publish({ title: letters(n) })],
  body: [10_000, (n) => publish({ body: letters(n) })],
  'option label': [100, (n) => publish({ options: labelled('A', letters(n)) })],
  options: [20, (n) => publish({ options: labelled(...numbered(n, String)) })],
  questions: [20, (n) => publish({ questions: numbered(n, (place) => choice(`${place}`, 'A', 'B')) })],
  'question label': [200, (n) => publish({ questions: [choice(letters(n), 'A', 'B')] })],
  slots: [
    50,
    (n) =>
      publish({
        type: 'recruitment',
        questions: [{ kind: 'multiple', options: labelled(...numbered(n, String)) }],
      }),
  ],
  'text answer': [500, (n) => answerForm('text', letters(n))],
  'number answer': [999_999, (n) => answerForm('number', n)],
  'chosen people': [
    500,
    (n) =>
      admin.post(
        'C/posts',
        postOf({ audienceAll: false, audienceMemberIds: crowdIds.slice(0, n), scheduledFor: inHours(1) }),
      ),
  ],
  reading: [60, (n) => small.put('C/profile', { displayName: '山田', reading: letters(n) })],
  'extra value': [
    200,
    (n) => small.patch(`C/members/${small.id}`, { extraValues: { [column.id]: letters(n) } }),
  ],
  comment: [
    500,
    (n) =>
      small.put(`C/posts/${survey.id}/response`, { optionIds: [survey.options[0].id], comment: letters(n) }),
  ],
  note: [500, (n) => small.post('C/notices', { reason: 'other', date: dateIn(0), note: letters(n) })],
  'folder password': [
    32,
    (n) => small.post('C/folders', { name: `${n}`, access: 'password', password: letters(n) }),
  ],
  attachments: [
    10,
    async (n) => {
      const files = await Promise.all(
        numbered(n, () => small.ok.post('C/attachments', formWith('%PDF-1.4'))),
      );
      return publish({ attachmentIds: files.map(({ id }) => id) });
    },
  ],
  'folder depth': [
    10,
    async (n) => {
      let reply;
      for (let depth = 0; depth < n; depth++)
        reply = await small.post('C/folders', { name: `${n}`, parentId: reply?.body.id });
      return reply;
    },
  ],
};

const assertNames = (limit, { error }) =>
  assert.match(error.message.replaceAll(',', ''), new RegExp(`\\b${limit}\\b`));

for (const [name, [limit, send]] of Object.entries(LENGTHS)) {
  test(`${name}: ${limit} is taken, and one more is refused by name`, async () => {
    assert.ok((await send(limit)).status < 300);
    const { status, body } = await send(limit + 1);
    assert.equal(status, 400);
    assertNames(limit, body);
  });
}

// The code, the limit, how many there are already, and how to add one.
const COUNTS = [
  [
    'too_many_adults_in_household',
    10,
    1,
    'C/members',
    (name) => ({ displayName: name, householdId: small.householdId }),
  ],
  ['too_many_children_in_household', 10, 0, 'C/children', (name) => ({ name })],
  ['too_many_extra_columns', 20, 1, 'C/extra-columns', (name) => ({ name })],
];

for (const [code, limit, held, path, bodyOf] of COUNTS) {
  test(`${code}: ${limit} are taken, and one more is refused by name and not saved`, async () => {
    for (const name of numbered(limit - held, String)) await small.ok.post(path, bodyOf(name));
    const reply = await small.post(path, bodyOf('もう一つ'));
    assertRefused(reply, 409, code);
    assertNames(limit, reply.body);
    assert.equal((await small.ok.get(`${path}?limit=200`)).items.length, limit);
  });
}

const askForCode = (destination, network = 1) =>
  newcomer.post('/api/auth/code', { destination }, { 'X-Forwarded-For': `192.0.2.${network}` });

const SIZES = [
  ['body_too_large', 413, 1, () => publish({ body: 'a'.repeat(MB) })],
  ['file_too_large', 413, 25, () => small.post('C/attachments', formWith(Buffer.alloc(25 * MB + 1)))],
  ['file_too_large', 413, 5, () => small.post('C/roster/preview', formWith(Buffer.alloc(5 * MB + 1)))],
  [
    'roster_unpacked_too_large',
    413,
    50,
    () => small.post('C/roster/preview', formWith(workbookOf([{ xml: ' '.repeat(200 * MB) }]))),
  ],
  ['roster_too_many_rows', 413, 5000, () => small.post('C/roster/import', rosterOf(5001))],
  ['roster_too_many_rows', 413, 5000, () => small.post('C/roster/preview', formWith('a\n'.repeat(2 * MB)))],
  ['too_many_children', 409, 10_000, () => admin.post('C/children', { name: '次郎' })],
  ['too_many_members', 409, 10_000, () => admin.post('C/members', { displayName: '小林' })],
  ['too_many_groups', 409, 200, () => admin.post('C/groups', { name: 'もう一つ' })],
  [
    'too_many_members',
    409,
    10_000,
    async () => {
      const invited = await admin.post('C/invites', { destination: newcomer.email });
      return invited.body.error
        ? invited
        : newcomer.post('/api/invites/accept', { inviteId: invited.body.id });
    },
  ],
  [
    'too_many_invites',
    429,
    5000,
    async () => {
      await small.ok.post('C/invites', { destination: 'first@example.jp' });
      return small.post('C/roster/import', rosterOf(5000));
    },
  ],
  [
    'too_many_codes',
    429,
    5,
    async () => {
      await Promise.all(numbered(5, () => askForCode('often@example.jp')));
      return askForCode('often@example.jp');
    },
  ],
  [
    'too_many_codes_in_all',
    429,
    30,
    async () => {
      await Promise.all(numbered(30, (network) => askForCode('everywhere@example.jp', network)));
      return askForCode('everywhere@example.jp');
    },
  ],
  [
    'sms_codes',
    429,
    1,
    async () => {
      await askForCode('090-1234-5678');
      await eventually(() => server.output.includes('To +819012345678'));
      return askForCode('080-1234-5678');
    },
  ],
];

for (const [code, status, limit, send] of SIZES) {
  test(`${code} names its limit of ${limit}`, async () => {
    const reply = await send();
    assertRefused(reply, status, code);
    assertNames(limit, reply.body);
  });
}

test('a refused import saves nobody', async () => {
  assert.deepEqual(
    (await small.ok.get('C/invites')).items.map(({ destination }) => destination),
    ['first@example.jp'],
  );
});

test('a small body that unpacks into a huge one is refused', async () => {
  const reply = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(Buffer.alloc(300 * MB, ' '), { level: 1 }),
  });
  assert.equal(reply.status, 413);
});

test('a long chat message is refused by name, and a huge one ends only its own connection', async () => {
  const socket = await small.connect();
  const message = (text) => ['message:send', { roomId: small.communityId, clientId: randomUUID(), text }];
  assert.equal((await socket.emitWithAck(...message(letters(2000)))).text, letters(2000));
  assertNames(2000, await socket.emitWithAck(...message(letters(2001))));
  socket.emit(...message(letters(MB)));
  await eventually(() => socket.disconnected);
  await small.ok.get('C/posts');
});
