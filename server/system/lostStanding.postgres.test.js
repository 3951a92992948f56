import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '../features/index.js';
import { lockCommunity } from '../platform/communityLock.js';
import { assertRefused, eventually, startTestServer } from '../testing/index.js';
import { allowedRole, freshScene, keyOf, requestFor, send } from '../testing/routeTable/index.js';

/** These save nothing, or only the caller's own marks and settings, and so wait for nobody. */
const WITHOUT_LOCK = [
  'POST C/audience/preview',
  'POST C/new-year/preview',
  'POST C/roster/preview',
  'POST C/folders/:folderId/unlock',
  'POST C/posts/:postId/read',
  'POST C/rooms/:roomId/read',
  'PATCH C/notification-settings',
];

const IS_AWAITED = `SELECT EXISTS (
  SELECT FROM pg_locks WHERE locktype = 'advisory' AND NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))`;

const server = await startTestServer();
after(server.close);

// Every write is refused, so one scene serves them all.
const scene = await freshScene(server);

const writes = routes.filter(
  (route) => route.method !== 'get' && keyOf(route).includes(' C') && !WITHOUT_LOCK.includes(keyOf(route)),
);

for (const route of writes) {
  const isForMembers = route.access === 'member';
  test(`${keyOf(route)} is refused if its caller is ${isForMembers ? 'removed' : 'demoted'} while it waits`, async (t) => {
    const caller = await scene[allowedRole(route)];
    const request = await requestFor(route, scene, caller);
    const [column, lost] = isForMembers ? ['status', 'removed'] : ['role', 'member'];
    const held = await server.db.value(`SELECT ${column} FROM memberships WHERE id = $1`, [caller.id]);
    const set = (db, value) =>
      db.run(`UPDATE memberships SET ${column} = $2 WHERE id = $1`, [caller.id, value]);
    t.after(() => set(server.db, held));

    let sending, reply;
    await server.db.transaction(async (tx) => {
      await lockCommunity(tx, scene.communityId);
      sending = send(route, caller, request).then((received) => (reply = received));
      await eventually(() => reply ?? tx.value(IS_AWAITED));
      assert.equal(reply?.status, undefined, 'it did not wait for the lock');
      await set(tx, lost);
    });
    assertRefused(await sending, 403, isForMembers ? 'not_member' : 'admin_only');
  });
}
