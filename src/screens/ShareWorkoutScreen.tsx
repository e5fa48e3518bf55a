import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { SharePage } from '../sharing/components/SharePage';
import { useShareContent } from '../sharing/hooks/useShareContent';
import { useSignInRequest } from './hooks/useSignInRequest';

export function ShareWorkoutScreen({
  navigation,
  route,
}: RootScreenProps<'ShareWorkout'>): ReactElement {
  const content = useShareContent(route.params.workoutId);
  const requestSignIn = useSignInRequest();

  if (content) {
    return (
      <SharePage
        content={content}
        requestSignIn={requestSignIn}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen title="Share workout" onBack={navigation.goBack}>
      {content === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="delete-outline"
          title="This workout was deleted"
          message="Go back and choose another workout to share."
        />
      )}
    </Screen>
  );
}
