import Papa from 'papaparse';
import { saveExercise } from '../../src/exercises/repositories/exerciseRepository';
import { buildCustomExercise, getBuiltIn } from '../support/builders';
import { logSession } from '../support/logBuilders';
import { storeJson, US_SETTINGS } from './populatedDevice';
import { createDevice, exportZip } from './testDevice';
import { readZipText } from './zipEdits';

let device;

beforeEach(async () => {
  device = await createDevice();
});

async function exportSession(sets, overrides = {}) {
  await logSession(device.database, '2027-01-04T18:00', sets, overrides);
  return readZipText(await exportZip(device), 'logs.csv');
}

async function exportFirstRow(sets, overrides = {}) {
  return Papa.parse(await exportSession(sets, overrides), { header: true })
    .data[0];
}

test('has a byte-order mark, a header and one CRLF line per set', async () => {
  const csv = await exportSession(
    [
      { reps: 5, weight: 62.5 },
      { exercise: getBuiltIn('plank'), timeSec: 45 },
      { reps: 0, weight: 65 },
    ],
    { notes: 'Felt good' },
  );

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDate,Start time,Workout,Exercise,Set,Reps,Weight (kg),Time (s),Distance (km),Session duration (s),Session notes',
    '2027-01-04,18:00,"Push day","Barbell bench press",1,5,62.5,,,1800,"Felt good"',
    '2027-01-04,18:00,"Push day","Plank",1,,,45,,,',
    '2027-01-04,18:00,"Push day","Barbell bench press",2,0,65,,,,',
    '',
  ]);
});

test('uses the units of the settings', async () => {
  await storeJson(device, 'settings', US_SETTINGS);

  expect(
    await exportFirstRow([{ weight: 61.23496995, distance: 4.9889664 }]),
  ).toMatchObject({
    'Weight (lb)': '135',
    'Distance (mi)': '3.1',
  });
});

test('has a row for a session without sets', async () => {
  expect(await exportSession([])).toContain(
    '\r\n2027-01-04,18:00,"Push day",,,,,,,1800,\r\n',
  );
});

test('keeps commas, quotes, line breaks and accents in one cell', async () => {
  const notes = 'Björn said "slower",\nso 3 s down 💪';

  expect((await exportFirstRow([], { notes }))['Session notes']).toBe(notes);
});

test('quotes a semicolon, which some spreadsheets take for a delimiter', async () => {
  expect(await exportSession([], { notes: 'Tired; knee sore' })).toContain(
    ',"Tired; knee sore"\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '5/3/1', '21-15-9', '007'])(
  'keeps the workout name %s as text',
  async workoutName => {
    expect((await exportFirstRow([], { workoutName })).Workout).toBe(
      `'${workoutName}`,
    );
  },
);

test('keeps an exercise name that is a formula as text', async () => {
  const exercise = buildCustomExercise({ name: '=1+1' });
  await saveExercise(device.database, exercise);

  expect((await exportFirstRow([{ exercise, reps: 1 }])).Exercise).toBe(
    "'=1+1",
  );
});

test('keeps multi-line notes that start with a formula as text', async () => {
  const row = await exportFirstRow([], { notes: '- warm up\n- stretch' });

  expect(row['Session notes']).toBe("'- warm up\n- stretch");
});
