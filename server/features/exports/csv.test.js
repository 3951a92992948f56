import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { labelled } from '../posts/testing.js';
import { addSchool, choose, recordsOf } from '../results/testing.js';

process.env.TZ = 'America/Los_Angeles';
const server = await startTestServer();
after(server.close);

const HEADER = ['Name', 'Groups', 'Answer', 'Comment', 'Timestamp'];
const nameOf = ({ headers }) => decodeURIComponent(headers.get('Content-Disposition').split("UTF-8''")[1]);

test('the file is UTF-8 with one byte-order mark, CRLF, and the time of the last edit in the community’s zone', async () => {
  const { admin, addMember, publish } = await addSchool(server);
  const hanako = await addMember({ name: '髙橋 花子', groups: ['B', 'A'] });
  const post = await publish({ type: 'safety', options: labelled('無事', 'けが') });
  await choose(hanako, post, '無事', '遅れます\n"10時",頃');
  await server.db.run(`UPDATE responses SET updated_at = '2027-03-31T15:30:00Z' WHERE post_id = $1`, [
    post.id,
  ]);
  const { bytes, headers } = await admin.get(`C/posts/${post.id}/results.csv`, undefined, {
    'Accept-Language': 'ja',
  });
  assert.equal(bytes.subarray(0, 4).toString('hex'), 'efbbbf22');
  assert.equal(
    String(bytes.subarray(3)),
    '"名前","グループ","回答","コメント","回答日時"\r\n' +
      '"髙橋 花子","A; B","無事","遅れます\n""10時"",頃","2027-04-01 00:30:00"\r\n',
  );
  assert.equal(headers.get('Content-Type'), 'text/csv; charset=utf-8');
  assert.equal(headers.get('Content-Length'), String(bytes.length));
});

test('with no answers it is the header alone, and labels follow the options’ order', async () => {
  const { inA, publish, csv } = await addSchool(server);
  const post = await publish({ type: 'survey', multiSelect: true, options: labelled('月', '火', '水') });
  assert.deepEqual(await csv(post), [HEADER]);
  await choose(inA, post, ['水', '月']);
  assert.equal((await csv(post))[1][2], '月; 水');
});

test('text that a spreadsheet would run is defused in the file, and unchanged on screen', async () => {
  const { A, addMember, publish, csv, read } = await addSchool(server);
  for (const sign of '=+-@＝＋－＠\t\r') {
    const risky = `${sign}1+1`;
    await server.db.run('UPDATE groups SET name = $2 WHERE id = $1', [A, risky]);
    const post = await publish({ type: 'survey', options: labelled(risky, '他') });
    await choose(await addMember({ name: risky, groups: ['A'] }), post, risky, risky);
    const [header, row] = await csv(post, 'optionColumns=true');
    const [summaryHeader, , group] = await csv(post, 'table=summary');
    assert.deepEqual([...row.slice(0, 4), header[5], summaryHeader[5], group[0]], Array(7).fill(`'${risky}`));
    assert.deepEqual((await read(post, 'results/preview')).rows[0].slice(0, 4), Array(4).fill(risky));
    const [shown] = (await read(post, 'responses')).items;
    assert.deepEqual([shown.displayName, ...shown.groupNames, shown.comment], Array(3).fill(risky));
  }
});

test('the file is named after the post and the date, in a way that any system can save', async () => {
  const { admin, A, B, publish } = await addSchool(server);
  async function nameFor(title, ending = 'csv') {
    const post = await publish({ type: 'vote', title });
    return nameOf(await admin.get(`C/posts/${post.id}/results.${ending}`));
  }
  assert.match(await nameFor('4/10 総会の出欠'), /^4_10 総会の出欠_\d{4}-\d\d-\d\d\.csv$/);
  assert.match(await nameFor('../"表"\r\n<a>:\u202e?'), /^_\.__表____a_{5}\d{4}/);
  assert.match(await nameFor('出欠', `csv?groupIds=${B}`), /^出欠_[\d-]+_B\.csv$/);
  await admin.ok.patch(`C/groups/${A}`, { name: '𠮟'.repeat(30) });
  const long = await nameFor('𠮷'.repeat(100), `xlsx?table=unanswered&groupIds=${B},${A}`);
  assert.match(long, /^𠮷+_[\d-]+_Not answered_𠮟{30} and 1 more\.xlsx$/u);
  assert.ok(Buffer.byteLength(long) <= 255);
});

