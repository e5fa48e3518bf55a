import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import type { Player } from '../models/player';

export interface PlayerProps extends Pick<ExerciseLibrary, 'getExercise'> {
  player: Player;
}
