import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertOnceASecond } from '../../testing/client.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { setStorageLimit } from '../files/testing.js';
import { inHours } from '../posts/testing.js';
import { MESSAGES_AN_HOUR } from './limit.js';
import { say, textsIn } from './testing.js';

const server = await startTestServer();
after(() => server.close());

async function addClub() {
  const club = await server.addCommunity({ groups: ['A', 'B'] });
  const hanako = await club.addMember({ name: '髙橋 花子', groups: ['A'] });
  return { ...club, hanako, socket: await hanako.connect() };
}

const archive = (groupId) => server.db.run('UPDATE groups SET archived_at = now() WHERE id = $1', [groupId]);
const attach = (person, roomId, fields) =>
  person.post(
    `C/rooms/${roomId}/messages`,
    formWith('12345', { fields: { clientId: randomUUID(), ...fields } }),
  );
const deletionsLogged = (communityId) =>
  server.db.rows(
    `SELECT actor_id, subject_id, details FROM action_log WHERE community_id = $1 AND action = 'message_deleted'`,
    [communityId],
  );

test("a group's room admits its members only, and not an administrator outside it", async () => {
  const { id, groups, admin, hanako, socket, addMember } = await addClub();
  const roomIds = async (person) => (await person.ok.get('C/rooms')).items.map((room) => room.id);
  assert.deepEqual(await roomIds(hanako), [id, groups.A]);
  assert.deepEqual(await roomIds(admin), [id]);

  for (const outsider of [admin, await addMember({ groups: ['B'] })]) {
    const listening = await outsider.connect();
    await say(socket, groups.A, 'Aだけ');
    await hanako.ok.post(`C/rooms/${groups.A}/read`);
    assert.equal((await say(listening, groups.A, '入れて')).error.code, 'not_found');
    assertRefused(await outsider.get(`C/rooms/${groups.A}/messages`), 404, 'not_found');
    assertRefused(await outsider.post(`C/rooms/${groups.A}/read`), 404, 'not_found');
    assertRefused(await attach(outsider, groups.A), 404, 'not_found');
    assert.deepEqual(listening.heard, []);
  }
  assert.deepEqual(await textsIn(hanako, groups.A), ['Aだけ', 'Aだけ']);
});

test("another community's rooms are closed", async () => {
  const [ours, theirs] = [await addClub(), await addClub()];
  assert.equal((await say(ours.socket, theirs.id, 'x')).error.code, 'not_member');
  assert.equal((await say(ours.socket, randomUUID(), 'x')).error.code, 'not_found');
  assertRefused(await ours.admin.get(`C/rooms/${theirs.id}/messages`), 404, 'not_found');
});

test('leaving a group, removal and signing out each take effect on an open socket', async () => {
  const { id, groups, admin, hanako, socket, addMember } = await addClub();
  const friend = await addMember({ groups: ['A'] });
  const friendSocket = await friend.connect();
  await admin.ok.patch(`C/members/${hanako.id}`, { groupIds: [] });
  await say(friendSocket, groups.A, 'after leaving');
  assert.equal((await say(socket, groups.A, 'x')).error.code, 'not_found');

  await admin.ok.delete(`C/members/${hanako.id}`);
  await say(friendSocket, id, 'after removal');
  assert.equal((await say(socket, id, 'x')).error.code, 'not_member');
  assert.deepEqual(socket.payloads('message:new'), []);

  await server.db.run('DELETE FROM sessions WHERE user_id = $1', [friend.userId]);
  assert.equal((await say(friendSocket, id, 'x')).error.code, 'not_signed_in');
});

