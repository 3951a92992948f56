import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { rename, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { once } from 'node:events';
import { MB } from '../../../domain/limits.js';
import { assertRefused, eventually, startTestServer } from '../../testing/index.js';
import { photoWithLocation, PLACE } from '../../testing/photos.js';
import { filesOnDisk, formWith } from '../../testing/uploads.js';
import { addFolder, setStorageLimit, usedBytes } from './testing.js';

const server = await startTestServer();
after(server.close);
const { DATA_DIR } = server.services.config;

async function setUp(limitBytes) {
  const community = await server.addCommunity();
  if (limitBytes) await setStorageLimit(server.db, community.id, limitBytes);
  const onDisk = () => filesOnDisk(DATA_DIR, community.id);
  return {
    ...community,
    onDisk,
    folder: await addFolder(community.admin),
    diskHolds: (...ids) => eventually(async () => String(await onDisk()) === String(ids.sort())),
  };
}

/** Sends the first part of an upload, and waits until it is arriving on disk. */
async function startUpload({ id, folder, onDisk }, { token }) {
  const upload = request(`${server.url}/api/communities/${id}/folders/${folder.id}/files`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data; boundary=edge' },
  });
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(Buffer.alloc(100_000));
  await eventually(async () => (await onDisk()).length === 1);
  return upload;
}

test('100 MB fit exactly, and a refusal gives the space left, rounded down', async () => {
  const { admin, folder } = await setUp();
  assertRefused(await folder.upload(Buffer.alloc(25 * MB + 1)), 413, 'file_too_large');
  for (const size of [25, 25, 25, 24])
    assert.equal((await folder.upload(Buffer.alloc(size * MB))).status, 201);

  const refused = await folder.upload(Buffer.alloc(2 * MB));
  assertRefused(refused, 413, 'storage_full');
  assert.match(refused.body.error.message, / 1 MB remaining/);
  await folder.upload('x');
  assert.match((await folder.upload(Buffer.alloc(MB))).body.error.message, / 1023 KB remaining/);

  assert.equal((await folder.upload(Buffer.alloc(MB - 1))).status, 201);
  assert.equal(await usedBytes(admin), 104_857_600);
  assert.match((await folder.upload('x')).body.error.message, / 0 MB remaining/);
});

test('of racing uploads, just those that fit are kept', async () => {
  const { admin, folder, diskHolds } = await setUp(3000);
  const bytes = Buffer.alloc(1000);
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      admin.post(index % 2 ? folder.files : 'C/attachments', formWith(bytes)),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(3).fill(201),
    ...Array(9).fill(413),
  ]);
  assert.equal(await usedBytes(admin), 3000);
  await diskHolds(...replies.flatMap(({ body }) => body.id ?? []));
});

test('a file deleted twice at once frees its space once', async () => {
  const { admin, folder, diskHolds } = await setUp();
  const [kept, doomed] = await Promise.all([folder.upload('kept'), folder.upload('doomed')]);
  const replies = await Promise.all([1, 2].map(() => admin.delete(`C/files/${doomed.body.id}`)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 404]);
  assert.equal(await usedBytes(admin), 4);
  await diskHolds(kept.body.id);
});

test('uploads that race the deletion of their folder leave nothing', async () => {
  const { admin, folder, diskHolds } = await setUp();
  const uploads = Array.from({ length: 8 }, () => folder.upload(randomBytes(5000)));
  await Promise.race(uploads);
  await admin.ok.delete(`C/folders/${folder.id}`);
  for (const { status } of await Promise.all(uploads)) assert.ok([201, 404].includes(status), String(status));
  assert.equal(await usedBytes(admin), 0);
  await diskHolds();
});

test('an upload that is cut off or ends early leaves nothing', async () => {
  const community = await setUp();
  const { admin, folder, diskHolds } = community;
  await once((await startUpload(community, admin)).destroy(), 'error');
  await diskHolds();

  const [reply] = await once((await startUpload(community, admin)).end(), 'response');
  assert.equal(reply.resume().statusCode, 400);
  await diskHolds();
  assert.equal(await usedBytes(admin), 0);
  assert.deepEqual((await admin.ok.get(folder.files)).items, []);
});

test('an upload is refused when its sender is removed on the way', async () => {
  const community = await setUp();
  const leaver = await community.addMember({ role: 'admin' });
  const upload = await startUpload(community, leaver);
  await community.admin.ok.delete(`C/members/${leaver.id}`);
  const [reply] = await once(upload.end('\r\n--edge--\r\n'), 'response');
  assert.equal(reply.resume().statusCode, 403);
  await community.diskHolds();
});

test('a form without exactly one well-named file is refused', async () => {
  const { admin, folder, diskHolds } = await setUp();
  const two = formWith('one');
  two.append('file', new Blob(['two']), 'two.txt');
  assertRefused(await admin.post(folder.files, two), 400, 'upload_broken');
  assertRefused(await folder.upload('x', { field: 'other' }), 400, 'upload_broken');
  assertRefused(await admin.post(folder.files, {}), 400, 'file_missing');
  assertRefused(await folder.upload('x', { name: 'あ'.repeat(256) }), 400, 'bad_file_name');
  assertRefused(await folder.upload('x', { fields: { fileName: '..' } }), 400, 'bad_file_name');
  await diskHolds();
});

