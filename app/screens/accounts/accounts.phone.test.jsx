import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { layOutLists, linking, openApp, press } from '../../testing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const entry = {
  id: 'e1',
  date: '2026-04-10',
  amount: 2000,
  category: '雑費',
  memo: '<茶菓子>',
  createdAt: '',
};
const routes = {
  'POST C/expenses': entry,
  'GET C/statement': ({ params }) => ({
    ...params,
    categories: [{ category: '雑費', subtotal: 2000, expenses: [entry] }],
    total: 2000,
  }),
};

/** The picker gives a photo this wide. Each saved copy is named after its width and format. */
function offerPhoto(launch, width) {
  launch.mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC' }] });
  const imageOf = (size) => ({
    ...size,
    resize: imageOf,
    renderAsync: async () => imageOf(size),
    saveAsync: async ({ format }) => ({ uri: `file:///${size.width}.${format}` }),
    release() {},
  });
  ImageManipulator.manipulate.mockReturnValue(imageOf({ width }));
}

async function saveEntry(requests) {
  fireEvent.changeText(screen.getByLabelText('金額（円）'), '２０００');
  fireEvent.changeText(screen.getByLabelText('費目'), '雑費');
  await press('保存');
  await screen.findByRole('button', { name: '前の年度' });
  return requests.find(({ route }) => route === 'POST C/expenses').body;
}

test.each([
  ['カメラで撮る', 4032, 1600, launchCameraAsync],
  ['写真から選ぶ', 900, 900, launchImageLibraryAsync],
])('%s uploads a %i px photo as a %i px JPEG', async (label, width, sentWidth, launch) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  offerPhoto(launch, width);
  const requests = await openApp('C/accounts/new', { routes });
  await press(label);
  await screen.findByRole('button', { name: '領収書を外す' });
  const form = await saveEntry(requests);
  expect(form.getAll('amount')).toEqual(['2000']);
  expect(form.getAll('receipt')).toEqual([
    { uri: `file:///${sentWidth}.jpeg`, name: 'IMG_1.jpg', type: 'image/jpeg' },
  ]);
});

test.each(['カメラで撮る', '写真から選ぶ'])(
  '%s, when denied, offers settings or going without',
  async (label) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    linking.openSettings.mockClear();
    const requests = await openApp('C/accounts/new', { routes });
    await press(label);
    await press('設定を開く');
    expect(linking.openSettings).toHaveBeenCalledTimes(1);
    await press('スキップ');
    expect(screen.queryByText('設定を開く')).toBeNull();
    expect(await saveEntry(requests)).toMatchObject({ amount: 2000, category: '雑費' });
  },
);

test('the statement is printed to an A4 PDF and shared under its own name', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  printed.create();
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await openApp('C/accounts?from=2026-04-01&to=2027-03-31', { routes });
  await screen.findByText('2026年度');
  layOutLists();
  await press('会計報告書を作成');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const html = expect.stringMatching(/&#60;茶菓子&#62;[^]*支出合計[^]*¥2,000/);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html, width: 595, height: 842 }));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(decodeURIComponent(uri)).toMatch(/\/2026年度 会計報告書 さくら小学校PTA\.pdf$/);
  expect([mimeType, await new File(uri).text(), printed.exists]).toEqual(['application/pdf', '%PDF', false]);
});

test('an entry cannot be saved while its receipt is still being shrunk', async () => {
  offerPhoto(launchImageLibraryAsync, 4032);
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => new Promise(() => {}) });
  await openApp('C/accounts/new', { routes });
  await press('写真から選ぶ');
  await waitFor(() => expect(screen.getByRole('button', { name: '保存' })).toBeDisabled());
});

if (Platform.OS === 'android')
  test('a receipt that was taken while Android ended the app comes back in its form', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockClear().mockReturnValue(new Promise(() => {}));
    await openApp('C/accounts/new', { routes });
    await press('カメラで撮る');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    screen.unmount();

    offerPhoto(getPendingResultAsync, 900);
    const requests = await openApp('/', { routes });
    await screen.findByRole('button', { name: '領収書を外す' });
    expect((await saveEntry(requests)).getAll('receipt')).toMatchObject([{ uri: 'file:///900.jpeg' }]);
  });
