import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { dateIn, postOf } from '../features/posts/testing.js';
import { formWith } from './uploads.js';
import { eventually } from './wait.js';

export async function seedWriters({ addCommunity }) {
  const { admin, addMember } = await addCommunity();
  return { admin, member: await addMember() };
}

async function everyItem(person, path, cursor = '') {
  const { items, nextCursor } = await person.ok.get(`${path}?limit=200&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await everyItem(person, path, nextCursor))] : items;
}

/** Writes numbered posts, answers, messages, notices and files side by side, noting each acknowledgement. */
export async function createWriteLoad({ admin, member }) {
  const roomId = admin.communityId;
  const folder = `C/folders/${(await admin.ok.post('C/folders', { name: '資料' })).id}/files`;
  const check = await admin.ok.post('C/posts', postOf({ type: 'safety' }));
  let socket;

  const kinds = [
    { list: 'C/posts', field: 'title', write: (title) => admin.ok.post('C/posts', postOf({ title })) },
    {
      list: 'C/notices',
      field: 'note',
      write: (note) => member.ok.post('C/notices', { reason: 'other', date: dateIn(0), note }),
    },
    { list: folder, field: 'name', write: (name) => admin.ok.post(folder, formWith(name, { name })) },
    {
      list: `C/rooms/${roomId}/messages`,
      field: 'text',
      async write(text) {
        if (!socket?.connected) socket = await member.connect();
        const reply = await socket.emitWithAck('message:send', { roomId, clientId: randomUUID(), text });
        assert.equal(reply.text, text);
      },
    },
    {
      list: `C/posts/${check.id}/responses`,
      field: 'comment',
      overwrites: true,
      write: (comment) =>
        member.ok.put(`C/posts/${check.id}/response`, { optionIds: [check.options[0].id], comment }),
    },
  ].map((kind) => ({ ...kind, acknowledged: [] }));

  let isRunning = true;
  const writers = kinds.map(async ({ write, acknowledged }) => {
    for (let number = 1; isRunning; number++) {
      await write(String(number)).then(
        () => acknowledged.push(number),
        () => sleep(50),
      );
    }
  });

  return {
    /** Waits until each kind of write has been acknowledged this many more times. */
    progress(writes) {
      const goals = kinds.map(({ acknowledged }) => acknowledged.length + writes);
      return eventually(
        () => kinds.every(({ acknowledged }, index) => acknowledged.length >= goals[index]),
        60_000,
      );
    },
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      socket?.close();
    },
    /** Gives the number of acknowledged writes, having found every one stored once. */
    async assertNothingLost() {
      for (const { list, field, acknowledged, overwrites } of kinds) {
        const stored = (await everyItem(admin, list)).map((item) => Number(item[field]));
        const isKept = (number) => (overwrites ? stored[0] >= number : stored.includes(number));
        assert.deepEqual(
          acknowledged.filter((number) => !isKept(number)),
          [],
          `lost from ${list}`,
        );
        assert.equal(new Set(stored).size, stored.length, `repeated in ${list}`);
      }
      const files = await everyItem(admin, folder);
      for (const { id, name } of files) assert.equal(String((await admin.get(`C/files/${id}`)).bytes), name);
      assert.equal((await admin.ok.get('C')).storageUsedBytes, files.map(({ name }) => name).join('').length);
      return kinds.flatMap(({ acknowledged }) => acknowledged).length;
    },
  };
}
