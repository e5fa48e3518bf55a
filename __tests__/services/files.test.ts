import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

/** Copies a file into the cache, as the native picker does. */
async function simulatePick() {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const file = new File(directory, 'picked.zip');
  await file.write(BYTES);
  return { canceled: false, assets: [{ uri: file.uri }] };
}

beforeEach(() => getDocumentAsync.mockImplementation(simulatePick));
afterEach(() => files.deleteTemporaryFiles());

test('shares a ZIP file from the cache directory', async () => {
  await files.shareZipFile('export.zip', BYTES);

  expect(shareAsync).toHaveBeenLastCalledWith(
    `${Paths.cache.uri}exports/export.zip`,
    {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    },
  );
});

test('leaves the shared file for the receiving app to read', async () => {
  await files.shareZipFile('export.zip', BYTES);

  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(BYTES);
});

test('keeps only the latest export', async () => {
  await files.shareZipFile('first.zip', BYTES);
  await files.shareZipFile('second.zip', BYTES);

  const entries = new Directory(Paths.cache, 'exports').list();
  expect(entries.map(entry => entry.name)).toEqual(['second.zip']);
});

test('offers files of every type', async () => {
  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*' });
});

test('returns the size and the bytes of the picked file', async () => {
  const file = await files.pickFile();

  expect([file.byteCount, await file.readBytes()]).toEqual([3, BYTES]);
});

test('reads the first bytes of the picked file', async () => {
  const file = await files.pickFile();

  expect(await file.readFirstBytes(2)).toEqual(Uint8Array.of(1, 2));
});

test('returns null if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('deletes the shared and the picked copy', async () => {
  await files.shareZipFile('export.zip', BYTES);
  await files.pickFile();

  await files.deleteTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});
