import {
  listExercisePreferences,
  saveExercise,
} from '../../src/exercises/repositories/exerciseRepository';
import fixture from '../fixtures/sharePayloadV1.json';
import { buildCustomExercise, getBuiltIn } from '../support/builders';
import { createTestServices } from '../support/testServices';
import {
  buildPayloadOf,
  publishFromSender,
  SENDER_PHOTO,
} from './sharingSupport';
import { createRecipient } from './testRecipient';

const PLANK = getBuiltIn('plank');
const SLED_PUSH = buildCustomExercise({
  bodyParts: ['quads', 'glutes'],
  instructions: ['Their step'],
  notes: 'Their note',
  photoFileName: 'theirs.jpg',
});
const OWN_CONTENT = {
  instructions: ['My step'],
  notes: 'My note',
  photoFileName: 'mine.jpg',
};

let recipient;

beforeEach(async () => {
  recipient = await createRecipient(createTestServices().shareApi);
  await recipient.photoStore.writePhoto('mine.jpg', new Uint8Array([1, 2, 4]));
});

function publishExercises(...exercises) {
  return publishFromSender(recipient, buildPayloadOf(...exercises));
}

async function previewExercise(exercise) {
  const plan = await recipient.previewCode(await publishExercises(exercise));
  return plan.exerciseImports[0];
}

async function importExercise(exercise, selectedFields = []) {
  return recipient.importCode(await publishExercises(exercise), {
    [exercise.id]: selectedFields,
  });
}

/** Stores the recipient's own Sled push. */
async function saveOwnExercise(changes = {}) {
  const exercise = {
    ...SLED_PUSH,
    id: recipient.random.createId(),
    ...OWN_CONTENT,
    ...changes,
  };
  await saveExercise(recipient.database, exercise);
  return exercise;
}

test('imports the committed version 1 payload', async () => {
  const { workout } = await recipient.importCode(
    await publishFromSender(recipient, fixture),
  );

  const [sledPush] = await recipient.listCustomExercises();
  const squatId = getBuiltIn('barbell-back-squat').id;
  expect(workout).toMatchObject({
    name: 'Leg day',
    color: 'purple',
    blocks: [
      {
        phase: 'warmUp',
        items: [{ exerciseId: PLANK.id, sets: [{ timeSec: 30 }] }],
      },
      {
        kind: 'superset',
        items: [
          { exerciseId: squatId, sets: [{ weight: 60 }, { weight: 62.5 }] },
          { exerciseId: PLANK.id },
        ],
      },
      {
        kind: 'circuit',
        rounds: 3,
        items: [{ exerciseId: sledPush.id }, { exerciseId: squatId }],
      },
    ],
  });
});

describe('a new exercise', () => {
  test('creates an unknown built-in exercise as a custom one, once', async () => {
    const newerExercise = {
      ...PLANK,
      name: 'Moon plank',
      illustrationSlug: 'moon-plank',
    };

    await importExercise(newerExercise);
    await importExercise(newerExercise);

    expect(await recipient.listCustomExercises()).toMatchObject([
      { name: 'Moon plank', illustrationSlug: null },
    ]);
  });

  test('starts excluded from generation', async () => {
    await importExercise(SLED_PUSH);

    expect(await listExercisePreferences(recipient.database)).toMatchObject([
      { isExcluded: true },
    ]);
  });

  test('keeps its photo on the device', async () => {
    await importExercise(SLED_PUSH);

    const [{ photoFileName }] = await recipient.listCustomExercises();
    expect(await recipient.photoStore.readPhoto(photoFileName)).toEqual(
      SENDER_PHOTO,
    );
  });

  test('is saved without a photo that fails to download', async () => {
    jest
      .spyOn(recipient.shareApi, 'downloadPhoto')
      .mockRejectedValue(new Error('timeout'));

    const { failedPhotoCount } = await importExercise(SLED_PUSH);

    expect(failedPhotoCount).toBe(1);
    expect(await recipient.listCustomExercises()).toMatchObject([
      { photoFileName: null },
    ]);
  });

  test('does not overwrite the exercise that has its id', async () => {
    const ownExercise = await saveOwnExercise({
      id: SLED_PUSH.id,
      name: 'Renamed',
    });

    await importExercise(SLED_PUSH);

    expect(await recipient.listCustomExercises()).toContainEqual(ownExercise);
  });

  test('does not overwrite the photo that has its file name', async () => {
    await importExercise({ ...SLED_PUSH, photoFileName: 'mine.jpg' });

    expect(await recipient.photoStore.readPhoto('mine.jpg')).toEqual(
      new Uint8Array([1, 2, 4]),
    );
  });

  test('is rolled back when the workout fails to save', async () => {
    await recipient.database.run('DROP TABLE block_items');

    await expect(importExercise(SLED_PUSH)).rejects.toThrow('block_items');

    expect(await recipient.listCustomExercises()).toEqual([]);
  });
});

describe('a matched exercise', () => {
  test('offers each field that differs', async () => {
    await saveOwnExercise();

    expect((await previewExercise(SLED_PUSH)).changedFields).toEqual([
      'instructions',
      'notes',
      'photo',
    ]);
  });

  test('offers nothing on a second import', async () => {
    await importExercise(SLED_PUSH);

    expect(await previewExercise(SLED_PUSH)).toMatchObject({
      match: { name: 'Sled push' },
      changedFields: [],
    });
  });

  test('does not offer a photo that failed to download', async () => {
    await saveOwnExercise();
    jest
      .spyOn(recipient.shareApi, 'downloadPhoto')
      .mockRejectedValue(new Error('timeout'));

    expect((await previewExercise(SLED_PUSH)).changedFields).toEqual([
      'instructions',
      'notes',
    ]);
  });

  test('stays unchanged by default', async () => {
    const ownExercise = await saveOwnExercise();

    await importExercise(SLED_PUSH);

    expect(await recipient.listCustomExercises()).toEqual([ownExercise]);
  });

  test('stays included in generation', async () => {
    await importExercise(PLANK);

    expect(await listExercisePreferences(recipient.database)).toEqual([]);
  });

  test('changes only in the selected fields', async () => {
    const ownExercise = await saveOwnExercise();

    await importExercise(SLED_PUSH, ['notes']);

    expect(await recipient.listCustomExercises()).toEqual([
      { ...ownExercise, notes: 'Their note' },
    ]);
  });

  test('gets the sender’s photo if that is selected', async () => {
    await saveOwnExercise();

    await importExercise(SLED_PUSH, ['photo']);

    const [{ photoFileName }] = await recipient.listCustomExercises();
    expect(await recipient.photoStore.readPhoto(photoFileName)).toEqual(
      SENDER_PHOTO,
    );
  });

  test('keeps its photo if the new one cannot be stored', async () => {
    const ownExercise = await saveOwnExercise();
    jest
      .spyOn(recipient.photoStore, 'writePhoto')
      .mockRejectedValue(new Error('disk full'));

    await importExercise(SLED_PUSH, ['photo']);

    expect(await recipient.listCustomExercises()).toEqual([ownExercise]);
  });
});
