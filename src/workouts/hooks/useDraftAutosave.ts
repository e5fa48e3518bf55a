import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../components/toast';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { saveDraft } from '../repositories/draftRepository';
import { useDraftStore } from './draftStore';

const AUTOSAVE_DELAY_MS = 250;

/** Stores unsaved changes as a draft, shortly after the last edit. */
export function useDraftAutosave(): void {
  const store = useDraftStore();
  // No query is refreshed: the list reports only drafts of earlier launches.
  const writeDraft = useDatabaseWrite([], saveDraft);

  const autosaveDraft = useEffectEvent(() => {
    const { workout, hasUnsavedChanges, isClosed } = store.getState();
    if (hasUnsavedChanges && !isClosed) {
      writeDraft(workout).catch(showErrorToast);
    }
  });

  useEffect(() => {
    let timeoutId = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [store]);
}
