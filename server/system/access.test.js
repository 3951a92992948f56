import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes, socketEvents } from '../features/index.js';
import { startTestServer } from '../testing/index.js';
import { freshScene, keyOf, requestFor, send } from '../testing/routeTable/index.js';
import { OK } from '../testing/routeTable/rowParts.js';
import { ROWS } from '../testing/routeTable/rows.js';
import { FOR_ADMINS, FOR_FAMILY, FOR_LEADER } from '../testing/routeTable/scene.js';
import { leaksIn, plantSecrets, publishAnswered, textOf } from '../testing/routeTable/secrets.js';

const ID = /[\da-f]{8}-[-\da-f]{27}/;
const SOCKET_STATUSES = { not_signed_in: 401, not_member: 403, not_found: 404 };

const server = await startTestServer();
after(server.close);

// Reading changes nothing, so all of it shares one scene.
const readScene = await freshScene(server);
await plantSecrets(readScene);
await Promise.all([readScene.messageId, readScene.noticeId, readScene.fileId, readScene.expenseId]);

/** Those to be refused go first, while there is still something to take. */
const castFor = async (route, scene) => {
  const expected = Object.entries(ROWS[keyOf(route)][0]).sort(([, a], [, b]) => b - a);
  return Promise.all(expected.map(async ([role, status]) => ({ role, status, caller: await scene[role] })));
};

/** Another community's administrator, calling under their own community with our ids. */
async function assertIdsStayHome(route, scene) {
  const caller = await scene.elsewhere;
  const request = await requestFor(route, scene, caller);
  const { communityId, ...params } = request.params;
  const { clientId, destination, ...body } = request.body ?? {};
  if (!keyOf(route).includes(' C') || !ID.test(JSON.stringify([params, body]))) return;
  const { status } = await send(route, caller, {
    ...request,
    params: { ...params, communityId: caller.communityId },
  });
  assert.ok([400, 404].includes(status), `a foreign id gave ${status}`);
}

test('every route and socket event has a row', (t) => {
  const served = [...routes, ...socketEvents].map(keyOf);
  assert.deepEqual(
    served.filter((key) => !ROWS[key]),
    [],
  );
  assert.deepEqual(
    Object.keys(ROWS).filter((key) => !served.includes(key)),
    [],
  );
  t.diagnostic(`${routes.length} routes and ${socketEvents.length} socket events`);
});

async function sceneFor(route) {
  if (route.method === 'get') return readScene;
  const scene = await freshScene(server);
  if (['member', 'leader'].includes(route.access)) await plantSecrets(scene);
  return scene;
}

for (const route of routes) {
  test(keyOf(route), async () => {
    const scene = await sceneFor(route);
    const cast = await castFor(route, scene);
    await assertIdsStayHome(route, scene);
    for (const part of cast) {
      const request = await requestFor(route, scene, part.caller);
      const reply = await send(route, part.caller, request);
      const story = `${part.role} got ${reply.status} ${textOf(reply)}`;
      assert.equal(reply.status < 300 ? OK : reply.status, part.status, story);
      assert.deepEqual(leaksIn(reply, scene, part, [request.body?.destination]), [], story);
    }
  });
}

const POST_VIEWS = [
  ...routes
    .filter(({ method, path }) => method === 'get' && /^\/posts\/:postId[^:]*$/.test(path))
    .map(({ path }) => path.replace('/posts/:postId', '')),
  '/non-responders?groupId=none',
  '/recipients?show=read',
  '/recipients?show=undelivered',
  ...['csv', 'xlsx'].flatMap((format) => [
    `/results.${format}?table=everyone&columns=reading,classNumber,savedBy&sheetPerGroup=true`,
    `/results.${format}?table=everyone&columns=household`,
    `/results.${format}?table=reads`,
    `/results.${format}?table=summary`,
  ]),
];

for (const answerPer of ['member', 'household', 'child']) {
  test(`a form for each ${answerPer}, open or closed, shows nobody more than their share`, async () => {
    const scene = await freshScene(server);
    await plantSecrets(scene);
    const { admin } = scene.community;
    const postId = await publishAnswered(scene, answerPer);
    const views = [...POST_VIEWS, `/results.csv?table=everyone&extraColumnIds=${await scene.extraColumnId}`];

    async function readAll(role, ownAddresses) {
      const caller = await scene[role];
      const texts = [];
      for (const view of views) {
        const reply = await caller.get(`C/posts/${postId}${view}`);
        assert.deepEqual(leaksIn(reply, scene, { role, caller }, ownAddresses), [], `${role}, ${view}`);
        texts.push(textOf(reply));
      }
      return texts.join();
    }

    for (const role of ['otherLeader', 'otherHousehold', 'member']) await readAll(role);
    assert.ok((await readAll('leader')).includes(FOR_LEADER));
    const all = await readAll('admin');
    for (const secret of [FOR_ADMINS, ...(answerPer === 'child' ? [FOR_FAMILY] : [])])
      assert.ok(all.includes(secret), secret);

    await admin.ok.post(`C/posts/${postId}/close`);
    await admin.ok.patch(`C/posts/${postId}`, { countsShown: true });
    await admin.ok.patch('C', { leadersSeeContacts: true });
    const inGroup = (await admin.ok.get(`C/members?groupId=${scene.audienceId}`)).items;
    const contacts = inGroup.flatMap(({ email, phone }) => [email, phone]);
    assert.ok((await readAll('leader', contacts)).includes((await scene.member).email));
    await readAll('otherHousehold');
  });
}

for (const event of socketEvents) {
  test(event.name, async () => {
    const scene = await freshScene(server);
    for (const { role, status, caller } of await castFor(event, scene)) {
      const { body } = await requestFor(event, scene, caller);
      const { error } = await caller.connect().then(
        (socket) => socket.emitWithAck(event.name, body).finally(() => socket.close()),
        (refusal) => refusal.data,
      );
      assert.equal(error ? SOCKET_STATUSES[error.code] : OK, status, `${role} got ${error?.code}`);
    }
  });
}
