import { screen } from '@testing-library/react-native';
import { saveExercise } from '../../src/exercises/repositories/exerciseRepository';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  getDatabase,
  launchApp,
  pressButton,
  relaunchApp,
} from '../support/appDriver';
import {
  buildCustomExercise,
  buildSingle,
  buildWorkout,
} from '../support/builders';
import { createTestServices } from '../support/testServices';
import { completeSignIn, failNextCall } from './screenActions';
import { SENDER_PHOTO, storeAccount } from './sharingSupport';

const SLED_PUSH = buildCustomExercise({ photoFileName: 'sled.jpg' });
const WORKOUT = buildWorkout({
  blocks: [buildSingle('plank'), buildSingle(SLED_PUSH)],
});
const FIRST_CODE_LABEL = 'Share code: K 7 P 2 Q 2';

let services;
let token;

beforeEach(async () => {
  services = createTestServices();
  token = await storeAccount(services);
  await services.photoStore.writePhoto('sled.jpg', SENDER_PHOTO);
  await launchApp({
    services,
    async seed(transaction) {
      await saveExercise(transaction, SLED_PUSH);
      await saveWorkout(transaction, WORKOUT);
    },
  });
});

async function openShareScreen() {
  await pressButton('Options for Leg day');
  await pressButton('Share');
}

async function publishWorkout() {
  await openShareScreen();
  await pressButton('Publish');
}

async function publishAndChangeWorkout() {
  await publishWorkout();
  await saveWorkout(await getDatabase(services), {
    ...WORKOUT,
    blocks: [buildSingle('plank')],
  });
  await relaunchApp(services);
  await openShareScreen();
}

async function revokeCode() {
  await pressButton('Revoke');
  await pressButton('Revoke code');
}

test('says what will be sent', async () => {
  await openShareScreen();

  for (const text of [
    '2 blocks',
    'With your instructions and notes: Sled push',
    '1 photo',
    'Never shared',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('opens the system share with the new code and its link', async () => {
  await publishWorkout();

  expect(services.textSharing.store.getState().sharedMessages).toEqual([
    'Try my workout “Leg day” in Repertoire.\nImport code: K7P2Q2\nrepertoire://import/K7P2Q2',
  ]);
});

test('copies the code', async () => {
  await publishWorkout();

  await pressButton('Copy');

  expect(await services.textSharing.readClipboard()).toBe('K7P2Q2');
});

test('remembers the code of an unchanged workout after a restart', async () => {
  await publishWorkout();

  await relaunchApp(services);
  await openShareScreen();

  expect(await screen.findByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText(/has changed/)).toBeNull();
});

test('says when the workout has changed since publishing', async () => {
  await publishAndChangeWorkout();

  expect(
    await screen.findByText(/has changed since you published/),
  ).toBeOnTheScreen();
});

test('does not offer to send the code of an earlier version', async () => {
  await publishAndChangeWorkout();
  await screen.findByLabelText(FIRST_CODE_LABEL);

  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
});

test('publishes a changed workout under a new code', async () => {
  await publishAndChangeWorkout();

  await pressButton('Publish new code');

  expect(screen.getByLabelText('Share code: K 7 P 2 Q 3')).toBeOnTheScreen();
});

test('revokes the code', async () => {
  await publishWorkout();

  await revokeCode();

  expect(await services.shareApi.listShares(token)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('keeps the code when revoking fails', async () => {
  await publishWorkout();
  failNextCall(services, 'revokeShare', 'offline');

  await revokeCode();

  expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen();
});

test('forgets a code that another device revoked', async () => {
  await publishWorkout();
  await services.shareApi.revokeShare(token, 'K7P2Q2');

  await relaunchApp(services);
  await openShareScreen();

  expect(
    await screen.findByRole('button', { name: 'Publish' }),
  ).toBeOnTheScreen();
});

test.each([
  ['offline', 'Connect to share'],
  ['unconfigured', /Sharing isn’t available/],
])('explains on opening that the app is %s', async (reason, expectedText) => {
  failNextCall(services, 'checkHealth', reason);

  await openShareScreen();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['publishShare', 'offline', 'Connect to share'],
  ['uploadPhoto', 'photoQuotaExceeded', /space for shared photos is full/],
])(
  'explains that %s failed with %s',
  async (methodName, reason, expectedText) => {
    failNextCall(services, methodName, reason);

    await publishWorkout();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('names the exercise whose photo is missing', async () => {
  await services.photoStore.deletePhoto('sled.jpg');

  await publishWorkout();

  expect(
    screen.getByText(/photo of “Sled push” couldn’t be read/),
  ).toBeOnTheScreen();
});

describe('after a 401', () => {
  beforeEach(async () => {
    await services.shareApi.signOut(token);
    await publishWorkout();
  });

  test('deletes the token', async () => {
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('publishes once the user has signed in again', async () => {
    await completeSignIn();

    expect(await screen.findByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen();
  });

  test('offers Publish again if the user does not sign in', async () => {
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Publish' }),
    ).toBeEnabled();
  });
});