async function answeredSurvey() {
  const school = await addSchool(server);
  const inBoth = await school.addMember({ name: '千葉', groups: ['A', 'B'] });
  const post = await school.publish({ type: 'survey', multiSelect: true });
  await choose(school.inA, post, '賛成');
  await choose(inBoth, post, ['反対', '賛成']);
  const lines = async (query) =>
    (await school.csv(post, query)).map((row) => row.join('|').replace(/\d{4}-[-\d: ]+/, 'TIME'));
  return { ...school, post, lines };
}

test('non-responders can be included or listed alone, with a 1/0 column for each option', async () => {
  const { lines } = await answeredSurvey();
  assert.deepEqual(await lines('table=everyone&optionColumns=true'), [
    `${HEADER.join('|')}|賛成|反対`,
    '青木|A|賛成||TIME|1|0',
    '千葉|A; B|賛成; 反対||TIME|1|1',
    '馬場|B|Not answered||||',
    '山田 会長||Not answered||||',
  ]);
  assert.deepEqual((await lines('table=unanswered')).slice(1), [
    '馬場|B|Not answered||',
    '山田 会長||Not answered||',
  ]);
});

test('non-responders and readers are listed group by group, then by name', async () => {
  const { admin, inB, addMember, publish, csv } = await addSchool(server);
  await addMember({ name: 'あべ', groups: ['B'] });
  await addMember({ name: 'わだ', groups: ['B', 'A'] });
  const post = await publish({ type: 'survey' });
  for (const reader of [admin, inB]) await reader.ok.post(`C/posts/${post.id}/read`);
  const namesIn = async (table) => (await csv(post, `table=${table}`)).slice(1).map(([name]) => name);
  assert.deepEqual(await namesIn('unanswered'), ['わだ', '青木', 'あべ', '馬場', '山田 会長']);
  assert.deepEqual(await namesIn('reads'), ['馬場', '山田 会長', 'わだ', '青木', 'あべ']);
});

test('the summary counts by option and group', async () => {
  const { lines } = await answeredSurvey();
  assert.deepEqual(await lines('table=summary'), [
    'Group|Audience|Answered|Not answered|Response rate (%)|賛成|反対|Also in another group',
    'Total|4|2|2|50|2|1|1',
    'A|2|2|0|100|2|1|1',
    'B|2|1|1|50|1|1|1',
    'No group|1|0|1|0|0|0|0',
  ]);
});

test('chosen groups narrow every table, and list each person once', async () => {
  const { admin, post, A, B, lines } = await answeredSurvey();
  const firstCells = async (query) => (await lines(query)).slice(1).map((line) => line.split('|')[0]);
  assert.deepEqual(await firstCells(`groupIds=${A},${B}`), ['青木', '千葉']);
  assert.deepEqual(await firstCells(`groupIds=${B}&table=everyone`), ['千葉', '馬場']);
  assert.deepEqual(await firstCells(`groupIds=${B}&table=reads`), ['千葉', '馬場']);
  assert.deepEqual((await lines(`groupIds=${B}&table=summary`)).slice(1), [
    'Total of these groups|2|1|1|50|1|1|0',
    'B|2|1|1|50|1|1|0',
  ]);

  const ask = (query) => admin.get(`C/posts/${post.id}/results.csv?${query}`);
  assertRefused(await ask(`groupIds=${(await addSchool(server)).A}`), 400, 'group_not_in_results');
  for (const query of ['groupIds=A', 'table=all', 'optionColumns=maybe'])
    assertRefused(await ask(query), 400, 'bad_input');
});

