import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharing {
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  /** Opens the system share sheet. */
  shareText(message: string): Promise<void>;
}

export const textSharing: TextSharing = {
  readClipboard: () => getStringAsync(),
  async writeClipboard(text) {
    await setStringAsync(text);
  },
  // expo-sharing sends only files.
  async shareText(message) {
    await Share.share({ message });
  },
};
