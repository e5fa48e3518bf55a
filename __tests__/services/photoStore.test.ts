import { Directory, Paths } from 'expo-file-system';
import { photoStore } from '../../src/services/photoStore';

// jest-expo backs expo-file-system with the package's own in-memory mock.
afterEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) {
    directory.delete();
  }
});

test('resolves a file name in the document directory', () => {
  expect(photoStore.getUri('sled.jpg')).toBe(
    `${Paths.document.uri}photos/sled.jpg`,
  );
});

test('reads the bytes that were written', async () => {
  await photoStore.writePhoto('sled.jpg', Uint8Array.of(1, 2, 3));

  expect(await photoStore.readPhoto('sled.jpg')).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

test('lists no file before the first photo', async () => {
  expect(await photoStore.listFileNames()).toEqual([]);
});

test('deletes only the named photo', async () => {
  await photoStore.writePhoto('sled.jpg', Uint8Array.of(1));
  await photoStore.writePhoto('tyre.jpg', Uint8Array.of(2));

  await photoStore.deletePhoto('sled.jpg');

  expect(await photoStore.listFileNames()).toEqual(['tyre.jpg']);
});

test('ignores the deletion of a missing photo', async () => {
  await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
