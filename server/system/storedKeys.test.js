import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { addSchool, dateIn } from '../features/posts/testing.js';
import { startTestServer } from '../testing/index.js';

const server = await startTestServer();
after(server.close);

const MIGRATION = await readFile(new URL('../migrations/018_unseen_characters.sql', import.meta.url), 'utf8');
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;

test('a stored key loses every unseen character, and none of their neighbours', async () => {
  const post = await (await addSchool(server)).publish();
  let key = '辻\\302\\255';
  for (let code = 0x80; code <= 0xe1000; code++) {
    if (String.fromCodePoint(code - 1, code, code + 1).match(IGNORABLE) && code !== 0xfeff)
      key += String.fromCodePoint(code).normalize('NFKC');
  }
  await server.db.run('UPDATE posts SET search_key = $2 WHERE id = $1', [post.id, key]);
  await server.db.run(MIGRATION);
  assert.equal(
    await server.db.value('SELECT search_key FROM posts WHERE id = $1', [post.id]),
    key.replace(IGNORABLE, ''),
  );
});

test("a child's earlier and later notices count together, and groups that now look alike both stay", async () => {
  const { admin, groups } = await server.addCommunity({ groups: ['A', 'B'] });
  const notice = { reason: 'absent', targetName: '辻\u{E0100}恵', date: dateIn(0) };
  const { id } = await admin.ok.post('C/notices', notice);
  await server.db.run('UPDATE notices SET target_key = target_name WHERE id = $1', [id]);
  await server.db.run('UPDATE groups SET name = $2, name_key = $2 WHERE id = $1', [groups.B, 'a\u200B']);
  await server.db.run(MIGRATION);
  await admin.ok.post('C/notices', { ...notice, date: dateIn(1) });
  const { byPerson } = await admin.ok.get(`C/notices/totals?from=${dateIn(-1)}&to=${dateIn(1)}`);
  assert.deepEqual(
    byPerson.map(({ absent }) => absent),
    [2],
  );
  assert.equal((await admin.ok.get('C/groups')).items.length, 2);
});
