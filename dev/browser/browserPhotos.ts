import { launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod';
import {
  encodeJpeg,
  type PhotoPickResult,
} from '../../src/services/photoPicker';
import type { PhotoStore } from '../../src/services/photoStore';
import {
  createFakePhotoPicker,
  type FakePhotoPicker,
} from '../fakes/fakePhotoPicker';

const KEY_PREFIX = 'photos/';

/** The browser's file dialog stands in for both the gallery and the camera. */
async function pickImageFile(): Promise<PhotoPickResult> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets) {
    return { status: 'cancelled' };
  }
  const { jpegBase64 } = await encodeJpeg(assets[0].uri);
  return { status: 'picked', jpegBase64 };
}

/** `getUri` is synchronous, which rules out the browser's other stores. */
const localStoragePhotoStore: PhotoStore = {
  getUri: fileName =>
    `data:image/jpeg;base64,${localStorage.getItem(KEY_PREFIX + fileName)}`,
  async readPhoto(fileName) {
    const jpegBase64 = localStorage.getItem(KEY_PREFIX + fileName);
    if (jpegBase64 === null) {
      throw new Error(`No photo has fileName "${fileName}"`);
    }
    return z.util.base64ToUint8Array(jpegBase64);
  },
  async writePhoto(fileName, jpegBytes) {
    localStorage.setItem(
      KEY_PREFIX + fileName,
      z.util.uint8ArrayToBase64(jpegBytes),
    );
  },
  async deletePhoto(fileName) {
    localStorage.removeItem(KEY_PREFIX + fileName);
  },
  async listFileNames() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  },
};

export function createBrowserPhotoServices(): {
  photoPicker: FakePhotoPicker;
  photoStore: PhotoStore;
} {
  return {
    photoPicker: createFakePhotoPicker(pickImageFile),
    photoStore: localStoragePhotoStore,
  };
}
