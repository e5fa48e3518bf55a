import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

export interface Speech {
  /** Starts the speech engine, so that the first utterance is not late. */
  prepareEngine(): Promise<void>;
  /** Interrupts the current utterance. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export const speech: Speech = {
  async prepareEngine() {
    await getAvailableVoicesAsync();
  },
  async speakText(text) {
    await stop();
    speak(text, {
      // Android does not parse a region tag.
      language: Platform.OS === 'android' ? 'en' : 'en-US',
      useApplicationAudioSession: true,
    });
  },
  stopSpeaking: stop,
};
