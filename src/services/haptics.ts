// This library throws on import in Expo Go, so only index.ts imports the adapter.
import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export type HapticPattern = keyof typeof FEEDBACK_TYPES;

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export const haptics: Haptics = {
  playPattern: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
