import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  readFirstBytes(maxByteCount: number): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system share, which does not report whether the user cancels. */
  shareZipFile(fileName: string, zipBytes: Uint8Array): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's copies of the last shared and the last picked file. */
  deleteTemporaryFiles(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
}

function toPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    readBytes: () => file.bytes(),
    async readFirstBytes(maxByteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(maxByteCount);
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  async shareZipFile(fileName, zipBytes) {
    // The file outlives shareAsync, since the receiving app may read it later.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    await file.write(zipBytes);
    await shareAsync(file.uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
  },
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // Android's providers label ZIP files inconsistently.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    return assets ? toPickedFile(new File(assets[0].uri)) : null;
  },
  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
