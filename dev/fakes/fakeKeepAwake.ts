import type { KeepAwake } from '../../src/services/keepAwake';

export function createFakeKeepAwake(): KeepAwake & { isLockHeld: boolean } {
  const keepAwake = {
    isLockHeld: false,
    async acquireLock(): Promise<void> {
      keepAwake.isLockHeld = true;
    },
    async releaseLock(): Promise<void> {
      keepAwake.isLockHeld = false;
    },
  };
  return keepAwake;
}
