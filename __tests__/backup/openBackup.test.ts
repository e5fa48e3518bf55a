import { createPickedFile } from '../../dev/fakes/fakeFiles';
import { openBackup } from '../../src/backup/operations/openBackup';
import { createPopulatedDevice } from './populatedDevice';
import {
  createDevice,
  exportZip,
  openZip,
  readDeviceState,
  restoreZip,
} from './testDevice';
import { createZip, editJsonText, readZipText } from './zipEdits';

const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02';
const FLAGS_OFFSET = 8;
const UNPACKED_SIZE_OFFSET = 24;

let zipBytes;
let jsonText;
let exportedState;

beforeAll(async () => {
  const device = await createPopulatedDevice();
  zipBytes = await exportZip(device);
  jsonText = await readZipText(zipBytes, 'backup.json');
  exportedState = await readDeviceState(device);
});

async function readRestoredState(bytes) {
  const device = await createDevice();
  await restoreZip(device, bytes);
  return readDeviceState(device);
}

function reverseKeys(_key, value) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function indentJson(text) {
  return JSON.stringify(JSON.parse(text), null, 2);
}

/** Sets the size that the ZIP's directory declares for backup.json. */
function declareUnpackedSize(byteCount) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(
    byteCount,
    bytes.indexOf(DIRECTORY_RECORD_SIGNATURE) + UNPACKED_SIZE_OFFSET,
  );
  return bytes;
}

describe('restores the same data', () => {
  test.each([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['indentation', indentJson],
    ['CRLF line endings', text => indentJson(text).replaceAll('\n', '\r\n')],
    [
      'another key order',
      text => JSON.stringify(JSON.parse(text, reverseKeys)),
    ],
  ])('from a backup.json saved with %s', async (_name, editText) => {
    const bytes = await editJsonText(zipBytes, editText);

    expect(await readRestoredState(bytes)).toEqual(exportedState);
  });

  test('from an export that macOS zipped again', async () => {
    const bytes = await createZip(
      {
        '__MACOSX/Mön export/._backup.json': 'resource fork',
        '__MACOSX/Mön export/photos/._sled.jpg': 'resource fork',
        'Mön export/.DS_Store': 'metadata',
        'Mön export/backup.json': jsonText,
        'Mön export/photos/sled.jpg': 'sled photo',
      },
      { compression: 'DEFLATE', streamFiles: true, platform: 'UNIX' },
    );

    expect(await readRestoredState(bytes)).toEqual(exportedState);
  });

  test('from a ZIP with backslashes in its paths', async () => {
    const bytes = await createZip({
      'export\\backup.json': jsonText,
      'export\\photos\\sled.jpg': 'sled photo',
    });

    expect(await readRestoredState(bytes)).toEqual(exportedState);
  });
});

test('counts the photos that the ZIP lacks', async () => {
  const opened = await openZip(await createZip({ 'backup.json': jsonText }));

  expect(opened.missingPhotoCount).toBe(1);
});

test.each([
  ['a file that is no ZIP', () => Buffer.from(jsonText)],
  ['a ZIP without backup.json', () => createZip({ 'notes.txt': 'Hello' })],
  [
    'another app’s backup.json',
    () => createZip({ 'backup.json': '{"version":9}' }),
  ],
])('refuses %s as foreign', async (_name, createBytes) => {
  await expect(openZip(await createBytes())).rejects.toThrow(
    'This file isn’t a Repertoire backup.',
  );
});

test('refuses a video as foreign without reading it', async () => {
  const file = {
    ...createPickedFile(Buffer.from('\0\0\0\x18ftypmp42')),
    readBytes: jest.fn(),
  };

  await expect(openBackup(file, jest.fn())).rejects.toThrow(
    'This file isn’t a Repertoire backup.',
  );
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a foreign ZIP without verifying its checksums', async () => {
  const bytes = Buffer.from(await createZip({ 'notes.txt': 'Hello' }));
  bytes[bytes.indexOf('Hello')] ^= 1;

  await expect(openZip(bytes)).rejects.toThrow(
    'This file isn’t a Repertoire backup.',
  );
});

test('refuses a ZIP with two backups', async () => {
  const bytes = await createZip({
    'old/backup.json': jsonText,
    'new/backup.json': jsonText,
  });

  await expect(openZip(bytes)).rejects.toThrow('more than one backup');
});

test('refuses an encrypted ZIP', async () => {
  const bytes = Buffer.from(zipBytes);
  bytes[bytes.indexOf(DIRECTORY_RECORD_SIGNATURE) + FLAGS_OFFSET] |= 1;

  await expect(openZip(bytes)).rejects.toThrow('This ZIP file has a password.');
});

test.each([0, 2, 1000, -1])(
  'refuses a file truncated at offset %d',
  async offset => {
    await expect(openZip(zipBytes.slice(0, offset))).rejects.toThrow(
      'This file is incomplete',
    );
  },
);

test.each([
  ['backup.json', 'Leg day'],
  ['logs.csv', 'Start time'],
  ['a photo', 'sled photo'],
  ['the directory', DIRECTORY_RECORD_SIGNATURE],
])('refuses a flipped bit in %s', async (_name, content) => {
  const bytes = Buffer.from(zipBytes);
  bytes[bytes.indexOf(content)] ^= 1;

  await expect(openZip(bytes)).rejects.toThrow('This file is damaged');
});

test('refuses a file over 500 MB without reading it', async () => {
  const file = {
    ...createPickedFile(zipBytes),
    byteCount: 500_000_001,
    readBytes: jest.fn(),
  };

  await expect(openBackup(file, jest.fn())).rejects.toThrow(
    'up to 500 MB unpacked',
  );
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a small file that unpacks to over 500 MB', async () => {
  await expect(openZip(declareUnpackedSize(500_000_001))).rejects.toThrow(
    'up to 500 MB unpacked',
  );
});

test('refuses an entry that is larger than it declares', async () => {
  await expect(openZip(declareUnpackedSize(10))).rejects.toThrow(
    'This file is damaged',
  );
});
