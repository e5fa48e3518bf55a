import type { Exercise } from '../../exercises/models/exercise';
import type { Beep } from '../../services/audio';
import type { HapticPattern } from '../../services/haptics';
import type { UnitSettings } from '../../settings/models/settings';

export interface Cue {
  utterance: string | null;
  beep: Beep;
  hapticPattern: HapticPattern;
}

/** What the wording of a cue depends on, apart from the player. */
export interface CueContext {
  getExercise: (exerciseId: string) => Pick<Exercise, 'name' | 'isPerSide'>;
  units: UnitSettings;
}