test("an archived group's room is read-only, listed last, and still acknowledges a resend", async () => {
  const { id, groups, addMember } = await addClub();
  const member = await addMember({ groups: ['A', 'B'] });
  const socket = await member.connect();
  const sent = await say(socket, groups.A, '一年間ありがとう');
  await archive(groups.A);
  assert.equal((await say(socket, groups.A, 'x')).error.code, 'room_archived');
  assertRefused(await attach(member, groups.A), 409, 'room_archived');
  assert.deepEqual(await say(socket, groups.A, sent.text, sent.clientId), sent);
  assert.deepEqual(await textsIn(member, groups.A), [sent.text]);

  const first = await member.ok.get('C/rooms?limit=2');
  const second = await member.ok.get(`C/rooms?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((room) => room.id),
    [id, groups.B, groups.A],
  );
  assert.equal(second.items[0].archived, true);
});

test('a message is broadcast as typed, with a display name and nothing of the account', async () => {
  const { id, admin, hanako, socket } = await addClub();
  const listening = await admin.connect();
  const text = ' <b>\ufa19田</b>\n😀 ';
  const sent = await say(socket, id, text);
  assert.deepEqual([sent.text, sent.senderName], [text, '髙橋 花子']);
  assert.deepEqual(await listening.waitFor('message:new'), sent);
  assert.deepEqual((await admin.ok.get(`C/rooms/${id}/messages`)).items, [{ ...sent, readCount: 0 }]);
  assert.doesNotMatch(JSON.stringify(sent), new RegExp(`${hanako.email}|${hanako.userId}`));
});

test('one client id sent from several sockets at once makes one message', async () => {
  const { id, admin, hanako } = await addClub();
  const listening = await admin.connect();
  const sockets = await Promise.all([1, 2, 3, 4].map(() => hanako.connect()));
  const clientId = randomUUID();
  const acknowledgements = await Promise.all(sockets.map((socket) => say(socket, id, 'once', clientId)));
  await listening.settle();
  for (const acknowledgement of acknowledgements)
    assert.deepEqual(listening.payloads('message:new'), [acknowledgement]);
  assert.equal((await say(listening, id, "someone else's", clientId)).text, "someone else's");
});

test('a burst keeps its order, and pages without gaps while more arrive', async () => {
  const { id, hanako, socket } = await addClub();
  const texts = Array.from({ length: 45 }, (_, index) => String(index));
  await Promise.all(texts.map((text) => say(socket, id, text)));
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await hanako.ok.get(`C/rooms/${id}/messages?cursor=${cursor}`);
    paged.push(...page.items.map(({ text }) => text));
    cursor = page.nextCursor;
    await say(socket, id, 'newer');
  }
  assert.deepEqual(paged.reverse(), texts);
  assertRefused(await hanako.get(`C/rooms/${id}/messages?cursor=nonsense`), 400, 'bad_cursor');
});

test('a message holds 1 to 2,000 code points', async () => {
  const { id, socket } = await addClub();
  assert.equal((await say(socket, id, '𠮷'.repeat(2000))).text.length, 4000);
  assert.equal(
    (await say(socket, id, 'あ'.repeat(2001))).error.message,
    'Message: Please use at most 2,000 characters.',
  );
  for (const text of ['', ' \n　', 'a\0', 7])
    assert.equal((await say(socket, id, text)).error.code, 'bad_input');
  assert.equal((await say(socket, id, 'x', 'not-a-uuid')).error.code, 'bad_input');
});

test("a room counts others' messages since the member opened it, unless they spoke last", async () => {
  const { id, admin, hanako, socket } = await addClub();
  const waiting = async (person) => (await person.ok.get('C/rooms')).items[0].unreadCount;
  assert.equal(await waiting(admin), 0);
  for (const text of ['一', '二']) await say(socket, id, text);
  assert.deepEqual([await waiting(hanako), await waiting(admin)], [0, 2]);
  await admin.ok.post(`C/rooms/${id}/read`);
  await say(socket, id, '三');
  assert.equal(await waiting(admin), 1);
  await say(await admin.connect(), id, '四');
  assert.deepEqual([await waiting(hanako), await waiting(admin)], [1, 0]);
});

test('"read by" leaves out the sender, and moves only when someone opens the room', async () => {
  const { id, admin, hanako, socket, addMember } = await addClub();
  const open = (person) => person.ok.post(`C/rooms/${id}/read`);
  const counts = async () =>
    (await hanako.ok.get(`C/rooms/${id}/messages?peek=true`)).items.map(({ readCount }) => readCount);
  const isUnread = async (person) => (await person.ok.get('C/rooms')).items[0].unread;

  const first = await say(socket, id, 'first');
  assert.deepEqual([await isUnread(hanako), await isUnread(admin)], [false, true]);
  await open(hanako);
  assert.deepEqual(await counts(), [0]);
  await open(admin);
  await open(admin);
  assert.equal(await isUnread(admin), false);
  const second = await say(socket, id, 'second');
  assert.deepEqual(await counts(), [0, 1]);
  await socket.waitFor('read:update', ({ counts }) => counts.at(-1).readCount === 1);
  assert.ok(socket.payloads('read:update').length <= 2);

  await (await addMember()).ok.get(`C/rooms/${id}/messages`);
  assert.deepEqual(await socket.waitFor('read:update', ({ counts }) => counts.at(-1).readCount === 2), {
    communityId: id,
    roomId: id,
    counts: [
      { id: second.id, readCount: 1 },
      { id: first.id, readCount: 2 },
    ],
  });
});

test('an attachment is stored once, reaches the room only, and leaves its message when freed', async () => {
  const { id, groups, admin, hanako, socket } = await addClub();
  const fields = { clientId: randomUUID(), text: '資料\nです' };
  const [{ body: sent }, retry] = await Promise.all([1, 2].map(() => attach(hanako, groups.A, fields)));
  assert.deepEqual(retry.body, sent);
  assert.deepEqual([sent.text, sent.attachment.name], [fields.text, '資料.pdf']);
  assert.deepEqual(await socket.waitFor('message:new'), sent);
  assert.equal((await admin.ok.get('C')).storageUsedBytes, 5);

  const url = `C/rooms/${groups.A}/messages/${sent.id}/attachment`;
  assert.equal(String((await hanako.get(url)).bytes), '12345');
  assertRefused(await admin.get(url), 404, 'not_found');
  assertRefused(await admin.get(url.replace(groups.A, id)), 404, 'not_found');

  await server.db.transaction((tx) => server.services.storage.remove(tx, id, [sent.attachmentKey]));
  const [left] = (await hanako.ok.get(`C/rooms/${groups.A}/messages`)).items;
  assert.deepEqual([left.text, left.hasAttachment, left.attachment], [fields.text, true, null]);
  assertRefused(await hanako.get(url), 404, 'not_found');
});

test('an attachment past the storage limit makes no message', async () => {
  const { id, hanako } = await addClub();
  await setStorageLimit(server.db, id, 4);
  assertRefused(await attach(hanako, id), 413, 'storage_full');
  assert.deepEqual(await textsIn(hanako, id), []);
});

test("an account past the hour's limit is refused on every device, and others are not", async () => {
  const { id, admin, hanako, socket } = await addClub();
  await server.services.rateLimits.spend(server.db, MESSAGES_AN_HOUR, hanako.userId, 2990);
  const replies = await Promise.all(Array.from({ length: 11 }, () => say(socket, id, '連投')));
  assert.deepEqual(
    replies.map(({ error }) => error?.code),
    [...Array(10), 'too_many_messages'],
  );
  assert.equal((await say(await hanako.connect(), id, '別の端末')).error.code, 'too_many_messages');
  assertRefused(await attach(hanako, id), 429, 'too_many_messages');
  await say(await admin.connect(), id, '落ち着いて');
  assert.equal((await textsIn(hanako, id)).length, 11);
});

test('a message resent days later, after a restart, is stored once and acknowledged the same', async () => {
  const { id, hanako, socket } = await addClub();
  const sent = await say(socket, id, '届きましたか');
  sent.createdAt = inHours(-9 * 24);
  await server.db.run('UPDATE messages SET created_at = $2 WHERE id = $1', [sent.id, sent.createdAt]);
  await server.restart();
  assert.deepEqual(await say(await hanako.connect(), id, sent.text, sent.clientId), sent);
  assert.deepEqual(await textsIn(hanako, id), [sent.text]);
});

test('its sender deletes a message with its attachment, once, and a resend does not bring it back', async () => {
  const { id, admin, hanako, socket, addMember } = await addClub();
  const fields = { clientId: randomUUID(), text: '間違い' };
  const { body: sent } = await attach(hanako, id, fields);
  const url = `C/rooms/${id}/messages/${sent.id}`;
  assertRefused(await (await addMember()).delete(url), 403, 'not_own_message');

  const emptied = {
    ...sent,
    deleted: true,
    text: '',
    hasAttachment: false,
    attachment: null,
    attachmentKey: null,
  };
  assert.deepEqual(await Promise.all([1, 2].map(() => hanako.ok.delete(url))), [emptied, emptied]);
  assert.deepEqual((await attach(hanako, id, fields)).body, emptied);
  await socket.settle();
  assert.deepEqual(socket.payloads('message:delete'), [emptied]);
  assertRefused(await hanako.get(`${url}/attachment`), 404, 'not_found');
  assert.equal((await admin.ok.get('C')).storageUsedBytes, 0);
  const [{ lastMessage, deletedPositions }] = (await admin.ok.get('C/rooms')).items;
  assert.deepEqual([lastMessage.text, lastMessage.deleted, deletedPositions], ['', true, [sent.position]]);
  assert.deepEqual(await deletionsLogged(id), []);
});

test("an administrator deletes others' messages in their own rooms only, and the log says so", async () => {
  const { id, groups, admin, hanako, socket } = await addClub();
  const [open, closed] = [await say(socket, id, '悪口'), await say(socket, groups.A, '内緒')];
  for (const roomId of [id, groups.A])
    assertRefused(await admin.delete(`C/rooms/${roomId}/messages/${closed.id}`), 404, 'not_found');
  for (let tries = 0; tries < 2; tries++) await admin.ok.delete(`C/rooms/${id}/messages/${open.id}`);
  assert.deepEqual([await textsIn(hanako, id), await textsIn(hanako, groups.A)], [[''], ['内緒']]);
  assert.deepEqual(await deletionsLogged(id), [{ actorId: admin.id, subjectId: hanako.id, details: {} }]);
});

test("cancelling deletes a message that had arrived, and nobody else's", async () => {
  const { id, admin, hanako, socket } = await addClub();
  const cancel = (by, clientId) => by.emitWithAck('message:cancel', { communityId: id, clientId });
  const [kept, clientId] = [await say(socket, id, '残る'), randomUUID()];
  assert.deepEqual(await cancel(await admin.connect(), kept.clientId), {});
  await Promise.all([say(socket, id, 'やっぱり', clientId), cancel(socket, clientId)]);
  assert.deepEqual(await textsIn(hanako, id), ['残る', '']);
});

test('an upload stores nothing for someone who is removed while it waits', async () => {
  const { id, admin, hanako } = await addClub();
  const limits = server.services.rateLimits;
  const { spend } = limits;
  // The upload has been let in and received by the time it is counted.
  limits.spend = async (...args) => {
    if (args[1] === MESSAGES_AN_HOUR) await admin.ok.delete(`C/members/${hanako.id}`);
    return spend(...args);
  };
  const reply = await attach(hanako, id).finally(() => (limits.spend = spend));
  assertRefused(reply, 403, 'not_member');
  assert.deepEqual([await textsIn(admin, id), (await admin.ok.get('C')).storageUsedBytes], [[], 0]);
});

test("reading goes as far as was shown, and is told to the reader's own devices only", async () => {
  const { id, admin, socket } = await addClub();
  const [first] = [await say(socket, id, '一'), await say(socket, id, '二')];
  const otherDevice = await admin.connect();
  await admin.ok.post(`C/rooms/${id}/read?position=${first.position}`);
  assert.equal((await admin.ok.get('C/rooms')).items[0].unreadCount, 1);
  assert.deepEqual(await otherDevice.waitFor('room:read'), {
    communityId: id,
    roomId: id,
    position: first.position,
  });
  await socket.settle();
  assert.deepEqual(socket.payloads('room:read'), []);
});

test('a listed member without an account is no reader, though their household has read', async () => {
  const { id, admin, hanako, socket } = await addClub();
  await server.db.run(
    `INSERT INTO memberships (community_id, household_id, display_name)
     SELECT community_id, household_id, '祖母' FROM memberships WHERE id = $1`,
    [admin.id],
  );
  await say(socket, id, '読みましたか');
  await admin.ok.post(`C/rooms/${id}/read`);
  assert.equal((await hanako.ok.get(`C/rooms/${id}/messages`)).items[0].readCount, 1);
});

test("a crowd's reads come gathered, and only for the messages that a socket shows", async () => {
  const { id, groups, admin, hanako, socket, addMember } = await addClub();
  const sent = await Promise.all(Array.from({ length: 40 }, (_, index) => say(socket, id, String(index))));
  const readers = await Promise.all(Array.from({ length: 30 }, () => addMember()));
  const watching = async (watched) => {
    const device = await hanako.connect();
    await device.emitWithAck('room:watch', watched);
    return device;
  };
  const pagedBack = await watching({ roomId: id, fromPosition: sent[2].position });
  const elsewhere = [await watching({ roomId: null }), await watching({ roomId: groups.A })];

  const startedAt = Date.now();
  await Promise.all(readers.map((reader) => reader.ok.post(`C/rooms/${id}/read`)));
  const isComplete = ({ counts }) => counts.every(({ readCount }) => readCount === readers.length);
  const idsHeardBy = async (device) =>
    (await device.waitFor('read:update', isComplete)).counts.map((count) => count.id);
  const idsFrom = (place) =>
    sent
      .slice(place)
      .map((message) => message.id)
      .reverse();
  assert.deepEqual([await idsHeardBy(socket), await idsHeardBy(pagedBack)], [idsFrom(10), idsFrom(2)]);
  assertOnceASecond(socket, 'read:update', startedAt);

  const latest = await say(await admin.connect(), id, '新着');
  await readers[0].ok.post(`C/rooms/${id}/read`);
  const { counts } = await pagedBack.waitFor(
    'read:update',
    ({ counts: [newest] }) => newest.id === latest.id,
  );
  assert.deepEqual(counts, [{ id: latest.id, readCount: 1 }]);
  for (const device of elsewhere) {
    await device.settle();
    assert.deepEqual(device.payloads('read:update'), []);
  }
});
