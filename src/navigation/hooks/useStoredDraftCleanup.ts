import { useEffect } from 'react';
import { showErrorToast } from '../../components/toast';
import { STORED_EXERCISE_DRAFT } from '../../exercises/models/exerciseDraft';
import { useStoredValueWriter } from '../../hooks/useStoredValue';
import { useRootNavigation } from './useRootNavigation';

/** Removes the stored draft when the user closes the form. */
export function useStoredDraftCleanup(): void {
  const navigation = useRootNavigation();
  const storeDraft = useStoredValueWriter(STORED_EXERCISE_DRAFT);
  // Not on unmount, which also happens when Android destroys the activity.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        storeDraft(null).catch(showErrorToast);
      }),
    [navigation, storeDraft],
  );
}
