import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/services/files';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** A download stands in for the system share. */
export function createBrowserFiles(): Files {
  const link = document.createElement('a');
  return {
    async shareZipFile(fileName, zipBytes) {
      URL.revokeObjectURL(link.href);
      const blob = new Blob([zipBytes.slice()], { type: 'application/zip' });
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
    },
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0].file;
      if (!file) {
        return null;
      }
      return {
        byteCount: file.size,
        readBytes: () => readBlob(file),
        readFirstBytes: maxByteCount => readBlob(file.slice(0, maxByteCount)),
      };
    },
    deleteTemporaryFiles: async () => URL.revokeObjectURL(link.href),
  };
}
