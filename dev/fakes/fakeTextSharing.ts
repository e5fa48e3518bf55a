import { createStore, type StoreApi } from 'zustand';
import type { TextSharing } from '../../src/services/textSharing';

type Clipboard = Pick<TextSharing, 'readClipboard' | 'writeClipboard'>;

export interface FakeTextSharing extends TextSharing {
  store: StoreApi<{ sharedMessages: string[] }>;
}

function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    readClipboard: async () => clipboardText,
    async writeClipboard(text) {
      clipboardText = text;
    },
  };
}

/** Records each message instead of opening the system share sheet. */
export function createFakeTextSharing(
  clipboard = createFakeClipboard(),
): FakeTextSharing {
  const store = createStore<{ sharedMessages: string[] }>(() => ({
    sharedMessages: [],
  }));
  return {
    ...clipboard,
    store,
    async shareText(message) {
      store.setState(state => ({
        sharedMessages: [...state.sharedMessages, message],
      }));
    },
  };
}
