import type { PhotoStore } from '../../src/services/photoStore';

export function createFakePhotoStore(): PhotoStore {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    getUri: fileName => `file:///photos/${fileName}`,
    async readPhoto(fileName) {
      const jpegBytes = photos.get(fileName);
      if (!jpegBytes) {
        throw new Error(`No photo has fileName "${fileName}"`);
      }
      return jpegBytes;
    },
    async writePhoto(fileName, jpegBytes) {
      photos.set(fileName, new Uint8Array(jpegBytes));
    },
    async deletePhoto(fileName) {
      photos.delete(fileName);
    },
    listFileNames: async () => [...photos.keys()],
  };
}
