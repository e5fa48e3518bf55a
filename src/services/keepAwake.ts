import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'workout';

/** Prevents the screen from turning off automatically. */
export interface KeepAwake {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}

export const keepAwake: KeepAwake = {
  acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(LOCK_TAG),
};
