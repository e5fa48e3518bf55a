import { useRootNavigation } from './useRootNavigation';

export function useStartWorkout(): (workoutId: string) => Promise<void> {
  const navigation = useRootNavigation();
  return async () => navigation.navigate('Player');
}
