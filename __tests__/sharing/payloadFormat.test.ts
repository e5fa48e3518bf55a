import {
  assertWithinLimits,
  createSnapshot,
  parsePayload,
} from '../../src/sharing/utils/payloadFormat';
import fixture from '../fixtures/sharePayloadV1.json';
import {
  buildBlock,
  buildCustomExercise,
  buildItem,
  buildSingle,
  buildWorkout,
  getBuiltIn,
} from '../support/builders';
import { buildPayloadOf, toPayload } from './sharingSupport';

test('a payload has only the workout’s content', () => {
  const payload = toPayload(
    buildWorkout({ generatorParams: { style: 'hiit' } }),
  );

  expect(Object.keys(payload)).toEqual([
    'version',
    'name',
    'color',
    'blocks',
    'exercises',
  ]);
});

test('a repeated exercise is embedded once', () => {
  const payload = buildPayloadOf(getBuiltIn('plank'), getBuiltIn('plank'));

  expect(payload.exercises).toMatchObject([{ name: 'Plank' }]);
});

describe('createSnapshot', () => {
  const getSnapshot = (changes?) =>
    createSnapshot(toPayload(buildWorkout(changes)));

  test('ignores ids and timestamps', () => {
    expect(getSnapshot({ updatedAt: 5 })).toBe(getSnapshot());
  });

  test('changes with a target', () => {
    const blocks = [buildSingle('barbell-back-squat', [{ reps: 11 }])];

    expect(getSnapshot({ blocks })).not.toBe(getSnapshot());
  });

  test.each([{ notes: 'New note' }, { photoFileName: 'new.jpg' }])(
    'changes with %j on a custom exercise',
    changes => {
      const exercise = buildCustomExercise();

      expect(
        createSnapshot(buildPayloadOf({ ...exercise, ...changes })),
      ).not.toBe(createSnapshot(buildPayloadOf(exercise)));
    },
  );
});

describe('assertWithinLimits', () => {
  test('names the limit of 1 MB', () => {
    const items = Array(4).fill(
      buildItem('plank', Array(20).fill({ timeSec: 30 })),
    );
    const blocks = Array(200).fill(buildBlock('superset', items));

    expect(() =>
      assertWithinLimits(toPayload(buildWorkout({ blocks }))),
    ).toThrow('up to 1 MB');
  });

  test('names the limit of 100 photos', () => {
    const exercises = Array.from({ length: 101 }, () =>
      buildCustomExercise({ photoFileName: 'a.jpg' }),
    );

    expect(() => assertWithinLimits(buildPayloadOf(...exercises))).toThrow(
      'up to 100 photos',
    );
  });
});

describe('parsePayload', () => {
  test('asks for an update for a newer version of any shape', () => {
    expect(() => parsePayload({ version: 2, program: [] })).toThrow(
      'newer version of Repertoire',
    );
  });

  test.each([
    'https://example.com/media/7b0f6f0e-3c1a-4d52-9a57-2f4c8e1d6b90',
    '.example.com/media/7b0f6f0e-3c1a-4d52-9a57-2f4c8e1d6b90',
    '/media/../health',
  ])('refuses the photoUrl %s', photoUrl => {
    const exercises = fixture.exercises.map(exercise => ({
      ...exercise,
      photoUrl,
    }));

    expect(() => parsePayload({ ...fixture, exercises })).toThrow(
      'couldn’t be read',
    );
  });
});
