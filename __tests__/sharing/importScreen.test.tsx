import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveExercise } from '../../src/exercises/repositories/exerciseRepository';
import { formatShareMessage } from '../../src/sharing/utils/shareMessage';
import { listWorkouts } from '../../src/workouts/repositories/workoutRepository';
import {
  enterText,
  getDatabase,
  launchApp,
  pressButton,
  pressControl,
} from '../support/appDriver';
import { buildCustomExercise, getBuiltIn } from '../support/builders';
import { listCustomExercises } from '../support/libraryDriver';
import { createTestServices } from '../support/testServices';
import { failNextCall } from './screenActions';
import { buildPayloadOf, publishFromSender } from './sharingSupport';

const PAYLOAD = buildPayloadOf(
  getBuiltIn('plank'),
  buildCustomExercise({ notes: 'Their note', photoFileName: 'sled.jpg' }),
);

let services;

beforeEach(async () => {
  services = createTestServices();
  await publishFromSender(services, PAYLOAD);
});

async function previewCode(input = 'K7P2Q2') {
  await launchApp({ services });
  await pressButton('Import code');
  await enterText('Workout code', input);
  await pressButton('Preview');
}

async function expectPreview() {
  expect(
    await screen.findByRole('heading', { name: 'Leg day' }),
  ).toBeOnTheScreen();
}

test('saves a copy without sign-in, and shows it in the list', async () => {
  await previewCode('k7p 2q2');

  await pressButton('Save copy');

  expect(
    await screen.findByRole('button', { name: 'Start Leg day' }),
  ).toBeOnTheScreen();
});

test('stores nothing for a preview', async () => {
  await previewCode();

  await pressButton('Back');

  expect(await listWorkouts(await getDatabase(services))).toEqual([]);
});

test('marks only the exercise that the library lacks as new', async () => {
  await previewCode();

  expect(await screen.findAllByText('New')).toHaveLength(1);
});

test('previews a pasted message at once', async () => {
  await services.textSharing.writeClipboard(
    formatShareMessage('Leg day', 'K7P2Q2'),
  );
  await launchApp({ services });
  await pressButton('Import code');

  await pressButton('Paste');

  await expectPreview();
});

test('previews the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('repertoire://import/K7P2Q2');

  await launchApp({ services });

  await expectPreview();
});

test('previews a link that is opened while the app runs', async () => {
  Linking.addEventListener.mockClear();
  await launchApp({ services });

  act(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({ url: 'repertoire://import/K7P2Q2' });
    }
  });

  await expectPreview();
});

test.each([
  ['AAAAAA', 'Code not found'],
  ['K7P2Q0', /never 0, O, 1, I or L/],
])('explains why %s has no preview', async (input, expectedText) => {
  await previewCode(input);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('previews after Retry once the connection is back', async () => {
  failNextCall(services, 'fetchPayload', 'offline');
  await previewCode();

  await pressButton('Retry');

  await expectPreview();
});

test('asks for an app update for a newer payload', async () => {
  await previewCode(
    await publishFromSender(services, { ...PAYLOAD, version: 2 }),
  );

  expect(screen.getByText(/Update the app to import it/)).toBeOnTheScreen();
});

test('reports a failed photo and still offers Save copy', async () => {
  failNextCall(services, 'downloadPhoto', 'offline');

  await previewCode();

  expect(
    screen.getByText(/Couldn’t download the photo of Sled push/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save copy' })).toBeEnabled();
});

test('saves a failed photo after Retry', async () => {
  failNextCall(services, 'downloadPhoto', 'offline');
  await previewCode();

  await pressButton('Retry');
  await pressButton('Save copy');

  expect(await services.photoStore.listFileNames()).toHaveLength(1);
});

test('keeps the preview when Retry fails', async () => {
  failNextCall(services, 'downloadPhoto', 'offline');
  await previewCode();
  failNextCall(services, 'fetchPayload', 'offline');

  await pressButton('Retry');

  expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save copy' })).toBeEnabled();
});

describe('with an own exercise that differs', () => {
  async function listCustomNotes() {
    const exercises = await listCustomExercises(services);
    return exercises.map(exercise => exercise.notes);
  }

  beforeEach(async () => {
    await saveExercise(
      await getDatabase(services),
      buildCustomExercise({ notes: 'My note' }),
    );
    await previewCode();
  });

  test('keeps its notes by default', async () => {
    await pressButton('Save copy');

    expect(await listCustomNotes()).toEqual(['My note']);
  });

  test('adds the photo that it lacks by default', async () => {
    await pressButton('Save copy');

    expect(await services.photoStore.listFileNames()).toHaveLength(1);
  });

  test('adds no photo when Update photo is switched off', async () => {
    await pressControl('switch', /Update photo/);
    await pressButton('Save copy');

    expect(await services.photoStore.listFileNames()).toEqual([]);
  });

  test('replaces its notes with Update notes', async () => {
    await pressControl('switch', /Update notes/);
    await pressButton('Save copy');

    expect(await listCustomNotes()).toEqual(['Their note']);
  });
});
