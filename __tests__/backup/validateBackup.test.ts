import { createPopulatedDevice, LEG_DAY, SLED_PUSH } from './populatedDevice';
import { exportZip, openZip } from './testDevice';
import { editBackup, editJsonText, WEIGHT_INDEX } from './zipEdits';

let zipBytes;

beforeAll(async () => {
  zipBytes = await exportZip(await createPopulatedDevice());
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