for (const directory of ['incoming', 'files']) {
  test(`while ${directory}/ cannot be written, uploads are refused and nothing is lost`, async () => {
    const { admin, folder, diskHolds } = await setUp();
    const { body: earlier } = await folder.upload('earlier');
    // A plain file in the directory's place stops root too, which permissions would not.
    const blocked = path.join(DATA_DIR, directory);
    await rename(blocked, `${blocked}.aside`);
    await writeFile(blocked, '');
    const refused = await folder.upload(Buffer.alloc(MB));
    await rm(blocked);
    await rename(`${blocked}.aside`, blocked);

    assertRefused(refused, 503, 'storage_unavailable');
    assert.equal(await usedBytes(admin), 7);
    assert.equal(String((await admin.get(`C/files/${earlier.id}`)).bytes), 'earlier');
    await diskHolds(earlier.id, (await folder.upload('later')).body.id);
  });
}

test('a file missing from the disk is reported, and can still be deleted', async () => {
  const { id, admin, folder } = await setUp();
  const { body: file } = await folder.upload('gone');
  await rm(path.join(DATA_DIR, 'files', id, file.id));
  assertRefused(await admin.get(`C/files/${file.id}`), 503, 'file_unavailable');
  await admin.ok.delete(`C/files/${file.id}`);
  assert.equal(await usedBytes(admin), 0);
});

test('the sweep erases what a killed server left, and spares uploads under way', async () => {
  const community = await setUp();
  const upload = await startUpload(community, community.admin);
  const { body: kept } = await community.folder.upload('kept');
  const partial = path.join(DATA_DIR, 'incoming', 'partial');
  await writeFile(partial, 'half');
  await utimes(partial, 0, 0);
  const unclaimed = randomUUID();
  await writeFile(path.join(DATA_DIR, 'files', community.id, unclaimed), 'whole');
  await server.db.run('INSERT INTO loose_files (id, community_id) VALUES ($1, $2)', [
    unclaimed,
    community.id,
  ]);

  await server.services.storage.sweep();
  const [reply] = await once(upload.end('\r\n--edge--\r\n'), 'response');
  await community.diskHolds(kept.id, JSON.parse(Buffer.concat(await reply.toArray())).id);
});

test('a file lists and downloads under its own name, byte for byte', async () => {
  const { admin, folder } = await setUp();
  const [name, bytes] = ['令和8年度 総会資料①.pdf', randomBytes(200_000)];
  const { body: uploaded } = await folder.upload(bytes, { name });
  const [file] = (await admin.ok.get(folder.files)).items;
  assert.deepEqual(uploaded, file);
  assert.deepEqual([file.folderId, file.storageKey, file.uploaderId], [folder.id, file.id, admin.id]);
  assert.deepEqual([file.name, file.sizeBytes, file.mimeType], [name, 200_000, 'application/pdf']);
  const download = await admin.get(`C/files/${file.id}`);
  assert.ok(download.bytes.equals(bytes));
  assert.ok(
    download.headers.get('Content-Disposition').endsWith(`filename*=UTF-8''${encodeURIComponent(name)}`),
  );
});

test('a name cannot hold a path, a line break or a change of direction', async () => {
  const { admin, folder } = await setUp();
  const { body: file } = await folder.upload('x', { fields: { fileName: '../a\\b\r\n"c"\u202efdp.exe' } });
  assert.equal(file.name, '.._a_b__"c"_fdp.exe');
  assert.equal((await admin.get(`C/files/${file.id}`)).status, 200);
});

test('HTML, SVG and scripts go out as inert downloads, whatever type they claim', async () => {
  const { admin, folder } = await setUp();
  const claims = {
    'a.html': 'text/html',
    'a.svg': 'image/svg+xml',
    'a.xhtml': 'application/xhtml+xml',
    'a.xml': 'text/xml',
    'a.js': 'text/javascript',
    'a.png': 'image/png',
  };
  for (const [name, type] of Object.entries(claims)) {
    const { body: file } = await folder.upload('<svg onload="alert(1)"/>', { name, type });
    const { headers } = await admin.get(`C/files/${file.id}`);
    assert.equal(headers.get('Content-Type'), 'application/octet-stream', name);
    assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
    assert.match(headers.get('Content-Disposition'), /^attachment;/);
    assert.match(headers.get('Content-Security-Policy'), /^sandbox;/);
  }
});

test('a photo loses its location, whatever it is called', async () => {
  const { admin, folder } = await setUp();
  const { body: file } = await folder.upload(await photoWithLocation().toBuffer(), { name: 'scan.pdf' });
  assert.equal(file.mimeType, 'image/jpeg');
  const { bytes } = await admin.get(`C/files/${file.id}`);
  assert.equal(bytes.length, file.sizeBytes);
  assert.ok(!bytes.includes(PLACE));
});

test('a stop just after a refused upload still erases it', async () => {
  const { id, folder } = await setUp(1);
  assertRefused(await folder.upload('12'), 413, 'storage_full');
  await server.restart(async (stopped) =>
    assert.deepEqual(await stopped.db.column('SELECT id FROM loose_files WHERE community_id = $1', [id]), []),
  );
});
