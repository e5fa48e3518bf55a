import { createStore, type StoreApi } from 'zustand';
import type {
  PhotoPicker,
  PhotoPickResult,
} from '../../src/services/photoPicker';

interface FakePhotoPickerState {
  isCameraAllowed: boolean;
  /** What the user does in the picker. */
  pickResult: PhotoPickResult;
  /** What Android kept from a picker whose activity it destroyed. */
  pendingResult: PhotoPickResult;
}

export interface FakePhotoPicker extends PhotoPicker {
  store: StoreApi<FakePhotoPickerState>;
}

/** `launchPicker` replaces the store's `pickResult`. */
export function createFakePhotoPicker(
  launchPicker?: () => Promise<PhotoPickResult>,
): FakePhotoPicker {
  const store = createStore<FakePhotoPickerState>(() => ({
    isCameraAllowed: true,
    pickResult: { status: 'cancelled' },
    pendingResult: { status: 'cancelled' },
  }));
  return {
    store,
    async pickPhoto(source) {
      const { isCameraAllowed, pickResult } = store.getState();
      if (source === 'camera' && !isCameraAllowed) {
        return { status: 'denied' };
      }
      return launchPicker ? launchPicker() : pickResult;
    },
    async recoverPhoto() {
      const { pendingResult } = store.getState();
      store.setState({ pendingResult: { status: 'cancelled' } });
      return pendingResult;
    },
  };
}
