import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { blankPhoto, photoWithLocation, PLACE } from '../../testing/photos.js';
import { tablesHolding } from '../../testing/tables.js';
import { filesOnDisk, formWith } from '../../testing/uploads.js';
import { sweepUnusedUploads } from './attachments.js';
import { addSchool, inHours, postOf, titlesFor } from './testing.js';

const server = await startTestServer();
after(server.close);

const PDF = Buffer.from('%PDF-1.4 学校だより');
const upload = (admin, name) => admin.ok.post('C/attachments', formWith(PDF, { name }));
const statusesFor = (file, people) =>
  Promise.all(people.map(async (person) => (await person.get(`C/attachments/${file.id}`)).status));

async function assertStored(admin, files) {
  assert.equal((await admin.ok.get('C')).storageUsedBytes, files.length * PDF.length);
  assert.deepEqual(
    await filesOnDisk(server.services.config.DATA_DIR, admin.communityId),
    files.map(({ id }) => id).sort(),
  );
}

test('attachments keep their order and names, and only those who can see the post get them', async () => {
  const [{ admin, inA, inB, A, B, publish }, other] = [await addSchool(server), await addSchool(server)];
  const [second, first] = [await upload(admin), await upload(admin, '令和8年度 総会資料①.pdf')];
  const post = await publish({ audienceGroupIds: [B], attachmentIds: [first.id, second.id] });
  const { attachments } = await inB.ok.get(`C/posts/${post.id}`);
  assert.deepEqual(attachments, post.attachments);
  assert.deepEqual(
    attachments.map(({ name }) => name),
    ['令和8年度 総会資料①.pdf', '資料.pdf'],
  );
  assert.deepEqual((await inB.get(`C/attachments/${first.id}`)).bytes, PDF);
  assert.deepEqual(await statusesFor(first, [admin, inA, other.admin]), [200, 404, 404]);

  await admin.ok.patch(`C/members/${inB.id}`, { groupIds: [A] });
  assert.deepEqual(await statusesFor(first, [inB]), [404]);
});

test("an upload is its sender's alone, and a scheduled post's the administrators'", async () => {
  const { admin, inA, addMember, publish } = await addSchool(server);
  const people = [admin, await addMember({ role: 'admin' }), inA];
  const file = await upload(admin);
  assert.deepEqual(await statusesFor(file, people), [200, 404, 404]);
  const post = await publish({ attachmentIds: [file.id], scheduledFor: inHours(1) });
  assert.deepEqual(await statusesFor(file, people), [200, 200, 404]);
  await admin.ok.patch(`C/posts/${post.id}`, { scheduledFor: null });
  assert.deepEqual(await statusesFor(file, people), [200, 200, 200]);
});

test("a post cannot take another post's, administrator's or community's file", async () => {
  const [{ admin, inA, B, addMember, publish }, other] = [await addSchool(server), await addSchool(server)];
  const used = await upload(admin);
  await publish({ audienceGroupIds: [B], attachmentIds: [used.id] });
  for (const { id } of [used, await upload(await addMember({ role: 'admin' })), await upload(other.admin)]) {
    assertRefused(await admin.post('C/posts', postOf({ attachmentIds: [id] })), 400, 'attachment_gone');
    assertRefused(await admin.delete(`C/attachments/${id}`), 404, 'not_found');
  }
  assert.deepEqual(await titlesFor(inA), []);
});

test('only administrators upload, and only photos and PDFs', async () => {
  const { admin, inA } = await addSchool(server);
  assertRefused(await inA.post('C/attachments', formWith(PDF)), 403, 'admin_only');
  for (const [name, type] of [
    ['a.html', 'text/html'],
    ['a.svg', 'image/svg+xml'],
  ])
    assertRefused(
      await admin.post('C/attachments', formWith('<svg/>', { name, type })),
      400,
      'attachment_kind',
    );
  assert.equal((await admin.ok.get('C')).storageUsedBytes, 0);
});

test('space is counted on upload, and freed by an edit, a retraction, a discard or a week unused', async () => {
  const { admin, publish } = await addSchool(server);
  const files = await Promise.all([1, 2, 3, 4, 5].map(() => upload(admin)));
  const [kept, replaced, added, discarded, abandoned] = files;
  const post = await publish({ attachmentIds: [kept.id, replaced.id] });
  await assertStored(admin, files);

  await admin.ok.delete(`C/attachments/${discarded.id}`);
  await server.db.run(`UPDATE stored_files SET created_at = now() - interval '8 days' WHERE id = ANY($1)`, [
    [kept.id, abandoned.id],
  ]);
  await sweepUnusedUploads(server.services);
  await assertStored(admin, [kept, replaced, added]);

  await admin.ok.patch(`C/posts/${post.id}`, { attachmentIds: [added.id, kept.id] });
  await assertStored(admin, [kept, added]);
  await admin.ok.delete(`C/posts/${post.id}`);
  await assertStored(admin, []);
  assert.deepEqual(await statusesFor(kept, [admin]), [404]);
});

const uploadPhoto = (admin, bytes) =>
  admin.ok.post('C/attachments', formWith(bytes, { name: '写真.jpg', type: 'image/jpeg' }));
const getSmall = (person, file) => person.get(`C/attachments/${file.id}?small=true`);

test("a photo's lighter copy is upright, has no location, is for the audience alone, and goes with it", async () => {
  const { admin, inA, inB, B, publish } = await addSchool(server);
  const file = await uploadPhoto(admin, await photoWithLocation().resize(1600, 1000).toBuffer());
  const post = await publish({ audienceGroupIds: [B], attachmentIds: [file.id] });
  const { bytes, headers } = await getSmall(inB, file);
  const { width, height } = await sharp(bytes).metadata();
  assert.deepEqual([headers.get('Content-Type'), width, height], ['image/webp', 800, 1280]);
  assert.ok(!bytes.includes(PLACE));
  assert.equal((await inB.get(`C/attachments/${file.id}`)).bytes.length, file.sizeBytes);
  assertRefused(await getSmall(inA, file), 404, 'not_found');

  await admin.ok.delete(`C/posts/${post.id}`);
  assert.deepEqual(await tablesHolding(server.db, file.id), []);
});

test('a photo that cannot be made lighter is given as it came', async () => {
  const { admin } = await addSchool(server);
  const cutShort = (await blankPhoto(1600, 1200).toBuffer()).subarray(0, 2000);
  const file = await uploadPhoto(admin, cutShort);
  assert.deepEqual((await getSmall(admin, file)).bytes, cutShort);
});
