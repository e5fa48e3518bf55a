import type { Files, PickedFile } from '../../src/services/files';

interface FakeFiles extends Files {
  /** Oldest first. */
  sharedFiles: { fileName: string; zipBytes: Uint8Array }[];
  /** Sets the file that the user picks. Until then, the user cancels. */
  selectFile(bytes: Uint8Array): void;
}

export function createPickedFile(bytes: Uint8Array): PickedFile {
  return {
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readFirstBytes: async maxByteCount => bytes.subarray(0, maxByteCount),
  };
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  let selectedFile: PickedFile | null = null;
  return {
    sharedFiles,
    selectFile(bytes) {
      selectedFile = createPickedFile(bytes);
    },
    async shareZipFile(fileName, zipBytes) {
      sharedFiles.push({ fileName, zipBytes });
    },
    pickFile: async () => selectedFile,
    deleteTemporaryFiles: async () => undefined,
  };
}
