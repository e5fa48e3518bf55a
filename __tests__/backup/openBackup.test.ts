import { openBackup } from '../../src/backup/operations/openBackup';
import { createPopulatedDevice, LEG_DAY, SLED_PUSH } from './populatedDevice';
import {
  createDevice,
  exportZip,
  openZip,
  readDeviceState,
  restoreZip,
} from './testDevice';
import {
  createZip,
  editBackup,
  editJsonText,
  readZipText,
  WEIGHT_INDEX,
} from './zipEdits';

const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02';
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
])('refuses a flipped bit in %s', async (_name, content) => {
  const bytes = Buffer.from(zipBytes);
  bytes[bytes.indexOf(content)] ^= 1;

  await expect(openZip(bytes)).rejects.toThrow('This file is damaged');
});

test('refuses a file over 500 MB without reading it', async () => {
  const file = { byteCount: 500_000_001, readBytes: jest.fn() };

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

test('refuses a newer version, whatever its fields', async () => {
  const bytes = await editJsonText(
    zipBytes,
    () => '{"format":"repertoire-backup","version":2}',
  );

  await expect(openZip(bytes)).rejects.toThrow(
    'made by a newer version of Repertoire',
  );
});

test.each([
  ['JSON', text => text.slice(0, -1)],
  ['UTF-8 text', text => Buffer.from(text.replace('Leg', 'Lég'), 'latin1')],
])('refuses a backup.json that is not %s', async (formatName, editText) => {
  await expect(openZip(await editJsonText(zipBytes, editText))).rejects.toThrow(
    `backup.json isn’t valid ${formatName}.`,
  );
});

async function expectRefusal(mutateBackup, message) {
  await expect(
    openZip(await editBackup(zipBytes, mutateBackup)),
  ).rejects.toThrow(message);
}

test.each([
  [
    'sessions[1].sets[0][3]',
    backup => (backup.sessions[1].sets[0][WEIGHT_INDEX] = 1001),
  ],
  ['sessions[0].sets[0]', backup => backup.sessions[0].sets[0].push(1)],
  ['sessions[0].state', backup => (backup.sessions[0].state = 'running')],
  ['workouts[0].blocks', backup => (backup.workouts[0].blocks = [])],
  ['exportedAt', backup => (backup.exportedAt = 9e15)],
  ['schedules', backup => delete backup.schedules],
])('names the invalid field %s', async (field, mutateBackup) => {
  await expectRefusal(mutateBackup, `${field} is missing or not valid.`);
});

test.each(['../sled.jpg', '..\\sled.jpg', '/sled.jpg', 'a/../../b.jpg', '..'])(
  'refuses the photo name %s',
  async fileName => {
    await expectRefusal(
      backup => (backup.exercises[1].photoFileName = fileName),
      'exercises[1].photoFileName',
    );
  },
);

test.each([
  ['exercise', backup => backup.exercises],
  ['workout', backup => backup.workouts],
  ['block', backup => backup.workouts[0].blocks],
  ['schedule', backup => backup.schedules],
  ['session', backup => backup.sessions],
  ['preference for exercise', backup => backup.exercisePreferences],
  ['tracked exercise', backup => backup.trackedExercises],
])('refuses a duplicate %s', async (noun, getRows) => {
  await expectRefusal(
    backup => getRows(backup).push(getRows(backup)[0]),
    new RegExp(`the ${noun} .+ appears twice`),
  );
});

test('refuses a duplicate block item', async () => {
  await expectRefusal(
    ({ workouts: [{ blocks }] }) =>
      blocks.push({ ...blocks[0], id: LEG_DAY.id }),
    /the block item .+ appears twice/,
  );
});

test.each([
  ['exercise', SLED_PUSH.id, backup => backup.exercises.pop()],
  ['workout', LEG_DAY.id, backup => backup.workouts.pop()],
])('refuses a reference to a missing %s', async (noun, id, mutateBackup) => {
  await expectRefusal(mutateBackup, `the ${noun} ${id} is used but missing.`);
});
