import type { Haptics } from '../../src/services/haptics';

export function createFakeHaptics(): Haptics {
  return { playPattern() {} };
}
