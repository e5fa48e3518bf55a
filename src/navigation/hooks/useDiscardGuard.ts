import {
  StackActions,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useRootNavigation } from './useRootNavigation';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'Your changes haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before this screen closes with unsaved changes. Call the returned
 * function after saving, to close without the question.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useRootNavigation();
  const route = useRoute();
  const { confirmAction } = useDialogs();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else if (!navigation.isFocused()) {
      // An action that closes several screens stops at this one.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (await confirmAction(DISCARD_CONFIRMATION)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
