import { Directory, File, Paths } from 'expo-file-system';

/**
 * The photos of custom exercises. They are addressed by file name, because the
 * absolute path of the document directory changes when iOS updates the app.
 */
export interface PhotoStore {
  getUri(fileName: string): string;
  readPhoto(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  writePhoto(fileName: string, jpegBytes: Uint8Array): Promise<void>;
  deletePhoto(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

const DIRECTORY_NAME = 'photos';

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function ensurePhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const photoStore: PhotoStore = {
  getUri: fileName => getPhotoFile(fileName).uri,
  readPhoto: fileName => getPhotoFile(fileName).bytes(),
  async writePhoto(fileName, jpegBytes) {
    await new File(ensurePhotoDirectory(), fileName).write(jpegBytes);
  },
  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
  async listFileNames() {
    return ensurePhotoDirectory()
      .list()
      .map(entry => entry.name);
  },
};
