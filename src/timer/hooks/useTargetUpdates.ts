import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useWorkout } from '../../workouts/hooks/useWorkouts';
import { saveWorkout } from '../../workouts/repositories/workoutRepository';
import {
  applyTargetUpdates,
  listTargetUpdates,
  type TargetUpdate,
} from '../utils/targetUpdates';
import { useSessionState } from './useSessionStore';

interface TargetUpdateOffer {
  updates: TargetUpdate[];
  saveUpdates: () => Promise<void>;
}

/** Null unless the session that has just ended differs from its workout. */
export function useTargetUpdates(workoutId: string): TargetUpdateOffer | null {
  const { clock } = useServices();
  const session = useSessionState(state => state.endedSession);
  const writeWorkout = useDatabaseWrite(['workouts'], saveWorkout);
  const workout = useWorkout(workoutId);
  if (!session || !workout) {
    return null;
  }
  const updates = listTargetUpdates(workout.blocks, session.player);
  if (updates.length === 0) {
    return null;
  }
  return {
    updates,
    saveUpdates: () =>
      writeWorkout({
        ...workout,
        blocks: applyTargetUpdates(workout.blocks, updates),
        updatedAt: clock.now(),
      }),
  };
}
