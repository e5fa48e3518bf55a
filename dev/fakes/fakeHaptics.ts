import type { HapticPattern, Haptics } from '../../src/services/haptics';

export function createFakeHaptics(): Haptics & { patterns: HapticPattern[] } {
  const patterns: HapticPattern[] = [];
  return { patterns, playPattern: pattern => patterns.push(pattern) };
}