test('an announcement exports its read list, and a recruitment its applicants in order', async () => {
  const { admin, inA, inB, A, B, publish, csv } = await addSchool(server);
  const post = await publish({ audienceGroupIds: [A, B] });
  await inB.ok.post(`C/posts/${post.id}/read`);
  await server.db.run(`UPDATE post_reads SET read_at = '2027-04-01T00:00:05Z' WHERE post_id = $1`, [post.id]);
  assert.deepEqual(await csv(post), [
    ['Name', 'Groups', 'Status', 'Read at'],
    ['馬場', 'B', 'Read', '2027-04-01 09:00:05'],
    ['青木', 'A', 'Unread', ''],
  ]);
  assertRefused(await admin.get(`C/posts/${post.id}/results.csv?table=summary`), 400, 'takes_no_answers');

  const recruitment = await publish({ type: 'recruitment' });
  for (const person of [inB, inA, inB]) await choose(person, recruitment);
  assert.deepEqual(
    (await csv(recruitment)).slice(1).map((row) => row.slice(0, 3)),
    [
      ['馬場', 'B', 'Applied'],
      ['青木', 'A', 'Applied'],
    ],
  );
});

test('the preview is the start of the file, and only real exports are logged', async () => {
  const { admin, post, addMembers, read, csv } = await answeredSurvey();
  await addMembers(4);
  const { header, rows, rowCount } = await read(post, 'results/preview?table=everyone');
  const file = await csv(post, 'table=everyone');
  assert.deepEqual(
    [header, ...rows].map((row) => row.map((cell) => cell ?? '')),
    file.slice(0, 6),
  );
  assert.deepEqual([rowCount, file.length], [8, 9]);

  await admin.get(`C/posts/${post.id}/results.xlsx`);
  const entries = (await admin.ok.get('C/log')).items.filter(({ action }) => action.endsWith('_exported'));
  assert.deepEqual(
    entries.map(({ action, details }) => [action, details]),
    [
      ['answers_exported', { title: post.title, format: 'XLSX' }],
      ['everyone_exported', { title: post.title, format: 'CSV' }],
    ],
  );
});

test('a recruitment’s tables speak of applying', async () => {
  const { inA, A, B, publish, csv } = await addSchool(server);
  const post = await publish({ type: 'recruitment', audienceGroupIds: [A, B] });
  await choose(inA, post);
  assert.deepEqual(await csv(post, 'table=unanswered'), [HEADER, ['馬場', 'B', 'Not applied', '', '']]);
  assert.deepEqual((await csv(post, 'table=summary'))[0].slice(2, 5), [
    'Applied',
    'Not applied',
    'Application rate (%)',
  ]);
});

async function longRoll() {
  const { id, admin, publish } = await addSchool(server);
  const post = await publish({ type: 'recruitment' });
  await server.db.run(
    `WITH added AS (
       INSERT INTO memberships (community_id, status, display_name)
       SELECT $1, 'removed', generate_series(1, 2500) RETURNING *)
     INSERT INTO responses (community_id, post_id, membership_id, comment)
     SELECT $1, $2, id, repeat('あ', 200) FROM added ORDER BY display_name::int`,
    [id, post.id],
  );
  return { admin, path: `C/posts/${post.id}/results.csv` };
}

test('an export that fails half-way sends no part of the file, and is not logged', async (t) => {
  const { admin, path } = await longRoll();
  const usual = tmpdir();
  process.env.TMPDIR = `${server.services.config.DATA_DIR}/missing`;
  t.after(() => (process.env.TMPDIR = usual));
  const reply = await admin.get(path);
  assertRefused(reply, 500, 'server_error');
  assert.equal(reply.headers.get('Content-Disposition'), null);
  assert.doesNotMatch(JSON.stringify(await admin.ok.get('C/log')), /_exported/);
});

test('a list of several fetches and batches comes out whole, in order, under one byte-order mark', async () => {
  const { admin, path } = await longRoll();
  const { bytes } = await admin.get(path);
  assert.equal(bytes.lastIndexOf('\ufeff'), 0);
  assert.deepEqual(
    recordsOf(bytes)
      .slice(1)
      .map(([name]) => Number(name)),
    Array.from({ length: 2500 }, (_, index) => index + 1),
  );
});
