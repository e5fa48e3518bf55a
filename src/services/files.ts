import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface Files {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<Uint8Array | null>;
}

export const files: Files = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*' });
    return assets ? new File(assets[0].uri).bytes() : null;
  },
};
