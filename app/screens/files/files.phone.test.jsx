import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { fileReply, layOutLists, listOf, openApp, press, refusal } from '../../testing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const name = '令和8年度 総会資料①.pdf';
const file = { id: 'p1', name, mimeType: 'application/pdf', sizeBytes: 4, createdAt: '2027-01-05T01:00:00Z' };
const routes = {
  'GET C/folders': listOf({ id: 'f1', parentId: null, name: '総会', access: 'all', fileCount: 1 }),
  'GET C/folders/f1/files': listOf(file),
  'POST C/folders/f1/files': file,
  'GET C/files/p1': fileReply(name, 'application/pdf', '%PDF'),
};

async function openFolderAndPress(label) {
  const requests = await openApp('C/files/f1', { routes });
  await screen.findByRole('button', { name: 'アップロード' });
  layOutLists();
  // A list takes no touches until its rows have been measured.
  const row = await screen.findByRole('button', { name });
  await fireEventAsync(row, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 76 } } });
  fireEvent.press(screen.getByRole('button', { name: label }));
  return () => requests.filter(({ route }) => route === 'POST C/folders/f1/files');
}

const offerDocument = (size) =>
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///picked.pdf', name, mimeType: 'application/pdf', size }],
  });

test('a picked document is sent from where it lies, with its name', async () => {
  offerDocument(LIMITS.fileBytes);
  const uploads = await openFolderAndPress('アップロード');
  await screen.findByText(`${name}をアップロードしました。`);
  const [{ body }] = uploads();
  expect(body.getAll('fileName')).toEqual([name]);
  expect(body.getAll('file')).toEqual([{ uri: 'file:///picked.pdf', name, type: 'application/pdf' }]);
});

test('a document over 25 MB is refused before anything is sent', async () => {
  offerDocument(LIMITS.fileBytes + 1);
  const uploads = await openFolderAndPress('アップロード');
  await screen.findByText('ファイルは1つにつき25 MBまでです。');
  expect(uploads()).toEqual([]);
});

test('a download is written to the device and shared, and goes with the signed-in screens', async () => {
  await openFolderAndPress(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const saved = new File(shareAsync.mock.calls[0][0]);
  expect([decodeURIComponent(saved.name), await saved.text()]).toEqual([name, '%PDF']);
  screen.unmount();
  expect(saved.exists).toBe(false);
});

test('a full device is reported', async () => {
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await openFolderAndPress(name);
  expect(await screen.findByText(/この端末に保存できませんでした/)).toBeOnTheScreen();
  write.mockRestore();
});

function copyInCache(folder) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const copy = new File(Paths.cache, folder, 'copy');
  copy.create({ overwrite: true });
  return copy;
}

test("the pickers' copies go after an upload, and the rest with the signed-in screens", async () => {
  const [picked, ...left] = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(copyInCache);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name, size: 4 }] });
  await openFolderAndPress('アップロード');
  await screen.findByText(`${name}をアップロードしました。`);
  expect([picked, ...left].map(({ exists }) => exists)).toEqual([false, true, true]);
  left.push(copyInCache('DocumentPicker'));
  screen.unmount();
  expect(left.map(({ exists }) => exists)).toEqual([false, false, false]);
});

test('a file that is picked again after a lost reply is known as the same upload', async () => {
  offerDocument(4);
  const send = jest.fn(() => file).mockReturnValueOnce(refusal(502, 'unreachable'));
  await openApp('C/files/f1', { routes: { ...routes, 'POST C/folders/f1/files': send } });
  for (const times of [1, 2, 3]) {
    await press('アップロード');
    await waitFor(() => expect(send).toHaveBeenCalledTimes(times));
  }
  const [lost, again, another] = send.mock.calls.map(([{ body }]) => body.getAll('clientId')[0]);
  expect([again === lost, another === lost]).toEqual([true, false]);
});

test("a PDF opens in Android's viewer, and in the share sheet on iOS", async () => {
  const [viewing, sharing] = [
    startActivityAsync.mockClear().mockResolvedValueOnce({}),
    shareAsync.mockClear(),
  ];
  const [used, unused] = Platform.OS === 'android' ? [viewing, sharing] : [sharing, viewing];
  await openFolderAndPress(name);
  await waitFor(() => expect(used).toHaveBeenCalled());
  expect(unused).not.toHaveBeenCalled();
  for (const call of viewing.mock.calls)
    expect(call).toMatchObject(['android.intent.action.VIEW', { type: 'application/pdf', flags: 1 }]);
});
