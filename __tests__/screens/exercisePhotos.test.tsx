import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { enterText, pressButton, relaunchApp } from '../support/appDriver';
import { buildCustomExercise } from '../support/builders';
import {
  launchLibrary,
  listCustomExercises,
  openExercise,
} from '../support/libraryDriver';

const PICKED_PHOTO = { status: 'picked', jpegBase64: 'AQID' };
const PICKED_BYTES = [1, 2, 3];
const STORED_BYTES = [9];

let services;

async function writeStoredPhoto(_transaction, { photoStore }) {
  await photoStore.writePhoto('stored.jpg', Uint8Array.from(STORED_BYTES));
}

/** The bytes of each custom exercise's photo, and the number of photo files. */
async function readPhotos() {
  const { photoStore } = services;
  const photos = [];
  for (const { photoFileName } of await listCustomExercises(services)) {
    photos.push(
      photoFileName && [...(await photoStore.readPhoto(photoFileName))],
    );
  }
  return { photos, fileCount: (await photoStore.listFileNames()).length };
}

async function killAppBehindCamera() {
  jest
    .spyOn(services.photoPicker, 'pickPhoto')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Take photo with camera');
  services.photoPicker.store.setState({ pendingResult: PICKED_PHOTO });
  await relaunchApp(services);
}

describe('a new exercise', () => {
  beforeEach(async () => {
    services = await launchLibrary();
    services.photoPicker.store.setState({ pickResult: PICKED_PHOTO });
    await pressButton('New exercise');
    await enterText('Name', 'Sled push');
  });

  test('stores the chosen photo', async () => {
    await pressButton('Choose photo from gallery');

    await pressButton('Save');

    expect(await readPhotos()).toEqual({
      photos: [PICKED_BYTES],
      fileCount: 1,
    });
  });

  test('shows the photo uncropped on its detail', async () => {
    await pressButton('Choose photo from gallery');

    await pressButton('Save');

    const picture = screen.getByLabelText('Picture of Sled push');
    expect(picture.findByType(Image).props.contentFit).toBe('contain');
  });

  test('leaves no file when it is discarded', async () => {
    await pressButton('Choose photo from gallery');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await readPhotos()).toEqual({ photos: [], fileCount: 0 });
  });

  describe('with the camera denied', () => {
    beforeEach(async () => {
      services.photoPicker.store.setState({ isCameraAllowed: false });
      await pressButton('Take photo with camera');
      await pressButton('Save');
    });

    test('is saved without a photo', async () => {
      expect(await readPhotos()).toEqual({ photos: [null], fileCount: 0 });
    });

    test('says why it has no photo', () => {
      expect(
        screen.getByText('Saved without a photo because camera access is off'),
      ).toBeOnTheScreen();
    });
  });

  test('reports a photo that cannot be read', async () => {
    jest
      .spyOn(services.photoPicker, 'pickPhoto')
      .mockRejectedValue(new Error('Could not load the image'));

    await pressButton('Choose photo from gallery');

    expect(
      screen.getByText('Couldn’t get that photo. Try another one.'),
    ).toBeOnTheScreen();
  });

  test('returns with its text and photo after a kill behind the camera', async () => {
    await killAppBehindCamera();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
      'Sled push',
    );
    expect(screen.getByLabelText('Remove photo')).toBeOnTheScreen();
  });

  test.each([[['Save']], [['Back', 'Discard']]])(
    'does not return after %j',
    async buttonNames => {
      await pressButton('Choose photo from gallery');
      for (const name of buttonNames) {
        await pressButton(name);
      }

      await relaunchApp(services);

      expect(screen.getByRole('tab', { name: 'Workouts' })).toBeSelected();
    },
  );
});

describe('an exercise with a photo', () => {
  beforeEach(async () => {
    services = await launchLibrary(
      [buildCustomExercise({ photoFileName: 'stored.jpg' })],
      writeStoredPhoto,
    );
    services.photoPicker.store.setState({ pickResult: PICKED_PHOTO });
    await openExercise('Sled push');
  });

  test('keeps one file when the photo is replaced', async () => {
    await pressButton('Edit');
    await pressButton('Take photo with camera');

    await pressButton('Save');

    expect(await readPhotos()).toEqual({
      photos: [PICKED_BYTES],
      fileCount: 1,
    });
  });

  test('keeps one file when a kill interrupts the replacement', async () => {
    await pressButton('Edit');
    await killAppBehindCamera();

    await pressButton('Save');

    expect(await readPhotos()).toEqual({
      photos: [PICKED_BYTES],
      fileCount: 1,
    });
  });

  test('keeps no file when the photo is removed', async () => {
    await pressButton('Edit');
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(await readPhotos()).toEqual({ photos: [null], fileCount: 0 });
  });

  test('keeps its photo when the removal is discarded', async () => {
    await pressButton('Edit');
    await pressButton('Remove photo');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await readPhotos()).toEqual({
      photos: [STORED_BYTES],
      fileCount: 1,
    });
  });

  test('gives its duplicate a copy of the file', async () => {
    await pressButton('More options');
    await pressButton('Duplicate');

    await pressButton('Save');

    expect(await readPhotos()).toEqual({
      photos: [STORED_BYTES, STORED_BYTES],
      fileCount: 2,
    });
  });
});

test('a launch deletes the file that an interrupted save left', async () => {
  services = await launchLibrary([], writeStoredPhoto);

  expect(await services.photoStore.listFileNames()).toEqual([]);
});
