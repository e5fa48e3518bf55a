import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/services/files';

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
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    deleteTemporaryFiles: async () => URL.revokeObjectURL(link.href),
  };
}
