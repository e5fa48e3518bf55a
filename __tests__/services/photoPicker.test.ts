import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { photoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/picked.heic', width: 0, height: 0 }],
};
const PICKED_PHOTO = { status: 'picked', jpegBase64: 'AQID' };

let image;
let context;
let deletedUris;

beforeEach(() => {
  jest.clearAllMocks();
  deletedUris = [];
  image = {
    width: 4000,
    height: 3000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({
      uri: 'file:///cache/resized.jpg',
      base64: 'AQID',
    })),
  };
  context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation(uri => ({
    uri,
    delete: () => deletedUris.push(uri),
  }));
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  launchCameraAsync.mockResolvedValue(PICKER_RESULT);
});

test('opens the gallery for images without asking for a permission', async () => {
  await photoPicker.pickPhoto('gallery');

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
  });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the camera’s photo once permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await photoPicker.pickPhoto('camera')).toEqual(PICKED_PHOTO);
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('gallery')).toEqual({
    status: 'cancelled',
  });
});

test.each([
  [4000, 3000, { width: 1024 }],
  [900, 8000, { height: 1024 }],
  [640, 480, { width: 640 }],
])('resizes %i × %i px to %j', async (width, height, expected) => {
  Object.assign(image, { width, height });

  await photoPicker.pickPhoto('gallery');

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('re-encodes the photo as JPEG', async () => {
  await photoPicker.pickPhoto('gallery');

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
    base64: true,
  });
});

test('deletes both cache files', async () => {
  await photoPicker.pickPhoto('gallery');

  expect(deletedUris).toEqual([
    'file:///cache/resized.jpg',
    'file:///cache/picked.heic',
  ]);
});

test('deletes a picked file that cannot be decoded', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(photoPicker.pickPhoto('gallery')).rejects.toThrow(
    'Could not load',
  );

  expect(deletedUris).toEqual(['file:///cache/picked.heic']);
});

test.each([
  ['a photo', PICKER_RESULT, PICKED_PHOTO],
  ['nothing', null, { status: 'cancelled' }],
  ['an error', { code: 'ERR', message: 'Failed' }, { status: 'cancelled' }],
])(
  'recovers from a destroyed activity that left %s',
  async (_, pending, expected) => {
    getPendingResultAsync.mockResolvedValue(pending);

    expect(await photoPicker.recoverPhoto()).toEqual(expected);
  },
);
