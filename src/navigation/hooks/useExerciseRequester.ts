import {
  CommonActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ExerciseRequester } from '../routes';

type RequesterParams = {
  Requester: { returnedExerciseIds?: string[] } | undefined;
};

/** The action that delivers `exerciseIds` to the requester's callback. */
export function createReturnAction(
  requester: ExerciseRequester,
  exerciseIds: string[],
): NavigationAction {
  return {
    ...CommonActions.setParams({ returnedExerciseIds: exerciseIds }),
    source: requester.routeKey,
    target: requester.navigatorKey,
  };
}

/** Lets this screen receive exercises from another. Call it once per screen. */
export function useExerciseRequester(
  onReturn: (exerciseIds: string[]) => void,
): ExerciseRequester {
  const navigation = useNavigation<NavigationProp<RequesterParams>>();
  const route = useRoute<RouteProp<RequesterParams>>();
  const exerciseIds = route.params?.returnedExerciseIds;
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (exerciseIds) {
      navigation.setParams({ returnedExerciseIds: undefined });
      handleReturn(exerciseIds);
    }
  }, [exerciseIds, navigation]);

  return { routeKey: route.key, navigatorKey: navigation.getState().key };
}
