import type { Exercise } from '../../exercises/models/exercise';
import type { SharedExercise, SharePayload } from './sharePayload';

export type UpdatableField = 'instructions' | 'notes' | 'photo';

export interface ExerciseImport {
  sharedExercise: SharedExercise;
  /** Null if the exercise has no photo or the download failed. */
  photoBytes: Uint8Array | null;
  /** The recipient's exercise. Null means that the import creates one. */
  match: Exercise | null;
  /** The fields in which `sharedExercise` differs from `match`. */
  changedFields: UpdatableField[];
}

export interface ImportPlan {
  payload: SharePayload;
  exerciseImports: ExerciseImport[];
}

/** The fields that the user chose to update, by the id of the shared exercise. */
export type SelectedUpdates = Partial<Record<string, UpdatableField[]>>;
