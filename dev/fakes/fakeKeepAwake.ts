import type { KeepAwake } from '../../src/services/keepAwake';

export function createFakeKeepAwake(): KeepAwake {
  return { async acquireLock() {}, async releaseLock() {} };
}
