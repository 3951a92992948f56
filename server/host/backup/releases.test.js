import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { portraitOf, serveRestored, signInFromTerminal } from '../../testing/host.js';

test('the backup written by release 0.1.0 opens whole', async (t) => {
  const server = await serveRestored(t, fileURLToPath(new URL('fixtures/0.1.0.tar.gz', import.meta.url)));
  const chair = await signInFromTerminal(server, 'kaicho@example.jp');
  const { members, groups, posts, results, messages, notices, expenses, files } = await portraitOf(chair);

  assert.deepEqual(
    [members, groups, posts, messages, notices].map(({ length }) => length),
    [72, 13, 7, 3, 3],
  );
  assert.deepEqual(
    expenses.map(({ amount }) => amount),
    [1260, 18_500, 3280],
  );
  assert.equal(files['引き継ぎメモ.txt'], '総会の資料は2週間前までに配る。\n');
  assert.match(results[0], /"佐藤 陽子",".+","出席","下の子を連れて行きます。"/);
  const { options, audienceSize } = await chair.ok.get(
    `C/posts/${posts.find((post) => post.anonymous).id}/tally`,
  );
  assert.deepEqual([audienceSize, ...options.map(({ count }) => count)], [72, 43, 5, 11]);
});
