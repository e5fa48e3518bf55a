import { createStore, type StoreApi } from 'zustand';
import type { Speech } from '../../src/services/speech';

export interface RecordingSpeech extends Speech {
  store: StoreApi<{ utterances: string[] }>;
}

/** Records every utterance, and passes it to `deviceSpeech` if given. */
export function createRecordingSpeech(deviceSpeech?: Speech): RecordingSpeech {
  const store = createStore<{ utterances: string[] }>(() => ({
    utterances: [],
  }));
  return {
    store,
    prepareEngine: async () => deviceSpeech?.prepareEngine(),
    async speakText(text) {
      store.setState(state => ({ utterances: [...state.utterances, text] }));
      await deviceSpeech?.speakText(text);
    },
    stopSpeaking: async () => deviceSpeech?.stopSpeaking(),
  };
}
