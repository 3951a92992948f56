import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { formWith } from '../../testing/uploads.js';
import { holdsPosition, recordedVideo } from '../../testing/videos.js';
import { addFolder, usedBytes } from './testing.js';

const server = await startTestServer();
after(server.close);

const VIDEO = recordedVideo('loci.mp4');
const CUT_SHORT = VIDEO.subarray(0, -10);

test('a video loses its position whatever it claims to be, and a damaged one is refused', async () => {
  const { admin } = await server.addCommunity();
  const folder = await addFolder(admin);
  assertRefused(await folder.upload(CUT_SHORT), 400, 'video_unreadable');
  assert.equal(await usedBytes(admin), 0);

  const { body: file } = await folder.upload(VIDEO, { name: '運動会.txt', type: 'text/plain' });
  const { bytes } = await admin.get(`C/files/${file.id}`);
  assert.deepEqual([file.mimeType, bytes.length, holdsPosition(bytes)], ['video/mp4', VIDEO.length, false]);
});

test('so do WebM, MKV and AVI videos', async () => {
  const { admin } = await server.addCommunity();
  const folder = await addFolder(admin);
  const types = { 'live.webm': 'video/webm', 'subtitles.mkv': 'video/matroska', 'info.avi': 'video/vnd.avi' };
  for (const [name, mimeType] of Object.entries(types)) {
    const video = recordedVideo(name);
    const { body: file } = await folder.upload(video, { name });
    const { bytes } = await admin.get(`C/files/${file.id}`);
    assert.deepEqual([file.mimeType, bytes.length, holdsPosition(bytes)], [mimeType, video.length, false]);
  }
});

test('a video in a chat loses its position too', async () => {
  const { id, admin } = await server.addCommunity();
  const messages = `C/rooms/${id}/messages`;
  const message = await admin.ok.post(messages, formWith(VIDEO, { fields: { clientId: randomUUID() } }));
  const { bytes } = await admin.get(`${messages}/${message.id}/attachment`);
  assert.deepEqual([bytes.length, holdsPosition(bytes)], [VIDEO.length, false]);
});

test('a video stored with its position never gives it, and loses it on the disk too', async () => {
  const { admin } = await server.addCommunity();
  const folder = await addFolder(admin);
  async function storedEarlier(bytes) {
    const { id } = (await folder.upload(Buffer.alloc(bytes.length))).body;
    const place = path.join(server.services.config.DATA_DIR, 'files', admin.communityId, id);
    await writeFile(place, bytes);
    await server.db.run('UPDATE stored_files SET may_hold_location = true WHERE id = $1', [id]);
    return { url: `C/files/${id}`, place };
  }
  const { status, bytes } = await admin.get((await storedEarlier(VIDEO)).url);
  assert.deepEqual([status, bytes.length, holdsPosition(bytes)], [200, VIDEO.length, false]);
  assertRefused(await admin.get((await storedEarlier(CUT_SHORT)).url), 503, 'file_unavailable');

  const { place } = await storedEarlier(VIDEO);
  await server.restart();
  await eventually(async () => !holdsPosition(await readFile(place)));
});
